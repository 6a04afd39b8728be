import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `LocalTime`, according to `mode`. */
  value: string;
  maxDate?: string;
  onChange(value: string): void;
  onClose(): void;
}

// The pickers run in UTC, so a wall-clock value never passes through the phone's time zone.
const TIME_ZONE_NAME = 'UTC';

function toUtcDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function getMaximumDate({ maxDate }: DateTimePickerProps): Date | undefined {
  return maxDate ? new Date(`${maxDate}T12:00:00Z`) : undefined;
}

function reportChange({ mode, onChange }: DateTimePickerProps, date: Date): void {
  onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={props.mode}
      display="spinner"
      locale="en-US"
      timeZoneName={TIME_ZONE_NAME}
      value={toUtcDate(props)}
      maximumDate={getMaximumDate(props)}
      onValueChange={(_event, date) => reportChange(props, date)}
    />
  );
}

/** The library's component reopens the dialog on every render, which resets the selection. */
function AndroidPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: props.mode,
      is24Hour: false,
      timeZoneName: TIME_ZONE_NAME,
      value: toUtcDate(props),
      maximumDate: getMaximumDate(props),
      onDismiss: props.onClose,
      onValueChange(_event, date) {
        props.onClose();
        reportChange(props, date);
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
