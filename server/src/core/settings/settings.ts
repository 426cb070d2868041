import ipaddr from 'ipaddr.js';
import validVersion from 'semver/functions/valid.js';
import { z } from 'zod';

import { yamlParser } from '../owner-yaml';
import { adSettings } from './ads';
import { brandSettings, languageSetting } from './brand';
import { characterPageSettings } from './character-page';
import { flag, looseText, webAddress, word } from './fields';
import { forumSettings } from './forum';
import { gameSettings } from './game';
import { gameAccountSettings, requireGameDatabase } from './game-accounts';
import { groupSettings } from './groups';
import { liveSettings } from './live';
import { radioSettings } from './radio';
import { statusSettings } from './status';
import { websiteSettings } from './website';

export const SETTINGS_FILE = 'community.yaml';

const VERSION_FORM = 'Write a version with three numbers, such as 1.2.0.';
export const versionSchema = z.string(VERSION_FORM).refine(validVersion, VERSION_FORM);

const proxySchema = z
  .string()
  .refine(
    (proxy) =>
      /^(loopback|linklocal|uniquelocal)$/.test(proxy) ||
      ipaddr.isValid(proxy) ||
      (ipaddr.isValidCIDR(proxy) && !proxy.endsWith('/0')),
    'Write an IP address, a range such as 10.0.0.0/8, or loopback.',
  );

export const settingsSchema = z.strictObject({
  name: looseText,
  currency: z
    .string()
    .includes('{amount}', {
      error: 'Show where the figure goes, as in "${amount}" or "{amount} zł".',
    })
    .default('${amount}'),
  language: languageSetting,
  brand: brandSettings,
  termsUrl: webAddress.optional(),
  privacyUrl: webAddress.optional(),
  app: z
    .strictObject({
      id: looseText.default('community.rpg.app'),
      minVersion: versionSchema.default('0.0.0'),
      revokedBuilds: z.array(looseText).default([]),
    })
    .prefault({}),
  web: z
    .strictObject({ enabled: flag.default(true), tokenGeneration: z.int().min(1).default(1) })
    .prefault({}),
  server: z
    .strictObject({
      trustProxy: z.array(proxySchema).default(['loopback']),
      logLevel: word(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    })
    .prefault({}),
  crashes: z.strictObject({ sentryDsn: webAddress.optional() }).prefault({}),
  groups: groupSettings,
  website: websiteSettings,
  gameAccounts: gameAccountSettings,
  characterPage: characterPageSettings,
  forum: forumSettings,
  game: gameSettings,
  status: statusSettings,
  radio: radioSettings,
  live: liveSettings,
  ads: adSettings,
});

export type Settings = z.output<typeof settingsSchema>;

export const parseSettings = yamlParser(settingsSchema.superRefine(requireGameDatabase));
