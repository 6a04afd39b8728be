import { formatDayHeading } from '@evenkeel/domain/format';
import { toLocalDate } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useClock';
import { useDiaryEvents } from '../../hooks/useDiaryEvents';
import { useProfile } from '../../hooks/useProfile';
import type { DiaryFilter } from '../../services/diary/diaryEvents';
import { PagedList } from '../common/PagedList';
import { DiaryRow } from './DiaryRow';

interface DiaryListProps {
  filter: DiaryFilter;
  header: ReactElement;
  emptyState: ReactElement;
}

export function DiaryList({ filter, header, emptyState }: DiaryListProps): ReactElement {
  const { timeZone } = useProfile();
  const today = useToday();
  return (
    <PagedList
      query={useDiaryEvents(filter)}
      header={header}
      emptyState={emptyState}
      getGroupTitle={(event) => formatDayHeading(toLocalDate(event.time, timeZone), today)}
      renderRow={(event) => <DiaryRow event={event} />}
    />
  );
}
