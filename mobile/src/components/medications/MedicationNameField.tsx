import { capitalizeText } from '@evenkeel/domain/format';
import { searchMedications, type CatalogEntry } from '@evenkeel/domain/medicationSearch';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import type { MedicationFormValues } from '../../services/forms/medicationFormSchema';
import { ListRow } from '../common/ListRow';
import { TextField } from '../forms/TextField';

interface MedicationNameFieldProps {
  form: UseFormReturn<MedicationFormValues>;
}

function describeEntry({ name, ingredient, aliases }: CatalogEntry): string | undefined {
  const isGeneric = name.toLowerCase().startsWith(ingredient.toLowerCase());
  return isGeneric ? aliases && capitalizeText(aliases.join(', ')) : `Brand of ${ingredient}`;
}

/** Suggests catalog entries while the user types. Any other text is accepted too. */
export function MedicationNameField({ form }: MedicationNameFieldProps): ReactElement {
  const name = useWatch({ control: form.control, name: 'name' });
  const [acceptedName, setAcceptedName] = useState(name);
  const suggestions = name === acceptedName ? [] : searchMedications(name);

  function selectEntry(entry: CatalogEntry): void {
    Keyboard.dismiss();
    setAcceptedName(entry.name);
    form.setValue('name', entry.name, { shouldDirty: true, shouldValidate: true });
    const [usualForm] = Object.keys(entry.forms);
    if (usualForm && !(form.getValues('form') in entry.forms)) form.setValue('form', usualForm);
  }

  return (
    <View>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Search, or type any name"
        autoCorrect={false}
        autoComplete="off"
      />
      {suggestions.map((entry) => (
        <ListRow
          key={entry.name}
          icon="search-outline"
          iconColor="textMuted"
          title={entry.name}
          detail={describeEntry(entry)}
          accessory={null}
          onPress={() => selectEntry(entry)}
        />
      ))}
    </View>
  );
}
