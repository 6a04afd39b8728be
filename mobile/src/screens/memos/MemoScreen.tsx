import type { ReactElement } from 'react';
import { QueryScreen } from '../../components/common/QueryScreen';
import { MemoForm } from '../../components/memos/MemoForm';
import { useVoiceMemo } from '../../hooks/useMemos';
import type { ScreenProps } from '../../navigation/routes';

export function MemoScreen({ route }: ScreenProps<'Memo'>): ReactElement {
  return (
    <QueryScreen query={useVoiceMemo(route.params.memoId)}>
      {(memo) => <MemoForm memo={memo} />}
    </QueryScreen>
  );
}
