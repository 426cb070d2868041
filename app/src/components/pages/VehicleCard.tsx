import { t } from '@lingui/core/macro';
import type { VehicleGuide } from '@rpg/contract/vehicles';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { formatMoney } from '@/lib/format/number';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

export const VEHICLE_ICONS = { air: 'airplane-outline', water: 'boat-outline' } as const;

export function VehicleCard({ vehicle, currency }: { vehicle: VehicleGuide; currency: string }) {
  const styles = useStyles();
  const cost = formatMoney(vehicle.cost, currency);
  return (
    <Panel rows label={vehicle.name}>
      <CardRow
        plain
        leading={<IconSquare icon={VEHICLE_ICONS[vehicle.kind]} />}
        title={vehicle.name}
        subtitle={t`Estimated cost: ${cost}`}
      />
      <View style={styles.guide}>
        <AppText variant="small" tone="muted" bold>
          {vehicle.parts.length > 0 ? t`Parts needed` : t`No parts needed`}
        </AppText>
        <View style={styles.parts}>
          {vehicle.parts.map((part, index) => (
            <Badge key={index} label={part} tone="neutral" />
          ))}
        </View>
        <AppText variant="small" tone="muted" bold>
          {t`Repair steps`}
        </AppText>
        {vehicle.steps.map((step, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.number}>
              <AppText variant="meta" tone="accent" bold center chrome>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.instruction}>{step}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  guide: { gap: space.sm, padding: space.lg, paddingTop: space.md },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginBottom: space.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  number: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accentTint,
  },
  instruction: { flex: 1 },
}));
