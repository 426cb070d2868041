import { t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import { shownName } from '@rpg/contract/i18n';
import { type ReactNode, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { Initial } from '@/components/ui/Initial';
import { LinkedText } from '@/components/ui/LinkedText';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/lib/format/time';
import { withTick } from '@/lib/haptics';
import { collapseEmptyLines, FOLDED_LINES, isTall } from '@/lib/messaging/bubble-text';
import { splitLinks } from '@/lib/split-links';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { PRESSED_OPACITY, radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { MenuButton } from './MenuButton';

interface BubbleProps {
  text: string;
  /** Null until the server has the message. */
  at: string | null;
  own: boolean;
  /** Shown on the messages of others, where more than two people talk. */
  author?: { name: string; onPress?: () => void };
  /** The bubble above is by the same author, and names them. */
  continues?: boolean;
  /** Follows the time, such as "Read". */
  note?: string;
  removed?: boolean;
  /** It is addressed to the reader. */
  highlighted?: boolean;
  /** The message that it replies to. */
  quote?: ReactNode;
  heading?: string;
  /** Draws the text's pieces, inside one paragraph. */
  renderText?: (text: string) => ReactNode;
  /** Drawn in place of the text. */
  children?: ReactNode;
  onPress?: () => void;
  /** Opens the message's menu, on a long press and its equivalents. By default `onPress`. */
  onMenu?: () => void;
}

const IS_WEB = Platform.OS === 'web';

export function Bubble(props: BubbleProps) {
  const { at, own, author, continues, note, removed, onPress, onMenu = onPress } = props;
  const { highlighted, quote, heading, renderText, children } = props;
  const [hovered, setHovered] = useState(false);
  const styles = useStyles();
  const { onBrand } = usePalette();
  const text = collapseEmptyLines(props.text);
  // Rows are recycled, so the state names the text that it is about.
  const [unfoldedText, setUnfoldedText] = useState<string | null>(null);
  const foldable = !children && isTall(text);
  const folded = foldable && unfoldedText !== text;
  const lines = folded ? FOLDED_LINES : undefined;
  const filled = own && !removed;
  const Background = filled && at ? Gradient : View;
  const named = own || continues ? undefined : author;
  const stamp = [at && formatTime(at), note].filter(Boolean).join(' · ');
  // A link may not sit inside a button, so such a bubble gets a button beside it.
  const hasLink = !!children || (!removed && splitLinks(text).some((piece) => piece.url));
  const isButton = !!onPress && !hasLink;
  // A browser has no actions for screen readers, and no long press for a keyboard.
  const hasMenuButton = hasLink || (IS_WEB && onMenu !== onPress);
  const rightClick = IS_WEB &&
    !hasLink &&
    onMenu && {
      onContextMenu(event: Event) {
        event.preventDefault();
        onMenu();
      },
    };

  return (
    <View
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={[
        styles.row,
        own && styles.ownRow,
        continues && styles.close,
        continues && !own && styles.indented,
      ]}
    >
      {named && (
        <Touchable
          aria-label={shownName(named.name)}
          disabled={!named.onPress}
          onPress={named.onPress}
          style={styles.avatar}
        >
          <Initial name={named.name} size={34} />
        </Touchable>
      )}
      <View style={[styles.column, own && styles.ownColumn]}>
        {named && (
          <Pressable aria-hidden tabIndex={-1} onPress={named.onPress} style={styles.name}>
            <AppText
              variant="meta"
              tone={named.onPress ? 'accent' : 'muted'}
              bold
              numberOfLines={1}
            >
              {isolate(named.name)}
            </AppText>
          </Pressable>
        )}
        {quote}
        <Pressable
          role={isButton ? 'button' : undefined}
          accessible={!hasLink}
          tabIndex={isButton ? 0 : -1}
          onPress={onPress}
          onLongPress={onMenu && withTick(onMenu)}
          accessibilityActions={
            onMenu && [{ name: 'longpress', label: t`Options for this message` }]
          }
          onAccessibilityAction={onMenu}
          {...rightClick}
          style={({ pressed }) => [styles.holder, pressed && !!onPress && styles.pressed]}
        >
          <Background
            style={[
              styles.bubble,
              own ? styles.ownTail : styles.tail,
              removed ? styles.removed : !own && styles.card,
              highlighted && !filled && styles.highlighted,
              !at && styles.pending,
            ]}
          >
            {!!heading && (
              <AppText bold tone={filled ? 'onBrand' : 'text'} style={styles.block}>
                {isolate(heading)}
              </AppText>
            )}
            {children ? (
              <View style={styles.block}>{children}</View>
            ) : removed ? (
              <AppText tone="muted" numberOfLines={lines} style={[styles.words, styles.italic]}>
                {text}
              </AppText>
            ) : (
              <AppText
                numberOfLines={lines}
                tone={filled ? 'onBrand' : 'text'}
                style={styles.words}
              >
                {renderText?.(text) ?? (
                  <LinkedText text={text} linkColor={filled ? onBrand : undefined} />
                )}
              </AppText>
            )}
            <AppText variant="tiny" tone={filled ? 'onBrand' : 'muted'} style={styles.time}>
              {stamp}
            </AppText>
          </Background>
        </Pressable>
        {foldable && (
          <Touchable onPress={() => setUnfoldedText(folded ? text : null)} style={styles.fold}>
            <AppText variant="meta" tone="accent" bold>
              {folded ? t`Show more` : t`Show less`}
            </AppText>
          </Touchable>
        )}
      </View>
      {onMenu && hasMenuButton && <MenuButton shown={hasLink || hovered} onPress={onMenu} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: space.sm },
  close: { paddingTop: space.xs },
  indented: { paddingLeft: TOUCH_SIZE },
  ownRow: { flexDirection: 'row-reverse' },
  avatar: { width: TOUCH_SIZE },
  column: { flexShrink: 1, maxWidth: '84%', alignItems: 'flex-start', gap: space.xxs },
  ownColumn: { alignItems: 'flex-end' },
  name: { maxWidth: '100%', paddingHorizontal: space.md },
  fold: { justifyContent: 'center', paddingHorizontal: space.md },
  holder: { maxWidth: '100%' },
  pressed: { opacity: PRESSED_OPACITY },
  bubble: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  tail: { borderBottomLeftRadius: radius.sm },
  ownTail: { borderBottomRightRadius: radius.sm },
  card: { backgroundColor: palette.card, boxShadow: palette.cardShadow },
  highlighted: {
    borderWidth: 1,
    borderColor: palette.warning,
    backgroundColor: palette.warningTint,
  },
  block: { width: '100%' },
  pending: { backgroundColor: palette.pending },
  removed: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.sunken },
  words: { flexShrink: 1, maxWidth: '100%' },
  italic: { fontStyle: 'italic' },
  time: { flexShrink: 1, marginLeft: 'auto' },
}));
