import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { FormSchema } from '../services/forms/formFields';

/** The props that bind a field component to one value of a form. */
export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function useValidatedForm<Values extends FieldValues>(
  schema: FormSchema<Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values> {
  return useForm<Values>({ resolver: standardSchemaResolver(schema), defaultValues });
}
