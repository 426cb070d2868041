import { listWritings, type PublicKind } from '@rpg/contract/moderation';
import { type CaseStatus, listCases } from '@rpg/contract/reports';
import { previewSweep, readModerationRecord } from '@rpg/contract/sanctions';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { callQuery, pagedQuery } from '../query/options';

/** A spammer may still be writing while the admin looks at the count. */
const RECOUNT_MS = 4000;

export const useCases = (status: CaseStatus, authorId?: string) =>
  useInfiniteQuery({ ...pagedQuery(listCases, { query: { status, authorId } }), staleTime: 0 });

export const useWritings = (id: string, kind: PublicKind) =>
  useInfiniteQuery({
    ...pagedQuery(listWritings, { params: { id }, query: { kind } }),
    staleTime: 0,
  });

export const useModerationRecord = (id: string) =>
  useQuery({ ...callQuery(readModerationRecord, { params: { id } }), staleTime: 0 });

export const useSweepPreview = (id: string, kind: PublicKind, hours: number) =>
  useQuery({
    ...callQuery(previewSweep, { params: { id }, query: { kind, hours } }),
    gcTime: 0,
    refetchInterval: RECOUNT_MS,
  });
