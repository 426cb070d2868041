/** A phone gives an app no say in being closed. */
export const warnBeforeUnload = (): (() => void) => () => undefined;
