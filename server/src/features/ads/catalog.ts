import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { type Ad, type AdFigure, adIdSchema, BANNER } from '@rpg/contract/ads';
import { z } from 'zod';

import { toIso } from '../../core/clock';
import { yamlParser } from '../../core/owner-yaml';
import { looseText, webAddress } from '../../core/settings/fields';

export const ADS_FILE = 'ads/ads.yaml';

/** EasyList stops `/ads/banners/` as an image, and `/640x100/` as any kind of request. */
export const BANNER_PATH = `/ads/banners/${BANNER.width}x${BANNER.height}`;

const MAX_IMAGE_KB = 200;
const SIGNATURES = { png: /^\x89PNG/, jpeg: /^\xff\xd8\xff/, gif: /^GIF8/, webp: /^RIFF.{4}WEBP/s };

function readPicture(path: string) {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) return 'There is no such file beside ads.yaml.';
  if (file.size > MAX_IMAGE_KB * 1024) return `The file is larger than ${MAX_IMAGE_KB} KB.`;
  const bytes = readFileSync(path);
  const start = bytes.toString('latin1', 0, 12);
  const format = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start))?.[0];
  return format ? { bytes, format } : 'The file is not a PNG, JPEG, GIF or WebP picture.';
}

const day = z.iso.date({ error: 'Write a day, such as 2027-03-01.' }).optional();

const listingSchema = (dir: string) =>
  z
    .strictObject({
      id: looseText.pipe(adIdSchema),
      image: z
        .string()
        .regex(/^[^/\\]+$/, 'Name a file in the same folder as ads.yaml.')
        .transform((name, context) => {
          const picture = readPicture(join(dir, 'ads', name));
          if (typeof picture !== 'string') return picture;
          context.addIssue({ code: 'custom', message: picture });
          return z.NEVER;
        }),
      alt: looseText,
      link: z.union([webAddress, z.string().regex(/^\/(?!\/)\S*$/)], {
        error: 'Write an address that starts with https://, or a path that starts with /.',
      }),
      weight: z.number().positive().default(1),
      from: day,
      until: day,
    })
    .refine(({ from, until }) => !from || !until || from <= until, {
      path: ['until'],
      error: 'The last day is before the first.',
    });

export type Listing = z.output<ReturnType<typeof listingSchema>>;

/** Pictures are read with the list, so a half-copied or deleted file never reaches members. */
export const catalogParser = (dir: string) =>
  yamlParser(
    z
      .array(listingSchema(dir))
      .superRefine((listings, context) =>
        listings.forEach(({ id }, index) => {
          if (listings.findIndex((other) => other.id === id) === index) return;
          context.addIssue({ code: 'custom', path: [index, 'id'], message: 'This id is taken.' });
        }),
      )
      .default([]),
  );

export const dayOf = (time: number): string => toIso(time).slice(0, 10);

export function statusOf({ from, until }: Listing, now: number): AdFigure['status'] {
  const today = dayOf(now);
  if (from && today < from) return 'scheduled';
  return until && today > until ? 'ended' : 'running';
}

export const runningAds = (listings: Listing[], now: number): Listing[] =>
  listings.filter((listing) => statusOf(listing, now) === 'running');

/** `roll` is from 0 up to 1. */
export function pickByWeight(listings: Listing[], roll: number): Listing | undefined {
  let left = roll * listings.reduce((sum, { weight }) => sum + weight, 0);
  return listings.find(({ weight }) => (left -= weight) < 0) ?? listings.at(-1);
}

export const fileNameOf = ({ id, image }: Listing): string => `${id}.${image.format}`;

export const toAd = (listing: Listing, host = ''): Ad => ({
  id: listing.id,
  alt: listing.alt,
  link: listing.link,
  imageUrl: `${host}${BANNER_PATH}/${fileNameOf(listing)}`,
});
