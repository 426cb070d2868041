import { z } from 'zod';

export const radioSettings = z.strictObject({}).optional();
