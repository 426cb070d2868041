import { z } from 'zod';

import { webAddress } from './fields';

export const liveSettings = z
  .strictObject({
    owncast: webAddress,
    pollSeconds: z.number().min(5).max(3600).default(60),
  })
  .optional();
