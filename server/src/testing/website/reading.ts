import { BLOCK_SIZE, MAX_BLOCKS, type Requests } from '../../links/bridge/protocol';
import { accountSchema, boardSchema, type RightsClass } from '../../links/bridge/records';
import { type Account, now, refuseUnless, type WebsiteState } from './state';
import { digest } from './text';

function select<Item extends { id: number }>(
  state: WebsiteState,
  items: Map<number, Item>,
  wanted: Requests['posts'],
): [Item[], number | null] {
  const { pageSize } = state.limits;
  const found = [...items.values()]
    .filter(({ id }) =>
      'ids' in wanted ? wanted.ids.includes(id) : id >= wanted.from && id <= wanted.to,
    )
    .sort((a, b) => b.id - a.id);
  return [found.slice(0, pageSize), found[pageSize]?.id ?? null];
}

export function postPage(state: WebsiteState, wanted: Requests['posts']) {
  const [posts, next] = select(state, state.posts, wanted);
  const threadIds = new Set(posts.map((post) => post.threadId));
  return { posts, threads: [...threadIds].map((id) => state.threads.get(id)!), next };
}

export function messagePage(state: WebsiteState, wanted: Requests['messages']) {
  const [messages, next] = select(state, state.messages, wanted);
  return { messages, next };
}

const recordOf = (account: Account) =>
  accountSchema.parse({ ...account, passwordMark: digest(account.password) });

export const readingActions = (state: WebsiteState) => ({
  site: () => ({ ...state.site, now: now() + state.limits.clockAhead, lastIds: state.lastIds }),
  boards: () => ({
    boards: [...state.boards.values()].map((board) => boardSchema.parse(board)),
    leftOut: state.leftOut,
  }),
  groups: () => ({ groups: state.groups }),
  banned: () => ({
    accountIds: [...state.accounts.values()].filter(({ ban }) => ban).map(({ id }) => id),
  }),
  posts: (wanted: Requests['posts']) => postPage(state, wanted),
  messages: (wanted: Requests['messages']) => messagePage(state, wanted),

  threads(wanted: Requests['threads']) {
    const [threads, next] = select(state, state.threads, wanted);
    return { threads, next };
  },

  changes({ acknowledge }: Requests['changes']) {
    state.changes = state.changes.filter(({ id }) => !acknowledge.includes(id));
    return { changes: state.changes.slice(0, 500) };
  },

  checksums: ({ kind, firstBlock, count }: Requests['checksums']) => ({
    checksums: Array.from({ length: Math.min(count, MAX_BLOCKS) }, (_, index) => {
      const block = [...state[kind].values()].filter(
        ({ id }) => Math.floor(id / BLOCK_SIZE) === firstBlock + index,
      );
      return block.length > 0 ? digest(block) : '';
    }),
    next: [...state[kind].keys()].reduce<number | null>(
      (highest, id) => (id < firstBlock * BLOCK_SIZE ? Math.max(highest ?? 0, id) : highest),
      null,
    ),
  }),

  accounts(wanted: Requests['accounts']) {
    const all = [...state.accounts.values()].map(recordOf);
    if ('ids' in wanted)
      return { accounts: all.filter(({ id }) => wanted.ids.includes(id)), next: null };
    const rest = all.filter(({ id }) => Number(id) > Number(wanted.after ?? 0));
    const accounts = rest.slice(0, state.limits.pageSize);
    return { accounts, next: rest.length > accounts.length ? accounts.at(-1)!.id : null };
  },

  rights({ after = '' }: Requests['rights']) {
    const byKey = new Map<string, RightsClass>();
    for (const account of [...state.accounts.values()].filter(({ active }) => active)) {
      const boards = Object.fromEntries(
        [...state.boards.keys()]
          .map((id) => [id, state.rightsOf(account, id)] as const)
          .filter(([, rights]) => rights.length > 0),
      );
      const { messages } = account;
      const more = { needsApproval: account.isNew, declinesMessages: !account.takesMessages };
      const key = digest([boards, messages, more]);
      if (!byKey.has(key)) byKey.set(key, { key, accountIds: [], boards, messages, ...more });
      byKey.get(key)!.accountIds.push(account.id);
    }
    const keys = [...byKey.keys()].filter((key) => key > after).sort();
    const classes = keys.slice(0, state.limits.pageSize).map((key) => byKey.get(key)!);
    return { classes, next: keys.length > classes.length ? classes.at(-1)!.key : null };
  },

  mailbox: ({ accountId }: Requests['mailbox']) => ({
    unreadIds: [...state.messages.values()]
      .filter(({ mailboxes }) => mailboxes.some((box) => box.accountId === accountId && box.unread))
      .map(({ id }) => id),
  }),

  readMarks: ({ accountIds }: Requests['readMarks']) => ({
    marks: [...state.accounts.values()]
      .filter(({ id }) => accountIds.includes(id))
      .map(({ id, marks }) => ({ accountId: id, ...marks })),
  }),

  signIn({ username, password }: Requests['signIn']) {
    const account = [...state.accounts.values()].find(
      (known) => known.username.toLowerCase() === username.toLowerCase(),
    );
    refuseUnless(!account?.secondFactor || account.password !== password, 'second_factor');
    return { account: account?.password === password ? recordOf(account) : null };
  },
});
