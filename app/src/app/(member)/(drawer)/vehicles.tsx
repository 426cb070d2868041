import { t } from '@lingui/core/macro';
import type { VehicleKind } from '@rpg/contract/vehicles';
import { useState } from 'react';

import { VEHICLE_ICONS, VehicleCard } from '@/components/pages/VehicleCard';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useCommunity } from '@/lib/community/use-community';
import { useVehicles } from '@/lib/pages/use-pages';

const tabs = () =>
  [
    { value: 'air', label: t`Air`, icon: VEHICLE_ICONS.air },
    { value: 'water', label: t`Water`, icon: VEHICLE_ICONS.water },
  ] as const;

export default function VehiclesScreen() {
  const [kind, setKind] = useState<VehicleKind>('air');
  const { currency } = useCommunity();
  const vehicles = useVehicles();
  return (
    <ListPage
      title={t`Vehicle repair helper`}
      header={
        <SegmentedTabs label={t`Vehicle kind`} options={tabs()} value={kind} onChange={setKind} />
      }
      query={vehicles}
      items={vehicles.data?.items.filter((vehicle) => vehicle.kind === kind)}
      keyOf={({ id }) => id}
      renderItem={(vehicle) => <VehicleCard vehicle={vehicle} currency={currency} />}
      empty={{
        icon: VEHICLE_ICONS[kind],
        title: kind === 'air' ? t`No air vehicles yet` : t`No water vehicles yet`,
        hint: t`Ask for a guide through Contact.`,
      }}
    />
  );
}
