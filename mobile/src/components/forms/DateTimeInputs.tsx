import { formatLocalTime, formatRelativeDate } from '@evenkeel/domain/format';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/useClock';
import type { DateTimePickerProps } from '../../platform/NativeDateTimePicker';
import { Columns } from '../common/Columns';
import { PickerButton } from './PickerButton';

interface DateTimeInput extends Omit<DateTimePickerProps, 'onClose'> {
  label: string;
}

interface DateTimeInputsProps {
  inputs: DateTimeInput[];
  /** Another control for the same line. */
  children?: ReactNode;
}

/** A line of date and time buttons. The open picker takes the full width below them. */
export function DateTimeInputs({ inputs, children }: DateTimeInputsProps): ReactElement {
  const { DateTimePicker } = useServices().platform;
  const today = useToday();
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const openInput = inputs.find((input) => input.label === openLabel);
  return (
    <>
      <Columns minWidth={136}>
        {inputs.map(({ label, mode, value }) => (
          <PickerButton
            key={label}
            label={label}
            icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            valueText={mode === 'date' ? formatRelativeDate(value, today) : formatLocalTime(value)}
            isOpen={label === openLabel}
            onPress={() => setOpenLabel(label === openLabel ? null : label)}
          />
        ))}
        {children}
      </Columns>
      {openInput && (
        <DateTimePicker key={openLabel} {...openInput} onClose={() => setOpenLabel(null)} />
      )}
    </>
  );
}
