import { useRoute } from 'expo-router';

/**
 * The parameters of the screen's address. `useLocalSearchParams` decodes them a second time,
 * which turns the id `a%20b` into `a b`.
 */
export const useRouteParams = <Params extends object>() => (useRoute().params ?? {}) as Params;
