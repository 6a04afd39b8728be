import { formatDateRange, joinDetails } from '@evenkeel/domain/format';
import { resolvePeriod } from '@evenkeel/domain/periods';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useToday } from '../../hooks/useClock';
import type { DiaryEventKind, DiaryFilter } from '../../services/diary/diaryEvents';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { ScreenTitle } from '../common/ScreenTitle';
import type { Option } from '../common/SegmentedControl';
import { PeriodPicker } from '../forms/PeriodPicker';

const KIND_OPTIONS: Option<DiaryEventKind | null>[] = [
  { value: null, label: 'All' },
  { value: 'seizure', label: 'Seizures' },
  { value: 'symptom', label: 'Symptoms' },
  { value: 'side_effect', label: 'Side effects' },
  { value: 'dose', label: 'Doses' },
  { value: 'memo', label: 'Memos' },
  { value: 'help', label: 'Help requests' },
];

const PERIOD_PRESETS: Option<number | null>[] = [
  { value: null, label: 'Any date' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
];

interface DiaryFiltersProps {
  filter: DiaryFilter;
  onChange(filter: DiaryFilter): void;
}

export function DiaryFilters({ filter, onChange }: DiaryFiltersProps): ReactElement {
  const { kind, period } = filter;
  const today = useToday();
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  // The selected pill can be scrolled out of view, so the subtitle names the filter too.
  const subtitle = joinDetails([
    kind && KIND_OPTIONS.find(({ value }) => value === kind)?.label,
    period !== null && formatDateRange(resolvePeriod(period, today)),
  ]);
  return (
    <>
      <ScreenTitle
        title="Diary"
        subtitle={subtitle}
        action={
          <IconButton
            icon={period ? 'calendar' : 'calendar-outline'}
            label="Filter by date"
            onPress={() => setIsPeriodOpen(!isPeriodOpen)}
          />
        }
      />
      {isPeriodOpen && (
        <Card title="Dates">
          <PeriodPicker
            presets={PERIOD_PRESETS}
            period={period}
            onChange={(nextPeriod) => onChange({ kind, period: nextPeriod })}
          />
        </Card>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.pills}
      >
        {KIND_OPTIONS.map(({ value, label }) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            isSelected={value === kind}
            onPress={() => onChange({ kind: value, period })}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  pills: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
