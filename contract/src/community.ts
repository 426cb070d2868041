import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { phrase } from './phrase';
import { meSchema } from './session';

export const SOURCE_LANGUAGE = 'en';
/** One of the web app's screens, which the service worker keeps for a start with no network. */
export const WEB_SHELL_PATH = '/app-shell';
export const SERVICE_WORKER_PATH = '/service-worker.js';

const languageSchema = z.object({
  /** A BCP 47 tag, such as `ru` or `pt-BR`. */
  code: z.string(),
  /** In the language itself. */
  name: z.string(),
  /** Changes with its catalogue. Empty for English without corrections, which needs none. */
  revision: z.string(),
});

export type Language = z.infer<typeof languageSchema>;

export const communitySchema = z.object({
  name: z.string(),
  /** How to write money: `{amount}` stands for the figure, as in `${amount}` or `{amount} zł`. */
  currency: z.string(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  /** `#rrggbb` */
  color: z.string().nullable(),
  /** A square picture, as a path on this server. */
  logoPath: z.string().nullable(),
  links: z.object({ website: z.string(), discord: z.string(), shop: z.string() }).partial(),
  /** For phones whose own language is not among `languages`. */
  language: z.string(),
  languages: z.array(languageSchema),
});

export type Community = z.infer<typeof communitySchema>;

export const readCommunity = httpCall({
  summary: "The community's name, look, languages, currency and legal pages",
  method: 'GET',
  path: '/community',
  access: 'build',
  answer: communitySchema,
});

export const communityChanged = serverEvent('community:changed', communitySchema);

export const catalogueSchema = languageSchema.omit({ name: true }).extend({
  /** In ICU syntax, by id. */
  messages: z.record(z.string(), z.string()),
});

export type Catalogue = z.infer<typeof catalogueSchema>;

export const readCatalogue = httpCall({
  summary: "The app's words in one language, with the owner's corrections",
  method: 'GET',
  path: '/languages/:code',
  access: 'build',
  params: z.object({ code: z.string().max(35) }),
  answer: catalogueSchema,
});

export const acceptTerms = httpCall({
  summary: 'Accept the terms of use, which a member must do before they first write',
  method: 'POST',
  path: '/me/terms',
  access: 'member',
  lock: 'open',
  answer: meSchema,
});

export const termsNotAccepted = phrase(
  'terms.notAccepted',
  'Accept the terms of use before you write for the first time.',
);
