import { t } from '@lingui/core/macro';
import type { MarkupNode } from '@rpg/contract/markup/nodes';
import { nodesOf, type PostText } from '@rpg/contract/markup/post';
import { createContext, memo, use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/PillButton';
import { type Block, blocksOf, type Format } from '@/lib/markup/blocks';
import { FIRST_PORTION, portionOf } from '@/lib/markup/portion';
import { space } from '@/theme/tokens';

import { CodeBox, ListBox, QuoteBox, Rule, SpoilerBox } from './Boxes';
import { IN_FLOW } from './in-flow';
import { OutsideCard } from './OutsideCard';
import { Paragraph } from './Paragraph';
import { Picture } from './Picture';
import { Table } from './Table';

/** Opens the post that a quote came from. Without it, quotes have no link. */
export const OpenQuoted = createContext<((postId: string) => void) | null>(null);

const DEEPEST_INDENT = 4;
const TABLE_PERCENT = 88;
const PORTION_GROWTH = 3;

function BlockView({ block, depth }: { block: Block; depth: number }) {
  const openQuoted = use(OpenQuoted);
  const flush = depth >= DEEPEST_INDENT;
  const inner = (nodes: MarkupNode[], change?: Format) => (
    <Blocks nodes={nodes} format={{ ...block.format, ...change }} depth={depth + 1} />
  );

  switch (block.type) {
    case 'paragraph':
      return <Paragraph runs={block.runs} align={block.format.align} />;
    case 'quote': {
      const { author, postId, children } = block;
      const open = postId && openQuoted ? () => openQuoted(postId) : undefined;
      return (
        <QuoteBox author={author} flush={flush} onOpenSource={open}>
          {inner(children)}
        </QuoteBox>
      );
    }
    case 'spoiler':
      return (
        <SpoilerBox title={block.title} flush={flush}>
          {inner(block.children)}
        </SpoilerBox>
      );
    case 'list': {
      const items = block.items.map((item) => inner(item));
      return <ListBox marker={block.marker} flush={flush} items={items} />;
    }
    case 'table': {
      const { percent = TABLE_PERCENT, bold } = block.format;
      return (
        <Table
          rows={block.rows}
          percent={percent}
          renderCell={({ children, header }) => inner(children, { percent, bold: header || bold })}
        />
      );
    }
    case 'code':
      return <CodeBox text={block.text} />;
    case 'rule':
      return <Rule />;
    case 'image':
      return <Picture key={block.url} url={block.url} format={block.format} />;
    case 'video':
      return <OutsideCard icon="play" title={t`Watch the video`} url={block.url} />;
    case 'attachment':
      return <OutsideCard icon="attach" title={block.name} url={block.url} />;
    case 'website':
      return <OutsideCard icon="globe-outline" title={t`Open on the website`} url={block.url} />;
    default:
      // A newer server may know more kinds.
      return null;
  }
}

function Blocks({ nodes, format, depth }: { nodes: MarkupNode[]; format?: Format; depth: number }) {
  return (
    <View style={styles.blocks}>
      {blocksOf(nodes, format).map((block, index) => (
        <BlockView key={index} block={block} depth={depth} />
      ))}
    </View>
  );
}

/** A post's text, drawn on a card. */
export const Markup = memo(function Markup({ body, format, tree }: PostText) {
  const [budget, setBudget] = useState(FIRST_PORTION);
  const all = useMemo(() => nodesOf({ body, format, tree }), [body, format, tree]);
  const { nodes, whole } = portionOf(all, budget);
  return (
    <View style={styles.blocks}>
      <Blocks nodes={nodes} depth={0} />
      {!whole && (
        <PillButton
          label={t`Show more`}
          variant="secondary"
          onPress={() => setBudget(budget * PORTION_GROWTH)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ blocks: { ...IN_FLOW, gap: space.sm } });
