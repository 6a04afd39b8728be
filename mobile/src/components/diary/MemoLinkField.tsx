import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';
import { useLatestMemos, useVoiceMemo } from '../../hooks/useMemos';
import type { SeizureFormValues } from '../../services/forms/seizureFormSchema';
import { Button } from '../common/Button';
import { Field } from '../forms/Field';
import { Select } from '../forms/Select';
import { NO_LINK_OPTION } from '../forms/SelectField';

interface MemoLinkFieldProps {
  control: Control<SeizureFormValues>;
}

export function MemoLinkField({ control }: MemoLinkFieldProps): ReactElement {
  const { navigate } = useNavigation();
  const { generateId } = useServices().platform;
  const {
    field: { value: memoId, onChange },
  } = useController({ control, name: 'memoId' });
  const { data: latestMemos = [] } = useLatestMemos();
  const { data: linkedMemo } = useVoiceMemo(memoId);
  const memos =
    linkedMemo && !latestMemos.some(({ id }) => id === linkedMemo.id)
      ? [...latestMemos, linkedMemo]
      : latestMemos;

  function recordLinkedMemo(): void {
    const newMemoId = generateId();
    onChange(newMemoId);
    navigate('RecordMemo', { memoId: newMemoId });
  }

  return (
    <Field label="Linked memo">
      <Select
        value={linkedMemo ? memoId : ''}
        onChange={onChange}
        label="Linked memo"
        options={[NO_LINK_OPTION, ...memos.map(({ id, title }) => ({ value: id, label: title }))]}
      />
      {linkedMemo ? (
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
          label="Record a memo"
          onPress={recordLinkedMemo}
        />
      )}
    </Field>
  );
}
