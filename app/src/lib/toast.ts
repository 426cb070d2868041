import { createStore, useStore } from './store';

export interface Toast {
  id: number;
  message: string;
  tone?: 'success' | 'danger';
  retry?: () => void;
  undo?: () => void;
  /** The key of the send that failed. */
  clientKey?: string;
  /** Set on a notification that the tray could not show. */
  news?: { open: () => void; onClosed: (wasShown: boolean) => void };
}

/** The first is on screen, and the others wait their turn. */
const queue = createStore<Toast[]>([]);
let lastId = 0;

/** The outcome of an action. It goes ahead of news, and replaces a toast that says the same. */
export function showToast(
  message: string,
  options: Pick<Toast, 'tone' | 'retry' | 'undo' | 'clientKey'> = {},
): void {
  // Undo is for the latest action alone, and does not wait behind reports of earlier ones.
  const isOutdated = (toast: Toast) =>
    toast.message === message || toast.undo || (options.undo && toast.tone === 'success');
  const outcomes = queue.get().filter((toast) => !toast.news && !isOutdated(toast));
  const news = queue.get().filter((toast) => toast.news);
  queue.set([...outcomes, { id: ++lastId, message, ...options }, ...news]);
}

/** Answers once the toast has had its time on screen, or with false if it never did. */
export const showNews = (message: string, open: () => void): Promise<boolean> =>
  new Promise((onClosed) =>
    queue.set([...queue.get(), { id: ++lastId, message, news: { open, onClosed } }]),
  );

function remove(matches: (toast: Toast) => boolean, wereShown: boolean): void {
  const removed = queue.get().filter(matches);
  if (removed.length > 0) queue.set(queue.get().filter((toast) => !matches(toast)));
  removed.forEach(({ news }) => news?.onClosed(wereShown));
}

export const closeToast = (id: number): void => remove((toast) => toast.id === id, true);

/** Takes back the failure of one send, as when it has been edited or is tried again. */
export const withdrawRetry = (clientKey: string): void =>
  remove((toast) => toast.clientKey === clientKey, false);

export const clearToasts = (): void => remove(() => true, false);

export const useToast = (): Toast | null => useStore(queue)[0] ?? null;

export const useIsToastWaiting = (): boolean => useStore(queue).length > 1;
