import fc from 'fast-check';
import { z } from 'zod';

import { readKnown } from '../known-parts';
import { readRefusal } from '../read-reply';

const kind = z.enum(['post', 'chat']);
const subject = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('post'), title: z.string() }),
  z.object({ kind: z.literal('chat') }),
]);
const page = z.object({
  items: z.array(z.object({ id: z.number(), subject, badge: kind.nullable() })),
});

it('drops the items of an unknown kind, empties unknown details, and keeps the rest in order', () => {
  const anyKind = fc.constantFrom('post', 'chat', 'poll');
  fc.assert(
    fc.property(fc.array(fc.tuple(anyKind, anyKind)), (rows) => {
      const items = rows.map(([kind, badge], id) => ({
        id,
        subject: { kind, title: 'A' },
        badge,
        added: 1,
      }));
      const expected = items
        .filter((item) => item.subject.kind !== 'poll')
        .map(({ id, badge }) => ({
          id,
          subject: expect.anything(),
          badge: badge === 'poll' ? null : badge,
        }));
      expect(readKnown(page, { items })).toEqual({ data: { items: expected } });
    }),
    { seed: 13 },
  );
});

it('tells an answer of an unknown kind from one that is not an answer', () => {
  expect(readKnown(z.object({ kind }), { kind: 'poll' })).toEqual({ problem: 'unknownKind' });
  for (const reply of ['<html>', null, {}, { items: [{ id: 'one' }] }])
    expect(readKnown(page, reply)).toEqual({ problem: 'malformed' });
});

it('takes a later refusal for ours, and a proxy’s error for none', () => {
  const later = { error: 'quota_spent', code: 'later.quota', message: 'Tomorrow.' };
  expect(readRefusal(later, 401)).toMatchObject({ error: 'invalid', message: 'Tomorrow.' });
  expect(readRefusal({ error: 'Bad Gateway', message: 'No upstream' }, 502)).toBeNull();
});
