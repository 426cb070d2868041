import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which browsers withhold from pages served over plain http. */
export const newClientKey = (): string => getRandomValues(new Uint32Array(4)).join('-');
