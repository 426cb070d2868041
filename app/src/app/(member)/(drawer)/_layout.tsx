import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import { Drawer, type DrawerContentComponentProps, useDrawerStatus } from 'expo-router/drawer';
import { useWindowDimensions } from 'react-native';

import { AfterFirstContent } from '@/components/shell/AfterFirstContent';
import { CrashedSection } from '@/components/shell/CrashScreen';
import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { Restricted } from '@/components/shell/Restricted';
import { sectionAccess } from '@/components/shell/sections';
import { usePalette } from '@/theme/themed-styles';

export const unstable_settings = { screenErrorBoundary: CrashedSection };

function Menu({ state, navigation }: DrawerContentComponentProps) {
  return (
    <AfterFirstContent isInView={useDrawerStatus() === 'open'}>
      <DrawerMenu state={state} navigation={navigation} />
    </AfterFirstContent>
  );
}

function Sections() {
  const palette = usePalette();
  const width = Math.min(320, useWindowDimensions().width - 56);
  return (
    <Drawer
      backBehavior="firstRoute"
      drawerContent={(props) => <Menu {...props} />}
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

const SECTIONS = <Sections />;

/** A link opens its screen on top of this one. */
export default function DrawerLayout() {
  return <AfterFirstContent isInView={useIsFocused()}>{SECTIONS}</AfterFirstContent>;
}
