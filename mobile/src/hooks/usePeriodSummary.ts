import type { PeriodSummary } from '@evenkeel/domain/periodSummary';
import { getTrailingDateRange } from '@evenkeel/domain/time';
import { useServices } from '../contexts/ServicesContext';
import { loadPeriodSummary } from '../services/trends/periodSummary';
import { useToday } from './useClock';
import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';
import { useProfile } from './useProfile';

export function usePeriodSummary(dayCount: number): QueryState<PeriodSummary> {
  const { clock } = useServices().platform;
  const { timeZone } = useProfile();
  const range = getTrailingDateRange(useToday(), dayCount);
  return useDatabaseQuery(['periodSummary', range, timeZone], (db) =>
    loadPeriodSummary(db, range, clock.getNow(), timeZone),
  );
}
