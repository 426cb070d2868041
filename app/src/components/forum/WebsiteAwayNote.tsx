import { t } from '@lingui/core/macro';
import type { Board } from '@rpg/contract/forum-shapes';

import { Notice } from '@/components/ui/Notice';
import { formatAsOf } from '@/lib/format/time';

/** Draws nothing while the website that stores the board is in touch. */
export function WebsiteAwayNote({ board }: { board: Board }) {
  if (!board.asOf) return null;
  const asOf = formatAsOf(Date.parse(board.asOf));
  const message = t`The website cannot be reached. Shown ${asOf}.`;
  return <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}
