import { parseTypedNumber } from '@evenkeel/domain/fields';
import { ALL_WEEKDAYS, type DoseSlot, type MedicationSchedule } from '@evenkeel/domain/medications';
import { findTermCode } from '@evenkeel/domain/medicationSearch';
import { formatAmount } from '@evenkeel/domain/medicationText';
import {
  findPastEndTime,
  getDailyTotal,
  getScheduleAt,
  listFutureSchedules,
  type MedicationHistory,
} from '@evenkeel/domain/schedules';
import {
  addMilliseconds,
  getLater,
  getStartOfDay,
  HOUR_MS,
  toLocalDate,
  type LocalDate,
  type Timestamp,
} from '@evenkeel/domain/time';
import type { WriteTransaction } from '../../data/database';
import { saveMedication, type ScheduleVersion } from '../../data/repositories/medications';
import { toNumber } from './formFields';
import { getStepSlots, type MedicationFormValues, type SlotValues } from './medicationFormSchema';

const SUGGESTED_TIMES = ['08:00', '20:00', '14:00', '22:00'];

/**
 * Takes the lowest free id. A time that is removed and added again is then the same slot, so a
 * dose that was already taken today does not come due a second time.
 */
export function addSlot(slots: SlotValues[]): SlotValues[] {
  let slotNumber = 1;
  while (slots.some(({ id }) => id === String(slotNumber))) slotNumber++;
  const time =
    SUGGESTED_TIMES.find((suggestion) => slots.every((slot) => slot.time !== suggestion)) ??
    '12:00';
  return [...slots, { id: String(slotNumber), time, quantity: '1' }];
}

function sortByTime<Slot extends { time: string }>(slots: Slot[]): Slot[] {
  return [...slots].sort((first, second) => first.time.localeCompare(second.time));
}

export function createNewMedicationValues(today: LocalDate): MedicationFormValues {
  return {
    name: '',
    form: 'pill',
    strength: '',
    unit: 'mg',
    asNeeded: false,
    slots: addSlot(addSlot([])),
    weekdays: ALL_WEEKDAYS,
    startDate: today,
    endDate: null,
    smsReminder: true,
    steps: [],
  };
}

export function toMedicationFormValues(
  medication: MedicationHistory,
  now: Timestamp,
  timeZone: string,
): MedicationFormValues {
  const { name, form, unit, asNeeded, startDate, endDate, smsReminder } = medication;
  const time = getLater(now, getStartOfDay(startDate, timeZone));
  const schedule = getScheduleAt(medication, time);
  const futureSchedules = listFutureSchedules(medication, time);
  const allSlots = [
    ...new Map(
      [...futureSchedules, schedule].flatMap(({ slots }) => slots).map((slot) => [slot.id, slot]),
    ).values(),
  ];
  const getQuantity = ({ slots }: MedicationSchedule, slotId: string): string =>
    String(slots.find(({ id }) => id === slotId)?.unitsPerDose ?? 0);
  return {
    name,
    form,
    unit,
    asNeeded,
    startDate,
    endDate,
    smsReminder,
    strength: String(schedule.strength),
    weekdays: schedule.weekdays,
    slots: sortByTime(allSlots).map(({ id, time }) => ({
      id,
      time,
      quantity: getQuantity(schedule, id),
    })),
    steps: futureSchedules.map((step) => ({
      // The nearest midnight, because the step may have been planned in another time zone.
      date: toLocalDate(addMilliseconds(step.effectiveAt, 12 * HOUR_MS), timeZone),
      strength: String(step.strength),
      quantities: Object.fromEntries(allSlots.map(({ id }) => [id, getQuantity(step, id)])),
    })),
  };
}

function toDoseSlots(slots: SlotValues[]): DoseSlot[] {
  return sortByTime(slots)
    .map(({ id, time, quantity }) => ({ id, time, unitsPerDose: toNumber(quantity) }))
    .filter((slot) => slot.unitsPerDose > 0);
}

/** The word after a typed quantity: "pill", "pills", "dose" or "doses". */
export function formatQuantityNoun(quantity: string, form: string): string {
  const noun = form === 'pill' ? 'pill' : 'dose';
  return parseTypedNumber(quantity) === 1 ? noun : `${noun}s`;
}

/** "1,250 mg a day", or undefined while any of the typed values is not a number. */
export function formatTypedDailyTotal(
  strength: string,
  slots: SlotValues[],
  unit: string,
): string | undefined {
  const typedValues = [strength, ...slots.map(({ quantity }) => quantity)];
  if (typedValues.some((text) => parseTypedNumber(text) === null)) return undefined;
  return `${formatAmount(getDailyTotal({ strength: toNumber(strength), slots: toDoseSlots(slots) }), unit)} a day`;
}

/** An edit leaves a stopped medication stopped. One that had ended runs again with a later end date. */
function isActiveAfterEdit(
  medication: MedicationHistory,
  values: MedicationFormValues,
  now: Timestamp,
  timeZone: string,
): boolean {
  if (findPastEndTime(medication, now, timeZone)) return !findPastEndTime(values, now, timeZone);
  return getScheduleAt(medication, now).active;
}

export function saveMedicationForm(
  transaction: WriteTransaction,
  medication: MedicationHistory | undefined,
  values: MedicationFormValues,
  timeZone: string,
): Promise<void> {
  const { now } = transaction;
  const { name, form, unit, asNeeded, startDate, endDate, smsReminder, weekdays } = values;
  const active = !medication || isActiveAfterEdit(medication, values, now, timeZone);
  const buildVersion = (
    date: LocalDate,
    strength: string,
    slots: SlotValues[],
  ): ScheduleVersion => ({
    effectiveAt: getLater(now, getStartOfDay(date, timeZone)),
    strength: toNumber(strength),
    weekdays,
    active,
    slots: toDoseSlots(slots),
  });
  const versions = asNeeded
    ? [buildVersion(startDate, values.strength, [])]
    : [
        buildVersion(startDate, values.strength, values.slots),
        ...values.steps.map((step) =>
          buildVersion(step.date, step.strength, getStepSlots(values.slots, step)),
        ),
      ];

  const id = medication?.id ?? transaction.generateId();
  const termCode = findTermCode(name, form, toNumber(values.strength), unit);
  return saveMedication(
    transaction,
    { id, name, termCode, form, unit, asNeeded, startDate, endDate, smsReminder },
    versions,
    timeZone,
  );
}
