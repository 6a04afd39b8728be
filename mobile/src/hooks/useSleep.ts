import type { Ring } from '@evenkeel/domain/rings';
import type { SleepSummary } from '@evenkeel/domain/sleepSessions';
import { useServices } from '../contexts/ServicesContext';
import { ALL_TIME, createPageQuery, PAGE_SIZE, toPage } from '../data/paging';
import { findPairedRing, unpairRing } from '../data/repositories/rings';
import { findLastNight, listSleepSummaries } from '../data/repositories/sleepSessions';
import { loadSleepDetail, type SleepDetail } from '../services/ring/sleepDetail';
import { useToday } from './useClock';
import {
  useDatabaseQuery,
  useDatabaseSnapshot,
  usePagedQuery,
  type PagedQueryState,
  type QueryState,
} from './useDatabaseQuery';
import { useProfile } from './useProfile';

export function usePairedRing(): QueryState<Ring | null> {
  return useDatabaseQuery(['pairedRing'], findPairedRing);
}

export function useUnpairRing(): () => Promise<void> {
  const { sync } = useServices();
  return () => sync.saveChanges(unpairRing);
}

export function useLastNight(): QueryState<SleepSummary | null> {
  const { timeZone } = useProfile();
  const today = useToday();
  return useDatabaseQuery(['lastNight', today, timeZone], (db) =>
    findLastNight(db, today, timeZone),
  );
}

export function useSleepSessions(): PagedQueryState<SleepSummary> {
  return usePagedQuery(['sleepSessions'], async (db, before) =>
    toPage(
      await listSleepSummaries(db, createPageQuery(ALL_TIME, PAGE_SIZE, before)),
      ({ start, id }) => ({ time: start, id }),
    ),
  );
}

export function useSleepDetail(sessionId: string): QueryState<SleepDetail | null> {
  // A session never changes: a merge makes a new one.
  return useDatabaseSnapshot((db) => loadSleepDetail(db, sessionId));
}
