import { createStore, useStore } from './store';

interface ToastOptions {
  tone?: 'success' | 'danger';
  retry?: () => void;
}

interface Toast extends ToastOptions {
  message: string;
}

const toastStore = createStore<Toast | null>(null);

/** One toast shows at a time: a new one replaces the last. */
export const showToast = (message: string, options: ToastOptions = {}): void =>
  toastStore.set({ message, ...options });

export const dismissToast = (): void => toastStore.set(null);

export const useToast = (): Toast | null => useStore(toastStore);
