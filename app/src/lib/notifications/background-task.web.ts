// A closed tab runs nothing. An open one keeps its socket.
export function defineBackgroundCheck(): void {}
export async function startBackgroundChecks(): Promise<void> {}
export async function stopBackgroundChecks(): Promise<void> {}
