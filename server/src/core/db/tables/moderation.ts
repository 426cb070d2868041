import type { Ddl } from '../ddl';

export interface ModerationTables {}

export async function createModerationTables(_ddl: Ddl): Promise<void> {}
