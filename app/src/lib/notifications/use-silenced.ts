import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { silence } from './silence';

/** While the calling screen is in front, notifications that lead to `link` are not shown. */
export function useSilenced(link: string | null): void {
  useFocusEffect(useCallback(() => (link === null ? undefined : silence(link)), [link]));
}
