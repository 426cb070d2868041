import { t } from '@lingui/core/macro';
import {
  isKindAvailable,
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationToggles,
} from '@rpg/contract/notifications';

import { Panel } from '@/components/ui/Panel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { KIND_WORDING } from '@/lib/notifications/kinds';

import { KIND_ICONS } from './kind-icons';

interface KindSwitchesProps {
  toggles: NotificationToggles;
  onChange: (kind: NotificationKind, enabled: boolean) => void;
}

export function KindSwitches({ toggles, onChange }: KindSwitchesProps) {
  return (
    <Panel rows>
      {NOTIFICATION_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          icon={KIND_ICONS[kind]}
          label={t(KIND_WORDING[kind].label)}
          hint={isKindAvailable(kind) ? t(KIND_WORDING[kind].hint) : t`Not available yet`}
          disabled={!isKindAvailable(kind)}
          value={toggles[kind]}
          onChange={(enabled) => onChange(kind, enabled)}
        />
      ))}
    </Panel>
  );
}
