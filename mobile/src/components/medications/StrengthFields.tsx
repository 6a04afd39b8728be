import { parseTypedNumber } from '@evenkeel/domain/fields';
import { capitalizeText } from '@evenkeel/domain/format';
import {
  CONCENTRATION_FORMS,
  MEDICATION_FORMS,
  MEDICATION_UNITS,
} from '@evenkeel/domain/medications';
import { listCatalogStrengthsMg } from '@evenkeel/domain/medicationSearch';
import { formatAmount } from '@evenkeel/domain/medicationText';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { MedicationFormValues } from '../../services/forms/medicationFormSchema';
import { Caption } from '../common/Caption';
import { Columns } from '../common/Columns';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';

interface StrengthFieldsProps {
  form: UseFormReturn<MedicationFormValues>;
  /** Past doses are stored without a unit, so changing it would rewrite them. */
  isUnitFixed: boolean;
}

export function StrengthFields({
  form: { control, setValue },
  isUnitFixed,
}: StrengthFieldsProps): ReactElement {
  const [name, doseForm, strength, unit] = useWatch({
    control,
    name: ['name', 'form', 'strength', 'unit'],
  });
  const catalogStrengths = unit === 'mg' ? listCatalogStrengthsMg(name, doseForm) : [];
  const formOptions = [...new Set([...MEDICATION_FORMS, doseForm])].map((value) => ({
    value,
    label: value === 'pill' ? 'Pill (tablet or capsule)' : capitalizeText(value),
  }));
  return (
    <>
      <SelectField control={control} name="form" label="Form" options={formOptions} />
      <Columns>
        <TextField
          control={control}
          name="strength"
          label="Strength"
          suffix={isUnitFixed ? unit : undefined}
          keyboardType="decimal-pad"
        />
        {!isUnitFixed && (
          <SelectField
            control={control}
            name="unit"
            label="Unit"
            options={MEDICATION_UNITS.map((value) => ({ value, label: value }))}
          />
        )}
      </Columns>
      {CONCENTRATION_FORMS.includes(doseForm) && (
        <Caption>
          Enter the amount in one dose, as prescribed. Don't enter the concentration, such as mg/mL.
        </Caption>
      )}
      {catalogStrengths.length > 0 && (
        <Row>
          {catalogStrengths.map((value) => (
            <Pill
              key={value}
              role="radio"
              label={formatAmount(value, unit)}
              isSelected={value === parseTypedNumber(strength)}
              onPress={() =>
                setValue('strength', String(value), { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
      )}
    </>
  );
}
