import { resolvePeriod } from '@evenkeel/domain/periods';
import { toTimeRange } from '@evenkeel/domain/time';
import { useServices } from '../contexts/ServicesContext';
import { ALL_TIME } from '../data/paging';
import type { DiaryEvent, DiaryFilter } from '../services/diary/diaryEvents';
import { loadDiaryPage } from '../services/diary/diaryPages';
import { useToday } from './useClock';
import { usePagedQuery, type PagedQueryState } from './useDatabaseQuery';
import { useProfile } from './useProfile';

export function useDiaryEvents({ kind, period }: DiaryFilter): PagedQueryState<DiaryEvent> {
  const { clock } = useServices().platform;
  const { timeZone } = useProfile();
  const today = useToday();
  const range = period ? toTimeRange(resolvePeriod(period, today), timeZone) : ALL_TIME;
  return usePagedQuery(['diary', kind, range], (db, before) =>
    loadDiaryPage(db, { kind, range, before, now: clock.getNow() }),
  );
}
