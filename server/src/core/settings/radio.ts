import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { codePage, looseText, webAddress } from './fields';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const LOCAL_NAME = /^[^.]+$|\.(localhost|local|lan|internal|home\.arpa)$/;

export function isLocalHost(hostname: string): boolean {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (!ipaddr.isValid(host)) return LOCAL_NAME.test(host);
  return LOCAL_RANGES.includes(ipaddr.process(host).range());
}

export const CLEARTEXT_PROBLEM =
  'Release builds of the phone app refuse an http:// stream. ' +
  "Use the station's https:// address, or put the stream behind your HTTPS reverse proxy.";

export function isPublicCleartext(address: string): boolean {
  const url = URL.parse(address);
  return url?.protocol === 'http:' && !isLocalHost(url.hostname);
}

export const radioSettings = z
  .strictObject({
    name: looseText.optional(),
    streamUrl: webAddress.refine((address) => !isPublicCleartext(address), CLEARTEXT_PROBLEM),
    encoding: codePage.optional(),
  })
  .optional();

export type RadioSettings = NonNullable<z.output<typeof radioSettings>>;
