export interface Selection {
  start: number;
  end: number;
}

export interface Tool {
  open: string;
  close: string;
  /** It goes on lines of its own. */
  block?: boolean;
  /** Rewrites the selected text. */
  inner?: (selected: string) => string;
}

export const tag = (name: string, value?: string): Tool => ({
  open: value ? `[${name}=${value}]` : `[${name}]`,
  close: `[/${name}]`,
});

export const tagOf = ({ open }: Tool): string => /\w+/.exec(open)![0];

export const blockTag = (name: string): Tool => ({ ...tag(name), block: true });

export const LIST: Tool = {
  open: '[list]\n[*]',
  close: '\n[/list]',
  block: true,
  inner: (selected) => selected.replace(/\n+/g, '\n[*]'),
};

export const TABLE: Tool = {
  open: '[table]\n[tr][th]',
  close: '[/th][th][/th][/tr]\n[tr][td][/td][td][/td][/tr]\n[/table]',
  block: true,
};

export const RULE: Tool = { open: '[hr]\n', close: '', block: true };

const ADDRESS = /^(https?:\/\/|www\.)\S+$/i;

/** Puts the tool's tags around the selection, or takes them away if they are there. */
export function applyTool(text: string, { start, end }: Selection, tool: Tool) {
  const [before, selected, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const { open, close, block, inner } = tool;
  const result = (head: string, middle: string, tail: string) => ({
    text: head + middle + tail,
    selection: { start: head.length, end: head.length + middle.length },
  });

  if (close && before.endsWith(open) && after.startsWith(close))
    return result(before.slice(0, -open.length), selected, after.slice(close.length));
  // Selected words become the link's text, and the cursor waits for its address.
  if (open === '[url]' && selected && !ADDRESS.test(selected))
    return result(`${before}[url=`, '', `]${selected}${close}${after}`);

  const lineBreak = block && before && !before.endsWith('\n') ? '\n' : '';
  return result(before + lineBreak + open, inner?.(selected) ?? selected, close + after);
}
