import { SECOND } from '../core/clock';
import type { BridgeSettings } from '../core/settings/website';
import { boardsFor } from '../features/bridge/boards/readable';
import { categoryIdOf } from '../features/bridge/boards/ids';
import { styleOf } from '../features/bridge/text/style';
import { connect, readRightsClasses } from '../links/bridge/connection';
import type { BridgeBoard, BridgeSite, RightsClass } from '../links/bridge/records';

/** The bridge stops working at 300. */
const NOTABLE_DRIFT_SEC = 60;

const MESSAGES: Record<BridgeSite['messages'], string> = {
  on: 'private messages are bridged',
  off: 'private messages are not bridged, as the website has switched them off',
  limited:
    'private messages are not bridged, as the website limits how many a folder holds and would ' +
    "lose some. Press Lift the limit on the extension's page",
};

const listed = (what: string, names: string[]): string[] =>
  names.length > 0 ? [`${what}: ${names.map((name) => JSON.stringify(name)).join(', ')}`] : [];

/** Those that some members can read on the website by a link, and not here. */
function closedBoards(boards: BridgeBoard[], classes: RightsClass[]): string[] {
  const closed = new Set<string>();
  for (const rights of classes) {
    const open = boardsFor(boards, rights.boards, { maxPostLength: 0, asOf: null });
    for (const { id, kind, title } of boards) {
      const isReadable = kind === 'board' && rights.boards[id]?.includes('read');
      if (isReadable && !open.has(categoryIdOf(id))) closed.add(title);
    }
  }
  return [...closed];
}

export async function checkBridge(link: BridgeSettings): Promise<string[]> {
  const call = connect(link);
  const site = await call('site', {});
  const drift = Math.round(Math.abs(site.now - Date.now() / SECOND));
  const { boards, leftOut } = await call('boards', {});
  const classes = await readRightsClasses(call);
  const { tags } = styleOf(site, link);
  const count = boards.filter(({ kind }) => kind === 'board').length;
  return [
    `${site.product} answers as ${JSON.stringify(site.name)} (boards: ${count}, highest post id: ${site.lastIds.posts})`,
    MESSAGES[site.messages],
    ...(site.closed ? ['the website is switched off, so nobody can write to it'] : []),
    ...(drift > NOTABLE_DRIFT_SEC
      ? [`the clocks differ by ${drift} s: set both from the network`]
      : []),
    ...listed('left out, as they need a password', leftOut),
    ...listed(
      'closed to members who cannot see them, or a board above them, listed',
      closedBoards(boards, classes),
    ),
    ...listed(
      'tags that show only their text, until website.bridge.tags maps them',
      site.customTags.filter((name) => tags.get(name) === 'text').map((name) => name.toLowerCase()),
    ),
  ];
}
