import { toNodes } from '@rpg/contract/markup/bbcode';
import { type MarkupElement, type MarkupNode, SIZE_RANGE } from '@rpg/contract/markup/nodes';
import type { Piece, Tag } from '@rpg/contract/markup/tags';
import { isVideoUrl } from '@rpg/contract/markup/values';

import type { BridgePost } from '../../../links/bridge/records';
import type { TextStyle } from './style';
import { readXml, textIn, type XmlElement, type XmlNode } from './xml';

/** A longer text opens on the website. */
const MAX_XML_LENGTH = 500_000;
const MAX_ATTACHMENTS = 100;
const LIST_MARKERS = new Map(Object.entries({ decimal: '1', roman: '1', alpha: 'a' }));
/** The tags of ours that take a value, and those whose content is plain text. */
const WITH_VALUE = new Set(['color', 'size', 'url', 'quote', 'spoiler']);
const VERBATIM = new Set(['code', 'img', 'video', 'youtube']);

type Written = Pick<BridgePost, 'text' | 'attachments'>;

interface Rendering {
  style: TextStyle;
  /** Where the whole text is on the website. */
  url: string;
  attachments: Written['attachments'];
  /** The attachments that the text has given a place. */
  placed: Set<number>;
}

type Converter = (element: XmlElement, rendering: Rendering) => Piece | Piece[];

/** One that turns out to make no sense leaves its content. */
const tag = (name: string, content: Piece[], value = ''): Tag => ({
  name,
  argument: value && `="${value.replaceAll('"', "'")}"`,
  opening: '',
  closing: '',
  content,
});

const ready = (element: MarkupElement): Tag => ({ build: () => element, ...tag('', []) });

const attachmentOf = ({ id, name }: Written['attachments'][number], style: TextStyle) =>
  ready({ type: 'attachment', name: style.clean(name), url: style.addressOf('attachment', id) });

const piecesOf = (nodes: XmlNode[], rendering: Rendering): Piece[] =>
  nodes.flatMap((node) =>
    typeof node === 'string'
      ? rendering.style.clean(node)
      : converterOf(node.name, rendering.style)(node, rendering),
  );

const asText: Converter = ({ children }, rendering) => piecesOf(children, rendering);
const onWebsite: Converter = (_element, { url }) => ready({ type: 'website', url });

/** As one of our tags, whose value is the element's first attribute. */
const asOurs =
  (name: string): Converter =>
  ({ attributes, children }, rendering) => {
    const { clean } = rendering.style;
    const [value = ''] = WITH_VALUE.has(name) ? Object.values(attributes) : [];
    const content = VERBATIM.has(name) ? [clean(textIn(children))] : piecesOf(children, rendering);
    return tag(name, content, clean(value));
  };

const BUILT_IN = new Map<string, Converter>(
  Object.entries({
    B: asOurs('b'),
    I: asOurs('i'),
    U: asOurs('u'),
    COLOR: asOurs('color'),
    CODE: asOurs('code'),
    LI: asOurs('*'),
    EMAIL: asText,
    EMOJI: asText,
    LINK_TEXT: asText,

    LIST({ attributes, children }, rendering) {
      const marker = LIST_MARKERS.get(attributes.type?.split('-').at(-1) ?? '');
      return tag('list', piecesOf(children, rendering), marker);
    },

    SIZE({ attributes, children }, rendering) {
      const percent = Math.max(Number(attributes.size), SIZE_RANGE.min);
      return tag('size', piecesOf(children, rendering), String(Math.min(percent, SIZE_RANGE.max)));
    },

    E({ children }, { style }) {
      const text = textIn(children);
      return ready({ type: 'smiley', text, url: style.smilies.get(text) ?? null });
    },

    IMG(element, rendering) {
      const url = rendering.style.absolute(element.attributes.src ?? '');
      return url ? ready({ type: 'image', url }) : asText(element, rendering);
    },

    URL({ attributes, children }, rendering) {
      const url = rendering.style.absolute(attributes.url ?? '');
      const content = piecesOf(children, rendering);
      if (!url) return content;
      if (isVideoUrl(url) && textIn(children) === url) return ready({ type: 'video', url });
      const external = rendering.style.referenceIn(url);
      return {
        build: (nodes) => ({ type: 'link', url, children: nodes, ...(external && { external }) }),
        ...tag('url', content),
      };
    },

    QUOTE({ attributes: { author, post_id: id }, children }, rendering) {
      return {
        build: (nodes) => ({
          type: 'quote',
          author: author ? rendering.style.clean(author) : null,
          postId: null,
          children: nodes,
          ...(id && { external: { kind: 'post', id } }),
        }),
        ...tag('quote', piecesOf(children, rendering)),
      };
    },

    ATTACHMENT(element, rendering) {
      const index = Number(element.attributes.index);
      const attachment = rendering.attachments[index];
      if (!attachment) return asText(element, rendering);
      rendering.placed.add(index);
      return attachmentOf(attachment, rendering.style);
    },
  } satisfies Record<string, Converter>),
);

function converterOf(name: string, style: TextStyle): Converter {
  const target = style.tags.get(name);
  if (target === 'website') return onWebsite;
  // An owner's own version of a built-in tag still means the same.
  if (!target || target === 'text') return BUILT_IN.get(name) ?? (target ? asText : onWebsite);
  return asOurs(target);
}

/** Never throws. `url` is where the text is on the website, for whatever cannot be shown here. */
export function renderText(
  { text, attachments }: Written,
  url: string,
  style: TextStyle,
): MarkupNode[] {
  const isReadable = text.format === 'textformatter' && text.content.length <= MAX_XML_LENGTH;
  const isSecret = (name: string) => converterOf(name, style) === onWebsite;
  const xml = isReadable ? readXml(text.content, isSecret) : null;
  if (!xml) return [{ type: 'website', url }];

  const rendering = { style, url, attachments, placed: new Set<number>() };
  const pieces = piecesOf(xml, rendering);
  const unplaced = attachments.filter((_, index) => !rendering.placed.has(index));
  // An attachment that is not placed may be one that a secret tag holds.
  const listed = unplaced.length > 0 && holdsSecret(xml, isSecret) ? [] : unplaced;
  return toNodes([
    ...pieces,
    ...listed.slice(0, MAX_ATTACHMENTS).map((file) => attachmentOf(file, style)),
  ]);
}

const holdsSecret = (nodes: XmlNode[], isSecret: (name: string) => boolean): boolean =>
  nodes.some(
    (node) =>
      typeof node !== 'string' && (isSecret(node.name) || holdsSecret(node.children, isSecret)),
  );
