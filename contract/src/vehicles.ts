import { z } from 'zod';

import { httpCall } from './call';
import { listOf } from './shapes';

export const VEHICLE_KINDS = ['air', 'water'] as const;
export type VehicleKind = (typeof VEHICLE_KINDS)[number];

export const vehicleGuideSchema = z.object({
  id: z.string(),
  kind: z.enum(VEHICLE_KINDS),
  name: z.string(),
  steps: z.array(z.string()),
  parts: z.array(z.string()),
  cost: z.number(),
});

export type VehicleGuide = z.infer<typeof vehicleGuideSchema>;

export const listVehicles = httpCall({
  summary: 'The repair guides for air and water vehicles',
  method: 'GET',
  path: '/vehicles',
  access: 'member',
  answer: listOf(vehicleGuideSchema),
});
