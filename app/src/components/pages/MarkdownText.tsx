import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { AppText } from '@/components/ui/AppText';
import { LinkedText } from '@/components/ui/LinkedText';
import { isWebLink, openLink } from '@/lib/open-link';

import { useMarkdownStyles } from './markdown-styles';
import { MarkdownCell, MarkdownTable } from './MarkdownTable';

const parser = MarkdownIt();
parser.validateLink = isWebLink;

const heading: RenderFunction = (node, children, _parents, styles) => (
  <Text key={node.key} role="heading" style={node.index > 0 && styles.afterText}>
    {children}
  </Text>
);

const cell: RenderFunction = (node, children) => (
  <MarkdownCell key={node.key} node={node}>
    {children}
  </MarkdownCell>
);

const pictureLabel = (description: string) => t`Picture: ${description}`;
const isLink = ({ type }: ASTNode) => type === 'link' || type === 'blocklink';

const rules: RenderRules = {
  text: (node, _children, parents, _styles, inherited = {}) => (
    <Text key={node.key} style={inherited}>
      {parents.some(isLink) ? node.content : <LinkedText text={node.content} />}
    </Text>
  ),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  link: (node, children) => (
    <Text key={node.key} role="link" onPress={() => openLink(node.attributes.href)}>
      {children}
    </Text>
  ),
  // A picture becomes a link to it: a page loads nothing by itself, and reads the same offline.
  image: (node, _children, _parents, styles) => (
    <AppText
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => openLink(node.attributes.src)}
    >
      {pictureLabel(node.attributes.alt || node.attributes.src)}
    </AppText>
  ),
  // A link around a picture or a line break.
  blocklink: (node, children, parents, styles) => rules.link?.(node, children, parents, styles),
  table: (node, children) => (
    <MarkdownTable key={node.key} node={node}>
      {children}
    </MarkdownTable>
  ),
  th: cell,
  td: cell,
  hardbreak: () => null,
  // The library's own rule draws a bullet for a numbered list inside a bulleted one.
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles._VIEW_SAFE_list_item}>
      <AppText tone="muted" style={styles.marker}>
        {list?.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + node.index}.` : '•'}
      </AppText>
      <View style={styles.itemContent}>{children}</View>
    </View>
  ),
};

export function MarkdownText({ text }: { text: string }) {
  return (
    <Markdown markdownit={parser} rules={rules} style={useMarkdownStyles()} mergeStyle={false}>
      {text}
    </Markdown>
  );
}
