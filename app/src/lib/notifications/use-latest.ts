import { readLatestNotifications } from '@rpg/contract/notifications';
import { useQuery } from '@tanstack/react-query';

import { callQuery } from '../query/options';

/** Never saved to disk: for admins it may hold payment data. */
export const useLatestNotifications = () => useQuery(callQuery(readLatestNotifications, {}));
