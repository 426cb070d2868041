import { countOpenReports } from '@rpg/contract/reports';
import { useQuery } from '@tanstack/react-query';

import { callQuery } from '../query/options';
import { useIsAdmin } from '../session/use-me';

/** Always 0 for players. */
export function useOpenReportCount(): number {
  const isAdmin = useIsAdmin();
  const { data } = useQuery({ ...callQuery(countOpenReports, {}), enabled: isAdmin });
  return isAdmin ? (data?.open ?? 0) : 0;
}
