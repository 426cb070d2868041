import { AppStack } from '@/components/shell/AppStack';
import { Restricted } from '@/components/shell/Restricted';
import { panelAccess } from '@/lib/admin/panel-access';

export default function PanelLayout() {
  return (
    <AppStack
      screenLayout={({ route, children }) => (
        <Restricted to={panelAccess(route.name)}>{children}</Restricted>
      )}
    />
  );
}
