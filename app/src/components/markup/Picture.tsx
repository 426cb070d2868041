import { t } from '@lingui/core/macro';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { type Format, hostOf } from '@/lib/markup/blocks';
import { loadPicture, useMayLoadPicture } from '@/lib/markup/pictures';
import type { Size } from '@/lib/markup/zoom';
import { openLink } from '@/lib/open-link';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, TOUCH_SIZE } from '@/theme/tokens';

import { OutsideCard } from './OutsideCard';
import { PictureViewer } from './PictureViewer';

const TALLEST = 480;
/** As high as the card that it replaces. */
const LOADING_HEIGHT = 58;
const SIDES = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export function Picture({ url, format }: { url: string; format: Format }) {
  const styles = useStyles();
  const { accent } = usePalette();
  const [size, setSize] = useState<Size | null>(null);
  const [failed, setFailed] = useState(false);
  const [open, setOpen] = useState(false);

  if (!useMayLoadPicture(url)) {
    const load = () => loadPicture(url);
    return <OutsideCard icon="image-outline" title={t`Load picture`} url={url} onPress={load} />;
  }
  if (failed) {
    const title = t`The picture did not load. Try again`;
    return <OutsideCard icon="refresh" title={title} url={url} onPress={() => setFailed(false)} />;
  }

  const host = hostOf(url);
  // A drawing may have no size of its own.
  const aspectRatio = size?.width && size.height ? size.width / size.height : 1;
  const widest = Math.min(size?.width || TALLEST, TALLEST * aspectRatio);
  const box = { aspectRatio, maxWidth: widest, alignSelf: SIDES[format.align ?? 'left'] };
  const press = () => (size ? setOpen(true) : openLink(format.url ?? url));
  return (
    <>
      <Touchable
        aria-label={t`Picture from ${host}`}
        onPress={press}
        style={[styles.frame, size ? box : styles.loading]}
      >
        <Image
          source={url}
          accessibilityLabel=""
          contentFit="contain"
          onLoad={({ source }) => setSize(source)}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        {!size && <ActivityIndicator aria-hidden color={accent} />}
      </Touchable>
      {open && (
        <PictureViewer
          url={url}
          link={format.url}
          aspectRatio={aspectRatio}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { width: '100%', minWidth: TOUCH_SIZE, borderRadius: radius.md, overflow: 'hidden' },
  loading: { height: LOADING_HEIGHT, justifyContent: 'center', backgroundColor: palette.sunken },
}));
