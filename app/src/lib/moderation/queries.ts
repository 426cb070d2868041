import { listMemberContent, type PublicKind } from '@rpg/contract/moderation';
import { type ReportStatus, listReports } from '@rpg/contract/reports';
import { previewBulkRemoval, readModerationRecord } from '@rpg/contract/sanctions';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { callQuery, pagedQuery } from '../query/options';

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
  useQuery({ ...callQuery(readModerationRecord, { params: { id } }), staleTime: 0 });

export const useBulkRemovalPreview = (id: string, kind: PublicKind, hours: number) =>
  useQuery({
    ...callQuery(previewBulkRemoval, { params: { id }, query: { kind, hours } }),
    gcTime: 0,
    refetchInterval: RECOUNT_MS,
  });
