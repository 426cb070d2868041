import { meets } from '@rpg/contract/groups';
import { type Href, router } from 'expo-router';

import { DetailRow } from '@/components/ui/DetailRow';
import type { GlyphName } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { panelAccess } from '@/lib/admin/panel-access';
import { useMe } from '@/lib/session/use-me';

interface PanelEntry {
  label: string;
  icon: GlyphName;
  /** Its file under `panel/`. */
  screen: string;
  hint?: string;
  count?: number | null;
}

/** Shows only the entries that the member may open. */
export function PanelMenu({ entries }: { entries: PanelEntry[] }) {
  const me = useMe();
  const allowed = entries.filter(({ screen }) => meets(me, panelAccess(screen)));
  if (allowed.length === 0) return null;
  return (
    <Panel rows>
      {allowed.map(({ screen, count, ...row }) => (
        <DetailRow
          key={screen}
          {...row}
          count={count ?? undefined}
          onPress={() => router.push(`/panel/${screen}` as Href)}
        />
      ))}
    </Panel>
  );
}
