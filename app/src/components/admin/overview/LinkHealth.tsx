import { msg, t } from '@lingui/core/macro';
import type { LinkReport } from '@rpg/contract/admin';

import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Panel } from '@/components/ui/Panel';
import { linkHistory, linkLabel, linkNote } from '@/lib/admin/link-labels';

const STATES = {
  working: { label: msg`Working`, tone: 'success' },
  failing: { label: msg`Failing`, tone: 'danger' },
  unused: { label: msg`No contact yet`, tone: 'neutral' },
} as const;

export function LinkHealth({ links, now }: { links: LinkReport[]; now: number }) {
  return (
    <Panel rows label={t`Links`}>
      {links.map((link) => (
        <CardRow
          key={link.name}
          plain
          title={linkLabel(link)}
          subtitle={linkNote(link)}
          meta={linkHistory(link, now)}
          trailing={<Badge label={t(STATES[link.state].label)} tone={STATES[link.state].tone} />}
        />
      ))}
    </Panel>
  );
}
