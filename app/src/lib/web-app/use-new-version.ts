// A phone build is updated by its store.
export function useNewVersion(): void {}
