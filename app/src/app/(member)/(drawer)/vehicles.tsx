import type { VehicleKind } from '@rpg/contract/vehicles';
import { useState } from 'react';

import { VEHICLE_ICONS, VehicleCard } from '@/components/pages/VehicleCard';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useCommunity } from '@/lib/community/use-community';
import { useVehicles } from '@/lib/pages/use-pages';

const TABS = [
  { value: 'air', label: 'Air', icon: VEHICLE_ICONS.air },
  { value: 'water', label: 'Water', icon: VEHICLE_ICONS.water },
] as const;

export default function VehiclesScreen() {
  const [kind, setKind] = useState<VehicleKind>('air');
  const { currency } = useCommunity();
  const vehicles = useVehicles();
  return (
    <ListPage
      title="Vehicle repair helper"
      header={<SegmentedTabs label="Vehicle kind" options={TABS} value={kind} onChange={setKind} />}
      query={vehicles}
      items={vehicles.data?.items.filter((vehicle) => vehicle.kind === kind)}
      keyOf={({ id }) => id}
      renderItem={(vehicle) => <VehicleCard vehicle={vehicle} currency={currency} />}
      empty={{
        icon: VEHICLE_ICONS[kind],
        title: `No ${kind} vehicles yet`,
        hint: 'Ask for a guide through Contact.',
      }}
    />
  );
}
