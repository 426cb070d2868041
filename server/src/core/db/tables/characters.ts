import type { Ddl } from '../ddl';

export interface CharactersTables {}

export async function createCharactersTables(_ddl: Ddl): Promise<void> {}
