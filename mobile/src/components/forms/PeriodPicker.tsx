import { resolvePeriod, type Period } from '@evenkeel/domain/periods';
import { getEarlier, getLater, type DateRange } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useClock';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import type { Option } from '../common/SegmentedControl';
import { DateTimeInputs } from './DateTimeInputs';

const DEFAULT_DAY_COUNT = 30;

interface PeriodPickerProps<Preset extends number | null> {
  presets: Option<Preset>[];
  period: Preset | DateRange;
  onChange(period: Preset | DateRange): void;
}

/** Picked dates are limited to today, and the other date follows so that the range stays in order. */
export function PeriodPicker<Preset extends number | null>({
  presets,
  period,
  onChange,
}: PeriodPickerProps<Preset>): ReactElement {
  const today = useToday();
  const isCustom = !presets.some((preset) => preset.value === period);
  const currentPeriod: Period = period ?? DEFAULT_DAY_COUNT;
  const range = resolvePeriod(currentPeriod, today);

  function changeStartDate(date: string): void {
    const startDate = getEarlier(date, today);
    onChange({ startDate, endDate: getLater(startDate, range.endDate) });
  }

  function changeEndDate(date: string): void {
    const endDate = getEarlier(date, today);
    onChange({ startDate: getEarlier(range.startDate, endDate), endDate });
  }

  return (
    <>
      <Row>
        {presets.map(({ label, value }) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            isSelected={value === period}
            onPress={() => onChange(value)}
          />
        ))}
        <Pill
          role="radio"
          label="Choose dates"
          isSelected={isCustom}
          onPress={() => onChange(range)}
        />
      </Row>
      {isCustom && (
        <DateTimeInputs
          inputs={[
            {
              label: 'From',
              mode: 'date',
              value: range.startDate,
              maxDate: today,
              onChange: changeStartDate,
            },
            {
              label: 'To',
              mode: 'date',
              value: range.endDate,
              maxDate: today,
              onChange: changeEndDate,
            },
          ]}
        />
      )}
    </>
  );
}
