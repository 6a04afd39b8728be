import type { DoseCounts } from '@evenkeel/domain/adherence';
import { formatWeekdayDate } from '@evenkeel/domain/format';
import type { LocalDate } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DOSE_STATUSES } from './describeDose';

export const FINISHED_STATUSES = ['taken', 'skipped', 'missed'] as const;
const MAX_MARK_COUNT = 6;
const MARK_SIZE = 12;

interface CalendarDayProps {
  date: LocalDate;
  counts?: DoseCounts;
  isSelected: boolean;
  isFuture: boolean;
  onPress(): void;
}

export function CalendarDay({
  date,
  counts = { taken: 0, skipped: 0, missed: 0 },
  isSelected,
  isFuture,
  onPress,
}: CalendarDayProps): ReactElement {
  const colors = useColors();
  const statuses = FINISHED_STATUSES.filter((status) => counts[status] > 0);
  const doseMarks = statuses.flatMap((status) =>
    Array.from({ length: counts[status] }, () => status),
  );
  // A day with more doses than fit shows each of its statuses once.
  const marks = doseMarks.length <= MAX_MARK_COUNT ? doseMarks : statuses;
  return (
    <Touchable
      aria-label={[
        formatWeekdayDate(date),
        ...statuses.map((status) => `${counts[status]} ${status}`),
      ].join(', ')}
      aria-selected={isSelected}
      disabled={isFuture}
      onPress={onPress}
      style={[
        styles.day,
        isSelected
          ? { borderColor: colors.brand, backgroundColor: colors.surfaceRaised }
          : { borderColor: colors.transparent },
      ]}
    >
      <AppText
        variant="caption"
        color={isFuture ? 'textMuted' : 'textPrimary'}
        maxFontSizeMultiplier={1.5}
      >
        {Number(date.slice(8))}
      </AppText>
      <View style={[styles.marks, { width: MARK_SIZE * (marks.length === 4 ? 2 : 3) + 2 }]}>
        {marks.map((status, index) => (
          <Icon
            key={index}
            name={DOSE_STATUSES[status].icon}
            color={DOSE_STATUSES[status].iconColor}
            size={MARK_SIZE}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
