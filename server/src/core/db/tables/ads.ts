import type { Ddl } from '../ddl';

export interface AdsTables {}

export async function createAdsTables(_ddl: Ddl): Promise<void> {}
