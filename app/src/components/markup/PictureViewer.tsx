import { t } from '@lingui/core/macro';
import { Image } from 'expo-image';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { MAX_SCALE } from '@/lib/markup/zoom';
import { openLink } from '@/lib/open-link';
import { darkPalette } from '@/theme/palette';
import { space } from '@/theme/tokens';

import { useZoom } from './use-zoom';

interface PictureViewerProps {
  url: string;
  /** Where the picture leads, if it is a link. */
  link?: string;
  aspectRatio: number;
  onClose: () => void;
}

// In a browser a click goes on from a modal to what opened it, here the post and its menu.
const KEEPS_CLICKS = Platform.select<object>({
  web: { onClick: (event: Event) => event.stopPropagation() },
});

export function PictureViewer({ url, link, aspectRatio, onClose }: PictureViewerProps) {
  const { bottom } = useSafeAreaInsets();
  const { zoom, handlers, zoomBy } = useZoom(aspectRatio);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <Overlay visible label={t`Picture`} onClose={onClose} style={styles.ground}>
      <View {...handlers} {...KEEPS_CLICKS} onAccessibilityEscape={onClose} style={styles.stage}>
        <View style={[styles.picture, { transform }]}>
          <Image
            source={url}
            accessibilityLabel={t`Picture`}
            contentFit="contain"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <View style={[styles.bar, { bottom: bottom + space.xl }]}>
        <IconButton icon="close" label={t`Close`} variant="filled" onPress={onClose} />
        <View style={styles.spacer} />
        <IconButton
          icon="remove"
          label={t`Zoom out`}
          variant="filled"
          disabled={zoom.scale <= 1}
          onPress={() => zoomBy(1 / 2)}
        />
        <IconButton
          icon="add"
          label={t`Zoom in`}
          variant="filled"
          disabled={zoom.scale >= MAX_SCALE}
          onPress={() => zoomBy(2)}
        />
        <IconButton
          icon="open-outline"
          label={t`Open in the browser`}
          variant="filled"
          onPress={() => openLink(link ?? url)}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: darkPalette.page },
  stage: {
    flex: 1,
    overflow: 'hidden',
    // A browser would zoom the whole page.
    ...Platform.select<object>({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  picture: { flex: 1, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
});
