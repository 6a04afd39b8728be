import { findSeizureTypeHint, type SeizureType } from '@evenkeel/domain/seizureTypes';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { NEW_TYPE_ID, type SeizureFormValues } from '../../services/forms/seizureFormSchema';
import type { Option } from '../common/SegmentedControl';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

interface SeizureTypeFieldProps {
  control: Control<SeizureFormValues>;
  types: SeizureType[];
}

function toTypeOption({ id, label }: SeizureType): Option<string> {
  const olderName = findSeizureTypeHint(id)?.olderName;
  return { value: id, label: olderName ? `${label} (${olderName})` : label };
}

export function SeizureTypeField({ control, types }: SeizureTypeFieldProps): ReactElement {
  const typeId = useWatch({ control, name: 'typeId' });
  const options = [...types.map(toTypeOption), { value: NEW_TYPE_ID, label: 'Add your own type' }];
  return (
    <>
      <SelectField
        control={control}
        name="typeId"
        label="Type"
        options={options}
        hint={findSeizureTypeHint(typeId)?.description}
      />
      {typeId === NEW_TYPE_ID && (
        <TextField
          control={control}
          name="newTypeLabel"
          label="Name of your type"
          placeholder="In your own words"
        />
      )}
    </>
  );
}
