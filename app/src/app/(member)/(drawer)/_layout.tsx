import { Drawer } from 'expo-router/drawer';
import { useWindowDimensions } from 'react-native';

import { AdminOnly } from '@/components/shell/AdminOnly';
import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { isAdminSection } from '@/components/shell/sections';
import { usePalette } from '@/theme/themed-styles';

export default function DrawerLayout() {
  const palette = usePalette();
  const width = Math.min(320, useWindowDimensions().width - 56);
  return (
    <Drawer
      backBehavior="firstRoute"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenLayout={({ route, children }) =>
        isAdminSection(route.name) ? <AdminOnly>{children}</AdminOnly> : children
      }
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width, backgroundColor: palette.card },
        overlayColor: palette.scrim,
        overlayAccessibilityLabel: 'Close menu',
        sceneStyle: { backgroundColor: palette.page },
      }}
    >
      <Drawer.Screen name="index" />
    </Drawer>
  );
}
