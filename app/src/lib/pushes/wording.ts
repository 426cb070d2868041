import { plural, t } from '@lingui/core/macro';
import type { PushAudience } from '@rpg/contract/pushes';

export function describeReach({ audience, optedOut }: PushAudience): string {
  const count = audience - optedOut;
  const reach = plural(count, { one: 'It goes to # member.', other: 'It goes to # members.' });
  const missed = plural(optedOut, {
    one: '# more has turned push messages off.',
    other: '# more have turned push messages off.',
  });
  return [reach, optedOut > 0 && missed, t`A push cannot be taken back.`].filter(Boolean).join(' ');
}
