import type { ReactElement } from 'react';
import { QueryScreen } from '../../components/common/QueryScreen';
import { SeizureForm } from '../../components/diary/SeizureForm';
import { useSeizureFormData } from '../../hooks/useSeizures';
import type { ScreenProps } from '../../navigation/routes';

export function SeizureScreen({ route }: ScreenProps<'Seizure'>): ReactElement {
  const { seizureId, timerStartedAt } = route.params;
  return (
    <QueryScreen query={useSeizureFormData(seizureId, timerStartedAt)}>
      {(data) => <SeizureForm data={data} timerStartedAt={timerStartedAt} />}
    </QueryScreen>
  );
}
