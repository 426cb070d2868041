const KEY = 'rpg.token';

export const tokenStorage = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  erase: async (): Promise<void> => localStorage.removeItem(KEY),
  watchOtherTabs(keys: string[], onChange: () => void): () => void {
    const listener = ({ key }: StorageEvent) => {
      if (key === null || key === KEY || keys.includes(key)) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
