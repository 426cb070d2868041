import { AdminOnly } from '@/components/shell/AdminOnly';
import { AppStack } from '@/components/shell/AppStack';

export default function PanelLayout() {
  return (
    <AdminOnly>
      <AppStack />
    </AdminOnly>
  );
}
