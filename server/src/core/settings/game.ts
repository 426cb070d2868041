import { z } from 'zod';

import { looseText } from './fields';

export const codePage = looseText.refine(
  // A pattern, so that reading the settings does not load the code page tables.
  (name) =>
    /^(utf-?8|latin[1-9]|(cp|win(dows)?-?)(125[0-8]|866|874|9(32|36|49|50))|iso-?8859-\d{1,2}|koi8-?[ru])$/i.test(
      name,
    ),
  'Write a code page such as utf8, cp1250 or cp1251.',
);

export const gameSettings = z
  .strictObject({
    type: looseText,
    host: looseText.refine(
      (host) => !/[\s/:]/.test(host),
      'Write only the host name or IPv4 address here, and the port under `port`.',
    ),
    port: z.int().min(1).max(65_535).optional(),
    encoding: codePage.optional(),
    pollSeconds: z.int().min(1).max(120).default(30),
  })
  .optional();
