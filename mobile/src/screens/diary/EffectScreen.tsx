import type { ReactElement } from 'react';
import { QueryScreen } from '../../components/common/QueryScreen';
import { EffectForm } from '../../components/diary/EffectForm';
import { useEffectFormData } from '../../hooks/useEffectEntries';
import type { ScreenProps } from '../../navigation/routes';

export function EffectScreen({ route }: ScreenProps<'Effect'>): ReactElement {
  return (
    <QueryScreen query={useEffectFormData(route.params)}>
      {(data) => <EffectForm data={data} />}
    </QueryScreen>
  );
}
