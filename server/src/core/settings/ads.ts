import { z } from 'zod';

import { webAddress, word } from './fields';

export const adSettings = z
  .strictObject({
    lock: word(['enforce', 'observe', 'off']).default('enforce'),
    /** A separate origin under which the same server hands out ad images. */
    host: webAddress
      .pipe(z.string().regex(/^https?:\/\/[^/?#@]+\/?$/i, 'Write the address without a path.'))
      .transform((address) => new URL(address).origin)
      .optional(),
    /** What the server fetches to see that `host` works. By default, a running ad's image there. */
    probeUrl: webAddress.optional(),
  })
  .prefault({});
