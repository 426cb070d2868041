import { phrase } from './phrase';

export const wrongCredentials = phrase('signIn.wrongCredentials', 'Wrong username or password.');
export const notActivated = phrase(
  'signIn.notActivated',
  'Not activated yet. Activate your account on the website, then sign in.',
);
export const addressBanned = phrase(
  'signIn.addressBanned',
  'The website has banned the network that you are on.',
);
export const codeRequired = phrase('signIn.codeRequired', 'Enter your two-factor code.');
export const wrongCode = phrase('signIn.wrongCode', 'That code is wrong or has expired.');
export const codeAlreadyUsed = phrase(
  'signIn.codeAlreadyUsed',
  'That code was already used. Wait for the next one.',
);
export const unsupportedSecondFactor = phrase(
  'signIn.unsupportedSecondFactor',
  'Your account needs a second factor that the app cannot check. Set up an authenticator app on the website, or ask an admin.',
);
export const websiteUnavailable = phrase(
  'signIn.websiteUnavailable',
  'The website cannot confirm your account right now. Try again soon.',
);
export const signInBusy = phrase('signIn.busy', 'Sign-in is busy. Try again in a moment.');
