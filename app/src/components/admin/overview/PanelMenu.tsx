import { type Href, router } from 'expo-router';

import { DetailRow } from '@/components/ui/DetailRow';
import type { GlyphName } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';

interface PanelEntry {
  label: string;
  icon: GlyphName;
  href: Href;
  hint?: string;
  count?: number | null;
}

export const TOOLS: PanelEntry[] = [
  { label: 'Send a push', icon: 'megaphone-outline', href: '/panel/push' },
  { label: 'Push history', icon: 'paper-plane-outline', href: '/panel/pushes' },
  { label: 'Gains and losses', icon: 'trending-up-outline', href: '/panel/movers' },
  { label: 'Ad figures', icon: 'stats-chart-outline', href: '/panel/ads' },
  { label: 'Audit log', icon: 'receipt-outline', href: '/panel/audit' },
];

export function PanelMenu({ entries }: { entries: PanelEntry[] }) {
  return (
    <Panel rows>
      {entries.map(({ href, count, ...row }) => (
        <DetailRow
          key={row.label}
          {...row}
          count={count ?? undefined}
          onPress={() => router.push(href)}
        />
      ))}
    </Panel>
  );
}
