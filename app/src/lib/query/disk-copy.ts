import {
  type DehydratedState,
  type InfiniteData,
  partialMatchKey,
  type QueryKey,
} from '@tanstack/react-query';

type SavedQuery = DehydratedState['queries'][number];

/** Android cannot read back a stored value much over 2 MB. */
const DISK_BUDGET_BYTES = 1_500_000;
export const MAX_AGE_MS = 8 * 7 * 24 * 60 * 60_000;
export const SAVED_PAGES = 2;

const redactions: { prefix: QueryKey; redact: (data: never) => unknown }[] = [];

/** Removes from the disk's copy of the queries under `prefix` what may only stay in memory. */
export function redactOnDisk<Data>(prefix: QueryKey, redact: (data: Data) => Data): void {
  redactions.push({ prefix, redact });
}

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

const firstPages = (data: unknown): unknown =>
  isPaged(data)
    ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
    : data;

function prepare(query: SavedQuery): SavedQuery {
  const data = redactions
    .filter(({ prefix }) => partialMatchKey(query.queryKey, prefix))
    .reduce((held, { redact }) => redact(held as never), firstPages(query.state.data));
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchStatus: 'idle',
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
      // Events are missed while the app is closed, so what is restored is always fetched again.
      isInvalidated: true,
    },
  };
}

const isEssential = (query: SavedQuery) => query.meta?.persist === 'essential';

const byImportance = (a: SavedQuery, b: SavedQuery) =>
  Number(isEssential(b)) - Number(isEssential(a)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** The queries to store: the essential ones, then the most recent that fit the budget. */
export function diskCopy(queries: SavedQuery[], now: number, budget = DISK_BUDGET_BYTES) {
  const encoder = new TextEncoder();
  let room = budget;
  return queries
    .filter((query) => isEssential(query) || now - query.state.dataUpdatedAt <= MAX_AGE_MS)
    .sort(byImportance)
    .map(prepare)
    .filter((query) => {
      const size = encoder.encode(JSON.stringify(query)).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}
