import { countOpenReports } from '@rpg/contract/reports';
import { useQuery } from '@tanstack/react-query';

import { callQuery } from '../query/options';
import { useMeets } from '../session/use-me';

/** Always 0 without the permission. */
export function useOpenReportCount(): number {
  const allowed = useMeets(countOpenReports.access);
  const { data } = useQuery({ ...callQuery(countOpenReports, {}), enabled: allowed });
  return allowed ? (data?.open ?? 0) : 0;
}
