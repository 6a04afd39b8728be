import { isSameLabel } from '@evenkeel/domain/fields';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../hooks/useValidatedForm';
import {
  listDistinctLabels,
  listSelectedLabels,
  type LabelSelection,
} from '../../services/forms/formFields';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Field } from './Field';
import { findErrorMessage } from './findErrorMessage';
import { Input } from './Input';

interface LabelSelectionFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
  /** Names one item, as in "Add a trigger". */
  itemName: string;
  options: string[];
}

/** Any number of `options`, and labels that the user adds. */
export function LabelSelectionField<Values extends FieldValues>({
  control,
  name,
  label,
  itemName,
  options,
}: LabelSelectionFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selection: LabelSelection = field.value;
  const [isAdding, setIsAdding] = useState(false);
  const isSelected = (option: string): boolean =>
    selection.labels.some((selected) => isSameLabel(selected, option));

  function toggleOption(option: string): void {
    const otherLabels = selection.labels.filter((selected) => !isSameLabel(selected, option));
    field.onChange({
      ...selection,
      labels: isSelected(option) ? otherLabels : [...otherLabels, option],
    });
  }

  function addDraft(): void {
    field.onChange({ labels: listSelectedLabels(selection, options), draft: '' });
    setIsAdding(false);
  }

  return (
    <Field label={label} error={findErrorMessage(fieldState.error)}>
      <Row>
        {listDistinctLabels([...options, ...selection.labels]).map((option) => (
          <Pill
            key={option}
            role="checkbox"
            label={option}
            isSelected={isSelected(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
        {!isAdding && (
          <Pill
            role="button"
            label="+ Add"
            accessibilityLabel={`Add a ${itemName}`}
            onPress={() => setIsAdding(true)}
          />
        )}
      </Row>
      {isAdding && (
        <Input
          autoFocus
          label={`New ${itemName}`}
          placeholder={`Your own ${itemName}`}
          returnKeyType="done"
          value={selection.draft}
          onChangeText={(draft) => field.onChange({ ...selection, draft })}
          onSubmitEditing={addDraft}
        />
      )}
    </Field>
  );
}
