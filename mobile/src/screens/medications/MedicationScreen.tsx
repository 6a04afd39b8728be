import type { ReactElement } from 'react';
import { QueryScreen } from '../../components/common/QueryScreen';
import { MedicationDetails } from '../../components/medications/MedicationDetails';
import { useMedication } from '../../hooks/useMedications';
import type { ScreenProps } from '../../navigation/routes';

export function MedicationScreen({ route }: ScreenProps<'Medication'>): ReactElement {
  return (
    <QueryScreen query={useMedication(route.params.medicationId)}>
      {(medication) => <MedicationDetails medication={medication} />}
    </QueryScreen>
  );
}
