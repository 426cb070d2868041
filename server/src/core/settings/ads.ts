import { z } from 'zod';

import { webAddress, word } from './fields';

export const adSettings = z
  .strictObject({
    lock: word(['enforce', 'observe', 'off']).default('enforce'),
    /** A separate origin under which the same server hands out ad images. */
    host: webAddress.optional(),
    probeUrl: webAddress.optional(),
  })
  .prefault({});
