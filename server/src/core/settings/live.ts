import { z } from 'zod';

export const liveSettings = z.strictObject({}).optional();
