import { z } from 'zod';

import { codePage, looseText, webAddress } from './fields';

export const radioSettings = z
  .strictObject({
    name: looseText.optional(),
    streamUrl: webAddress,
    encoding: codePage.optional(),
    maxListeners: z.int().min(1).max(5000).default(500),
  })
  .optional();

export type RadioSettings = NonNullable<z.output<typeof radioSettings>>;
