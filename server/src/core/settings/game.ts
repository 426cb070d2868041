import { z } from 'zod';

export const gameSettings = z.strictObject({}).optional();
