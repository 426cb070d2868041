import { listMemberContent, type PublicKind } from '@rpg/contract/moderation';
import { type ReportStatus, listReports } from '@rpg/contract/reports';
import { previewBulkRemoval, readModerationRecord } from '@rpg/contract/sanctions';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { usePolledQuery } from '../polling';
import { callQuery, pagedQuery } from '../query/options';
import { useCan } from '../session/use-me';

/** A spammer may still be writing while the admin looks at the count. */
const RECOUNT_MS = 4000;

export const useReports = (status: ReportStatus, authorId?: string) =>
  useInfiniteQuery({ ...pagedQuery(listReports, { query: { status, authorId } }), staleTime: 0 });

export const useMemberContent = (id: string, kind: PublicKind) =>
  useInfiniteQuery({
    ...pagedQuery(listMemberContent, { params: { id }, query: { kind } }),
    staleTime: 0,
  });

export const useModerationRecord = (id: string) =>
  useQuery({
    ...callQuery(readModerationRecord, { params: { id } }),
    enabled: useCan('moderate'),
    staleTime: 0,
  });

export const useMuteInForce = (id: string) =>
  useModerationRecord(id).data?.mutes.find(({ inForce }) => inForce);

export const useBulkRemovalPreview = (id: string, kind: PublicKind, hours: number) =>
  usePolledQuery({
    ...callQuery(previewBulkRemoval, { params: { id }, query: { kind, hours } }),
    gcTime: 0,
    refetchInterval: RECOUNT_MS,
  });
