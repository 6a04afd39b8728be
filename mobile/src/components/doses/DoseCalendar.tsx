import { formatMonthYear, WEEKDAY_NAMES } from '@evenkeel/domain/format';
import { getMonthRange, listDates } from '@evenkeel/domain/periods';
import { addDays, getEarlier, getWeekday, type LocalDate } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useToday } from '../../hooks/useClock';
import { useDoseCountsByDate } from '../../hooks/useDoses';
import { Legend } from '../charts/Legend';
import { AppText } from '../common/AppText';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { CalendarDay, FINISHED_STATUSES } from './CalendarDay';
import { DOSE_STATUSES } from './describeDose';

interface DoseCalendarProps {
  /** The calendar shows this date's month. */
  selectedDate: LocalDate;
  medicationId: string | null;
  onSelectDate(date: LocalDate): void;
}

export function DoseCalendar({
  selectedDate,
  medicationId,
  onSelectDate,
}: DoseCalendarProps): ReactElement {
  const today = useToday();
  const month = getMonthRange(selectedDate);
  const { data: countsByDate } = useDoseCountsByDate(month, medicationId);
  const nextMonthDate = getEarlier(getMonthRange(addDays(month.endDate, 1)).endDate, today);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => onSelectDate(addDays(month.startDate, -1))}
        />
        <AppText variant="strong" role="heading" isCentered>
          {formatMonthYear(selectedDate)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month.endDate >= today}
          onPress={() => onSelectDate(nextMonthDate)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <View key={name} style={styles.cell}>
            <Caption isCentered>{name.charAt(0)}</Caption>
          </View>
        ))}
      </View>
      <View style={styles.grid}>
        {WEEKDAY_NAMES.slice(0, getWeekday(month.startDate)).map((name) => (
          <View key={name} style={styles.cell} />
        ))}
        {listDates(month).map((date) => (
          <View key={date} style={styles.cell}>
            <CalendarDay
              date={date}
              counts={countsByDate?.get(date)}
              isSelected={date === selectedDate}
              isFuture={date > today}
              onPress={() => onSelectDate(date)}
            />
          </View>
        ))}
      </View>
      <Legend items={FINISHED_STATUSES.map((status) => DOSE_STATUSES[status])} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding never wraps a week early.
  cell: { width: '14.28%' },
});
