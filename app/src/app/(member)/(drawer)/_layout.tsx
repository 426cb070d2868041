import { t } from '@lingui/core/macro';
import { Drawer } from 'expo-router/drawer';
import { useWindowDimensions } from 'react-native';

import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { Restricted } from '@/components/shell/Restricted';
import { sectionAccess } from '@/components/shell/sections';
import { usePalette } from '@/theme/themed-styles';

export default function DrawerLayout() {
  const palette = usePalette();
  const width = Math.min(320, useWindowDimensions().width - 56);
  return (
    <Drawer
      backBehavior="firstRoute"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenLayout={({ route, children }) => (
        <Restricted to={sectionAccess(route.name)}>{children}</Restricted>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width, backgroundColor: palette.card },
        overlayColor: palette.scrim,
        overlayAccessibilityLabel: t`Close menu`,
        sceneStyle: { backgroundColor: palette.page },
      }}
    >
      <Drawer.Screen name="index" />
    </Drawer>
  );
}
