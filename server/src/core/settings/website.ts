import { z } from 'zod';

export const websiteSettings = z.strictObject({}).optional();
