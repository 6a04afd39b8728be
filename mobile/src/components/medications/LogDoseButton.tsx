import type { Dose } from '@evenkeel/domain/doseEvents';
import { getScheduleAt, type MedicationHistory } from '@evenkeel/domain/schedules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { Button } from '../common/Button';

interface LogDoseButtonProps {
  /** An as-needed medication. */
  medication: MedicationHistory;
}

export function LogDoseButton({ medication }: LogDoseButtonProps): ReactElement {
  const navigation = useNavigation();
  const { clock, generateId } = useServices().platform;

  function openNewDose(): void {
    const now = clock.getNow();
    const dose: Dose = {
      id: generateId(),
      medicationId: medication.id,
      medicationName: medication.name,
      unit: medication.unit,
      doseAmount: getScheduleAt(medication, now).strength,
      scheduledAt: now,
      status: 'due',
      actedAt: null,
      localDate: null,
      slotId: null,
      seizureId: null,
    };
    navigation.navigate('Dose', { dose });
  }

  return (
    <Button
      variant="secondary"
      isCompact
      label="Log dose"
      accessibilityLabel={`Log a dose of ${medication.name}`}
      onPress={openNewDose}
    />
  );
}
