import { formatLocalTime } from '@evenkeel/domain/format';
import { MAX_SLOT_COUNT } from '@evenkeel/domain/medications';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  addSlot,
  formatQuantityNoun,
  formatTypedDailyTotal,
} from '../../services/forms/medicationForm';
import type { MedicationFormValues, SlotValues } from '../../services/forms/medicationFormSchema';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { DateTimeInputs } from '../forms/DateTimeInputs';
import { Field } from '../forms/Field';
import { findErrorMessage } from '../forms/findErrorMessage';
import { Input } from '../forms/Input';

interface SlotsFieldProps {
  control: Control<MedicationFormValues>;
}

export function SlotsField({ control }: SlotsFieldProps): ReactElement {
  const {
    field: { value: slots, onChange },
    fieldState,
  } = useController({ control, name: 'slots' });
  const [strength, unit, doseForm] = useWatch({ control, name: ['strength', 'unit', 'form'] });

  function changeSlot(id: string, changes: Partial<SlotValues>): void {
    onChange(slots.map((slot) => (slot.id === id ? { ...slot, ...changes } : slot)));
  }

  return (
    <Field
      label="Times and how many"
      valueText={formatTypedDailyTotal(strength, slots, unit)}
      error={findErrorMessage(fieldState.error)}
    >
      {slots.map(({ id, time, quantity }, index) => (
        <DateTimeInputs
          key={id}
          inputs={[
            {
              label: `Time ${index + 1}`,
              mode: 'time',
              value: time,
              onChange: (nextTime) => changeSlot(id, { time: nextTime }),
            },
          ]}
        >
          <View style={styles.quantityRow}>
            <View style={styles.quantity}>
              <Input
                label={`Quantity at ${formatLocalTime(time)}`}
                suffix={formatQuantityNoun(quantity, doseForm)}
                keyboardType="decimal-pad"
                selectTextOnFocus
                value={quantity}
                onChangeText={(text) => changeSlot(id, { quantity: text })}
              />
            </View>
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={`Remove ${formatLocalTime(time)}`}
              disabled={slots.length === 1}
              onPress={() => onChange(slots.filter((slot) => slot.id !== id))}
            />
          </View>
        </DateTimeInputs>
      ))}
      {slots.length < MAX_SLOT_COUNT && (
        <Button
          variant="secondary"
          isCompact
          icon="add"
          label="Add a time"
          onPress={() => onChange(addSlot(slots))}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ quantityRow: { flexDirection: 'row' }, quantity: { flex: 1 } });
