import { isSameLabel } from '@evenkeel/domain/fields';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { EffectFormValues } from '../../services/forms/effectForm';
import { listDistinctLabels } from '../../services/forms/formFields';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Field } from '../forms/Field';
import { Input } from '../forms/Input';

interface EffectNameFieldProps {
  control: Control<EffectFormValues>;
  options: string[];
}

export function EffectNameField({ control, options }: EffectNameFieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'label' });
  return (
    <Field label="What did you notice?" error={error?.message}>
      <Row>
        {listDistinctLabels(options).map((option) => (
          <Pill
            key={option}
            role="radio"
            label={option}
            isSelected={isSameLabel(option, value.trim())}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
      <Input
        label="Name"
        placeholder="Or type your own"
        value={value}
        onChangeText={onChange}
        hasError={!!error}
        selectTextOnFocus
      />
    </Field>
  );
}
