import { phrase } from './phrase';

// Why the community's website did not take a write.

export const websiteAway = phrase(
  'website.away',
  'The website is not answering. Try again in a moment.',
);
export const websiteClosed = phrase(
  'website.closed',
  'The website is closed for now. Try again later.',
);
export const accountUnusable = phrase(
  'website.accountUnusable',
  'The website takes nothing from your account at present.',
);
export const bannedOnWebsite = phrase(
  'website.banned',
  'The website has banned your account or your network address.',
);
export const goneFromWebsite = phrase(
  'website.notFound',
  'This is gone from the website, or you may no longer see it there.',
);
export const notAllowedOnWebsite = phrase(
  'website.forbidden',
  'The website does not allow you to do this.',
);
export const lockedOnWebsite = phrase('website.locked', 'This thread or its board is locked.');
export const postLocked = phrase('website.postLocked', 'A moderator has locked this post.');
export const awaitsApproval = phrase(
  'website.unapproved',
  'This has to be approved by a moderator first.',
);
export const tooSoon = phrase<{ seconds: number }>(
  'website.flood',
  'The website asks you to wait {seconds, plural, one {# second} other {# seconds}} before you send again.',
);
export const tooLateToChange = phrase(
  'website.tooLate',
  'The time in which the website lets you change a post is over.',
);
export const textRefused = phrase<{ reason: string }>(
  'website.text',
  'The website does not take this text. {reason}',
);
export const titleEmpty = phrase('website.titleEmpty', 'The website reads this title as empty.');
export const titleHasEmoji = phrase(
  'website.titleEmoji',
  'The website does not let you use emoji in a title.',
);
export const titleTooLong = phrase(
  'website.titleLong',
  'This title is too long for the website, where emoji and symbols take more room.',
);
export const recipientRefuses = phrase(
  'website.recipient',
  'This member does not take private messages.',
);
export const editNeedsSource = phrase(
  'website.editNeedsSource',
  'Saving this would lose formatting that only the website shows. Update the app, or edit the post on the website.',
);
