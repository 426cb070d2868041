import type { LinkReport } from '@rpg/contract/admin';

import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Panel } from '@/components/ui/Panel';
import { LINK_LABELS, linkHistory } from '@/lib/admin/link-labels';

const STATES = {
  working: { label: 'Working', tone: 'success' },
  failing: { label: 'Failing', tone: 'danger' },
  unused: { label: 'No contact yet', tone: 'neutral' },
} as const;

export function LinkHealth({ links, now }: { links: LinkReport[]; now: number }) {
  return (
    <Panel rows label="Links">
      {links.map((link) => (
        <CardRow
          key={link.name}
          plain
          title={LINK_LABELS[link.name]}
          subtitle={link.state === 'failing' ? link.lastError : null}
          meta={linkHistory(link, now)}
          trailing={<Badge {...STATES[link.state]} />}
        />
      ))}
    </Panel>
  );
}
