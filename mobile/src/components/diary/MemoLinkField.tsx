import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useMemos, useVoiceMemo } from '../../hooks/useMemos';
import type { SeizureFormValues } from '../../services/forms/seizureFormSchema';
import { Button } from '../common/Button';
import { NO_LINK_OPTION, SelectField } from '../forms/SelectField';

interface MemoLinkFieldProps {
  control: Control<SeizureFormValues>;
}

export function MemoLinkField({ control }: MemoLinkFieldProps): ReactElement {
  const { navigate } = useNavigation();
  const memoId = useWatch({ control, name: 'memoId' });
  const { data: latestMemos = [] } = useMemos();
  const { data: linkedMemo } = useVoiceMemo(memoId);
  const memos =
    linkedMemo && !latestMemos.some(({ id }) => id === linkedMemo.id)
      ? [...latestMemos, linkedMemo]
      : latestMemos;
  return (
    <>
      <SelectField
        control={control}
        name="memoId"
        label="Linked memo"
        options={[NO_LINK_OPTION, ...memos.map(({ id, title }) => ({ value: id, label: title }))]}
      />
      {memoId ? (
        <Button
          variant="secondary"
          isCompact
          icon="play"
          label="Open memo"
          onPress={() => navigate('Memo', { memoId })}
        />
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon="mic-outline"
          label="Record one to link"
          onPress={() => navigate('RecordMemo')}
        />
      )}
    </>
  );
}
