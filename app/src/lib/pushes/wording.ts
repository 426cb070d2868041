import type { PushAudience } from '@rpg/contract/pushes';

import { formatCount, formatNumber } from '../format/number';

export function describeReach({ audience, optedOut }: PushAudience): string {
  const reach = `It goes to ${formatCount(audience - optedOut, 'member')}.`;
  if (optedOut === 0) return reach;
  const verb = optedOut === 1 ? 'has' : 'have';
  return `${reach} ${formatNumber(optedOut)} more ${verb} turned push messages off.`;
}
