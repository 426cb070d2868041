import { hashSync } from '@node-rs/bcrypt';
import type { Page } from 'playwright-core';

import type { Demo } from '../../server/src/cli/start-demo';
import { httpClient } from '../../server/src/testing/client';
import { inEitherSpelling } from './pseudo-language';

/** Opens a path, taps the first button or tab whose name matches, or types in the first field. */
type Step = string | RegExp | { type: string };

/** `shows` is text that appears only once the stop has its content. */
export type Stop = [name: string, steps: Step[], shows: string | RegExp];

const ANY_BUBBLE = /\d:\d\d\s[AP]M$/;

const GUEST: Stop[] = [
  ['sign-in', ['/sign-in'], 'Pretend Harbour Roleplay'],
  ['sign-in with errors', [/^Sign in$/], /^Enter your password/],
  ['language sheet', [/^English$/], 'Automatic'],
];

const BANNED: Stop[] = [['banned', ['/banned'], /^Deathmatching/]];

const PLAYER: Stop[] = [
  ['home', ['/'], 'Free helicopters'],
  ['drawer', [/^Open menu/], 'Vehicle repair helper'],
  ['sign-out dialog', [/^Sign out$/], 'Sign out?'],
  ['ad report sheet', ['/', /^Report this ad/], 'It is offensive'],
  ['chatbox', ['/chat'], 'Live'],
  ['chat message menu', [ANY_BUBBLE], /^Message from /],
  ['report sheet', [/^Report$/], 'Details (optional)'],
  ['who is online', ['/chat', /^Who is online/], 'Moe_Mockup'],
  ['mention suggestions', [/^Close$/, { type: 'Hello @mo' }], 'Moe_Mockup'],
  ['group chatbox', ['/chatbox/coast-guard'], /^Slow mode/],
  ['pinned notice', [/^Pinned notice/], /^Pinned by/],
  ['inbox', ['/messages'], 'Sam_Sample'],
  ['message privacy', [/^Message privacy$/], 'Show when I am typing'],
  ['conversation', [/^Close$/, /^Sam_Sample/], /^The sea floor/],
  ['member sheet', [/^Options for Sam/], 'Report member'],
  ['private message menu', [/^Close$/, ANY_BUBBLE], 'Copy text'],
  ['message search', [/^Close$/, /^Back$/, { type: 'regatta' }], 'Dex_Dummy'],
  ['new message with errors', ['/conversation/new', /^Send$/], 'Enter a username.'],
  ['forum', ['/forum'], 'Marketplace'],
  ['mark read dialog', [/^Mark all read$/], 'Mark as read'],
  ['category', [/^Cancel$/, /^General discussion/], 'Welcome to Pretend Harbour'],
  ['new thread', [/^New thread/], 'Your post'],
  ['discard dialog', [{ type: 'A title' }, /^Discard/], 'Discard this draft?'],
  ['thread', ['/category/roleplay', /^The harbour log/], /^Page \d of/],
  ['page sheet', [/^Page \d of/], 'Go to page'],
  ['reply', [/^Close$/, /^Reply$/], 'Post reply'],
  ['post menu', ['/category/help', /^How do I get/, /^Options for post 2$/], 'Edit'],
  ['edit post', [/^Edit$/], 'Save'],
  ['post preview', [/^Preview$/], 'Save'],
  ['guide with pictures', ['/category/general', /^Guide: your first/], 'Load picture'],
  ['picture', [/^Load picture/, /^Picture from/], /^Your first day/],
  ['profile', [/^Close$/, /^Tess_Testcard/], 'Send a message'],
  ['locked thread', ['/category/general', /^Vote: should/], 'This thread is locked.'],
  ['thread menu', [/^Thread options/], 'Always load pictures'],
  ['unread threads', ['/unread'], 'Threads that you follow come first'],
  ['forum search', ['/search?q=tow'], /^Guide: your first/],
  ['author picker', [/^Any author/], 'Whose posts?'],
  ['recent posts', ['/recent'], 'Free helicopters'],
  ['radio', ['/radio'], 'Harbour FM'],
  ['characters', ['/characters'], 'Total of 3 characters'],
  ['character', [/Penny Playact/], 'Coast Guard'],
  ['money changes', [/^Money changes/], /^Balance/],
  ['character sections', [/^Timeline/], 'Reefer'],
  ['link code', ['/characters', /^Get a code/], /^It works once/],
  ['server data', ['/server'], 'Uptime'],
  ['vehicles', ['/vehicles'], 'Repair steps'],
  ['admin list', ['/admins'], 'Head admin'],
  ['rules', ['/rules'], /^Updated/],
  ['guide', ['/guide'], /^Updated/],
  ['changes', ['/changes'], /^Updated/],
  ['contact with errors', ['/contact', /^Send$/], 'Attach device info'],
  ['user data', ['/account'], 'Not banned'],
  ['unlink dialog', [/^Unlink /], /^Its characters/],
  ['erasure', [/^Cancel$/, /^Erase my data/], 'Request erasure'],
  ['erasure dialog', [/^Request erasure/], 'Send request'],
  ['notification settings', ['/notifications'], 'Not available yet'],
  ['latest notifications', ['/latest'], /^Private messages · /],
  ['ignored members', ['/ignored'], /^You are not ignoring/],
  ['admins only', ['/admin'], 'This part is for admins'],
  ['not found', ['/nowhere'], 'There is nothing at this address'],
];

const NEWCOMER_NAME = 'Ned_Newcomer';

const NEWCOMER: Stop[] = [
  ['first home', [], 'Latest posts'],
  ['empty inbox', [/^Messages/], 'No conversations yet'],
  ['no characters', [/^Open menu/, /^Characters$/], 'No characters yet.'],
  ['missing thread', ['/thread/999999'], /^It may have been removed/],
];

const MODERATOR: Stop[] = [
  ["moderator's panel", ['/admin'], 'Reports'],
  ["moderator's reports", [/^Reports/], 'Take action'],
  ["moderator's view of a member", [/^Stan_Spammer/], 'Block recent messages'],
  ["moderator's post menu", ['/category/help', /^Free heli/, /^Options for post 1$/], 'Hide post'],
];

const ADMIN: Stop[] = [
  ['block dialog', ['/chat', ANY_BUBBLE], /lock this message\?$/],
  ['slow mode and notice', ['/chat', /^Chatbox options/, /^Slow mode and/], 'Pin the notice'],
  ['admin chatbox', ['/admin-chat'], 'Moe_Mockup'],
  ['move sheet', ['/category/general', /^Vote: should/, /^Thread options/, /^Move$/], 'Move to'],
  ['title sheet', [/^Close$/, /^Thread options/, /^Change the title/], 'Save'],
  ['admin panel', ['/admin'], 'Links'],
  ['ad-locked members', [/Ad-locked$/], 'Bea_Blocker'],
  ['member search', [/^Back$/, /^Find a member/], 'Bea_Blocker'],
  ['member', ['/panel/member/2001'], 'Devices that block ads'],
  ['mute sheet', [/^Mute$/], 'The member sees this.'],
  ['ban sheet', [/^Close$/, /^Ban from the app$/], 'For good'],
  ['member characters', [/^Close$/, /^Characters$/], /^No characters/],
  ['member activity', [/^Activity$/], 'JOIN MY FACTION'],
  ['member record', [/^Record$/], 'Past moderation'],
  ['bulk removal sheet', ['/panel/member/2002?tab=activity', /^Block recent/], 'Block 2 messages'],
  ['exempt member', ['/panel/member/2004'], /^The campus network/],
  ['exemption sheet', [/^Replace the exemption/], 'Grant exemption'],
  ['revoke dialog', [/^Close$/, /^Revoke the exemption/], 'Revoke the exemption?'],
  ['open reports', ['/panel/reports'], 'Take action'],
  ['resolution sheet', [/^Take action/], /still visible$/],
  ['closed reports', ['/panel/reports', /^Closed$/], /^Closed by/],
  ['gains and losses', ['/panel/movers'], 'Lucky Loophole'],
  ['admin-character', [/Lucky Loophole/], 'Largest jumps in 30 days'],
  ['feedback', ['/panel/feedback'], 'Mark as handled'],
  ['crashes', ['/panel/crashes'], /^Last seen/],
  ['push history', ['/panel/pushes'], 'Delivered'],
  ['new push', [/^New push/], 'Preview'],
  ['member picker', [/^Choose a member/], 'Bea_Blocker'],
  ['ad figures', ['/panel/ads'], 'Click rate'],
  ['flagged members', ['/panel/ad-locks'], 'Exempt'],
  ['ad lock of a member', ['/panel/ad-lock/2004'], /^The campus network/],
  ['bans from the app', ['/panel/bans'], 'Nobody is banned from the app'],
  ['audit log', ['/panel/audit'], /^Moe_Mockup muted/],
];

const AD_LOCKED: Stop[] = [
  ['locked chatbox', ['/chat'], 'How to unlock'],
  ['ad-lock sheet', [/^How to unlock/], 'Private DNS'],
];

const MUTED: Stop[] = [['muted chatbox', ['/chat'], /^You are muted until/]];

/** Every screen of the demo, by who walks through it. A stop starts where the last one ended. */
export const TOURS = [
  { username: null, stops: GUEST },
  { username: 'Rex_Rulebreak', stops: BANNED },
  { username: 'Penny_Pretend', stops: PLAYER },
  { username: NEWCOMER_NAME, stops: NEWCOMER },
  { username: 'Mia_Madeup', stops: MODERATOR },
  { username: 'Ada_Pretend', stops: ADMIN },
  { username: 'Bea_Blocker', stops: AD_LOCKED, blocksAds: true },
  { username: 'Flo_Flooder', stops: MUTED },
];

/** Everyone in the demo has a past, so the tour brings a member who has none. */
export async function addNewcomer({ url, ingestKey, password }: Demo) {
  const now = new Date().toISOString();
  const account = {
    id: '3001',
    username: NEWCOMER_NAME,
    role: 'player',
    banned: false,
    registeredAt: now,
    password: { scheme: 'bcrypt', hash: hashSync(password, 4) },
  };
  const ingest = httpClient(() => `${url}/ingest`, { authorization: `Bearer ${ingestKey}` });
  await ingest.put('/accounts', { asOf: now, accounts: [account] });
}

async function take(page: Page, step: Step) {
  if (typeof step === 'string') return page.goto(step);
  if ('type' in step)
    return page.getByRole('textbox').or(page.getByRole('searchbox')).first().fill(step.type);
  const name = inEitherSpelling(step);
  return page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first().click();
}

/** Works in English and in the pseudo-language. */
export async function walkTo(page: Page, [, steps, shows]: Stop) {
  for (const step of steps) await take(page, step);
  await page.getByText(inEitherSpelling(shows)).filter({ visible: true }).first().waitFor();
  const loading = page.getByRole('progressbar', { name: inEitherSpelling('Loading') });
  await loading.first().waitFor({ state: 'hidden' });
}
