import { nameKey } from '@rpg/contract/text';
import { VEHICLE_KINDS, type VehicleGuide } from '@rpg/contract/vehicles';
import { z } from 'zod';

import { LineError, type OwnerParser } from '../../core/owner-file';
import { yamlParser } from '../../core/owner-yaml';
import { looseText } from '../../core/settings/fields';

export const VEHICLES_FILE = 'vehicles.yaml';

const COST_FORM = 'Write a whole number with digits only, such as 12500.';
// YAML would read 12.000 as 12, and the owner may mean twelve thousand.
const COST_WITH_A_POINT = /^[^#]*\bcost:\s*\d+\.\d/;

/** YAML reads `- Check the fuel: it must be full` as a key and its value. */
function rejoinAtColon(item: unknown): unknown {
  const [pair, ...others] = item && typeof item === 'object' ? Object.entries(item) : [];
  const isSentence = pair && others.length === 0 && typeof pair[1] !== 'object';
  return isSentence && !Array.isArray(item) ? pair.join(': ') : item;
}

const unquoteDigits = (value: unknown): unknown =>
  typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;

const sentences = z.array(z.preprocess(rejoinAtColon, looseText), {
  error: (issue) =>
    issue.input === undefined ? undefined : 'Start each item on a line with "- ".',
});

const vehicle = z.strictObject({
  name: looseText,
  cost: z.preprocess(unquoteDigits, z.int({ error: COST_FORM }).min(0, COST_FORM)),
  parts: sentences.default([]),
  steps: sentences.min(1, 'List at least one step.'),
});

const fleet = z
  .array(vehicle)
  .superRefine((vehicles, context) => {
    const keys = vehicles.map(({ name }) => nameKey(name));
    const repeat = keys.findIndex((key, at) => keys.indexOf(key) < at);
    if (repeat < 0) return;
    const message = 'Another vehicle in this list has the same name.';
    context.addIssue({ code: 'custom', path: [repeat, 'name'], message });
  })
  .default([]);

const parseFleets = yamlParser(z.strictObject({ air: fleet, water: fleet }).prefault({}));

export const parseVehicles: OwnerParser<VehicleGuide[]> = (text, modifiedAt) => {
  const unclear = text.split('\n').findIndex((line) => COST_WITH_A_POINT.test(line));
  if (unclear >= 0) throw new LineError(unclear + 1, `cost: ${COST_FORM}`);
  const fleets = parseFleets(text, modifiedAt);
  return VEHICLE_KINDS.flatMap((kind) =>
    fleets[kind].map((guide) => ({ id: `${kind}:${nameKey(guide.name)}`, kind, ...guide })),
  );
};
