import { useSyncExternalStore } from 'react';

export interface ToastOptions {
  tone?: 'success' | 'danger';
  retry?: () => void;
}

export interface Toast extends ToastOptions {
  message: string;
}

let current: Toast | null = null;
const listeners = new Set<() => void>();

function replaceToast(next: Toast | null): void {
  current = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** One toast shows at a time: a new one replaces the last. */
export const showToast = (message: string, options: ToastOptions = {}): void =>
  replaceToast({ message, ...options });

export const dismissToast = (): void => replaceToast(null);

export const useToast = (): Toast | null => useSyncExternalStore(subscribe, () => current);
