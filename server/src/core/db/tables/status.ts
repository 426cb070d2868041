import type { Ddl } from '../ddl';

export interface StatusTables {}

export async function createStatusTables(_ddl: Ddl): Promise<void> {}
