import type { ReactElement } from 'react';
import { AsNeededDoseForm } from '../../components/doses/AsNeededDoseForm';
import { ScheduledDoseForm } from '../../components/doses/ScheduledDoseForm';
import type { ScreenProps } from '../../navigation/routes';

export function DoseScreen({ route }: ScreenProps<'Dose'>): ReactElement {
  const { dose } = route.params;
  return dose.slotId === null ? (
    <AsNeededDoseForm dose={dose} />
  ) : (
    <ScheduledDoseForm dose={dose} />
  );
}
