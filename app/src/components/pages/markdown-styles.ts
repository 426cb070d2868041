import { StyleSheet } from 'react-native';

import { themedStyles } from '@/theme/themed-styles';
import { MONOSPACE, radius, space, typeScale } from '@/theme/tokens';

/** Keyed by the names of react-native-markdown-display, which keeps its own style for a name left out. */
export const useMarkdownStyles = themedStyles((palette) => {
  const code = { ...typeScale.small, fontFamily: MONOSPACE };
  const codeBlock = {
    ...code,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: palette.sunken,
  };
  const smallHeading = typeScale.heading;
  return {
    body: { ...typeScale.body, lineHeight: 24, color: palette.text, gap: space.md },
    heading1: typeScale.display,
    heading2: typeScale.title,
    heading3: smallHeading,
    heading4: smallHeading,
    heading5: smallHeading,
    heading6: smallHeading,
    paragraph: {},
    afterText: { marginTop: space.md },
    strong: { fontWeight: '700' },
    em: { fontStyle: 'italic' },
    s: { textDecorationLine: 'line-through' },
    link: { color: palette.accent, textDecorationLine: 'underline' },
    hr: { height: 1, backgroundColor: palette.border },
    blockquote: {
      gap: space.sm,
      padding: space.md,
      borderRadius: radius.md,
      backgroundColor: palette.accentTint,
    },
    bullet_list: { gap: space.sm },
    ordered_list: { gap: space.sm },
    list_item: { flexDirection: 'row' },
    marker: { minWidth: 24, paddingRight: space.sm, lineHeight: 24 },
    itemContent: { flex: 1, gap: space.sm },
    code_inline: { ...code, color: palette.accent, backgroundColor: palette.accentTint },
    code_block: codeBlock,
    fence: codeBlock,
    thead: { borderRadius: radius.sm, backgroundColor: palette.sunken },
    tr: {
      flexDirection: 'row',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
    },
    th: { ...typeScale.small, fontWeight: '600' },
    td: typeScale.small,
  };
});
