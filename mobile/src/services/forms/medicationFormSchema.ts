import { parseTypedNumber } from '@evenkeel/domain/fields';
import { medicationSchema, strengthSchema } from '@evenkeel/domain/medications';
import { getLater, type LocalDate, type LocalTime } from '@evenkeel/domain/time';
import * as z from 'zod';
import { createTypedNumberSchema, type FormSchema } from './formFields';

export interface SlotValues {
  id: string;
  time: LocalTime;
  /** "0" leaves the time out, which lets a planned change add it later. */
  quantity: string;
}

/** A planned dose change. */
export interface StepValues {
  date: LocalDate;
  strength: string;
  /** By slot id. A slot without an entry has its current quantity. */
  quantities: Record<string, string>;
}

export interface MedicationFormValues {
  name: string;
  form: string;
  strength: string;
  unit: string;
  asNeeded: boolean;
  slots: SlotValues[];
  weekdays: number[];
  startDate: LocalDate;
  endDate: LocalDate | null;
  smsReminder: boolean;
  steps: StepValues[];
}

const typedStrengthSchema = createTypedNumberSchema(strengthSchema);
const MAX_QUANTITY = 1000;

export function getStepSlots(slots: SlotValues[], { quantities }: StepValues): SlotValues[] {
  return slots.map((slot) => ({ ...slot, quantity: quantities[slot.id] ?? slot.quantity }));
}

function findQuantityError(slots: SlotValues[]): string | undefined {
  const quantities = slots.map(({ quantity }) => parseTypedNumber(quantity));
  if (quantities.some((quantity) => quantity === null || quantity > MAX_QUANTITY)) {
    return 'Enter how many to take, like 1 or 1.5.';
  }
  return quantities.some(Boolean) ? undefined : 'At least one time needs a quantity above 0.';
}

function findSlotError({ slots }: MedicationFormValues): string | undefined {
  const hasRepeatedTime = new Set(slots.map(({ time }) => time)).size < slots.length;
  return hasRepeatedTime ? 'Two of these times are the same.' : findQuantityError(slots);
}

function findStepError(
  values: MedicationFormValues,
  step: StepValues,
  index: number,
  today: LocalDate,
): string | undefined {
  if (step.date <= getLater(today, values.startDate)) {
    return 'Choose a date after today and after the start date.';
  }
  if (step.date <= (values.steps[index - 1]?.date ?? today)) {
    return 'Choose a date after the change before it.';
  }
  if (values.endDate && step.date > values.endDate) {
    return 'Choose a date on or before the end date.';
  }
  return (
    typedStrengthSchema.safeParse(step.strength).error?.issues[0]?.message ??
    findQuantityError(getStepSlots(values.slots, step))
  );
}

/** `firstDoseDate` is the day on which a saved medication's first schedule takes effect. */
export function createMedicationFormSchema(
  today: LocalDate,
  firstDoseDate?: LocalDate,
): FormSchema<MedicationFormValues> {
  return medicationSchema
    .pick({ name: true, form: true, unit: true, smsReminder: true })
    .extend({
      strength: typedStrengthSchema,
      asNeeded: z.boolean(),
      slots: z.custom<SlotValues[]>(),
      weekdays: z.array(z.number()),
      startDate: z
        .string()
        .refine(
          (date) => medicationSchema.shape.startDate.safeParse(date).success,
          'Choose a date from 1970 on.',
        ),
      endDate: z.string().nullable(),
      steps: z.custom<StepValues[]>(),
    })
    .superRefine((values, context) => {
      function reportError(path: (string | number)[], message: string | undefined): void {
        if (message) context.addIssue({ code: 'custom', path, message });
      }
      if (values.asNeeded) return;
      reportError(['slots'], findSlotError(values));
      if (firstDoseDate && firstDoseDate < today && values.startDate > firstDoseDate) {
        reportError(
          ['startDate'],
          'You have already started this. For a new dose, plan a dose change below.',
        );
      }
      if (values.weekdays.length === 0) reportError(['weekdays'], 'Choose at least one day.');
      if (values.endDate && values.endDate < values.startDate) {
        reportError(['endDate'], 'Choose a date on or after the start date.');
      }
      values.steps.forEach((step, index) =>
        reportError(['steps', index], findStepError(values, step, index, today)),
      );
    });
}
