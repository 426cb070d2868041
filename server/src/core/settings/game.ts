import { z } from 'zod';

import { codePage, looseText } from './fields';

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
