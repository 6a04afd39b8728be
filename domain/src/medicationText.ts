import { groupBy } from './collections';
import { formatList, formatLocalTime, formatNumber, joinDetails, WEEKDAY_NAMES } from './format';
import type { Medication } from './medications';
import { getDoseAmount, type Regimen } from './schedules';

/** "1,250 mg" */
export function formatAmount(amount: number, unit: string): string {
  return `${formatNumber(amount)} ${unit}`;
}

/** "Mon, Wed and Fri" */
export function formatWeekdays(weekdays: number[]): string {
  return formatList(
    WEEKDAY_NAMES.filter((_name, weekday) => weekdays.includes(weekday)).map((name) =>
      name.slice(0, 3),
    ),
  );
}

/** "500 mg at 8:00 AM and 8:00 PM", or "500 mg at 8:00 AM · 750 mg at 8:00 PM" */
export function formatRegimen(
  { unit, asNeeded }: Medication,
  { strength, slots, weekdays }: Regimen,
): string {
  if (asNeeded) return `${formatAmount(strength, unit)} as needed`;
  const slotsByAmount = groupBy(slots, (slot) => getDoseAmount(strength, slot));
  const parts = [...slotsByAmount].map(
    ([amount, group]) =>
      `${formatAmount(amount, unit)} at ${formatList(group.map(({ time }) => formatLocalTime(time)))}`,
  );
  return joinDetails([...parts, weekdays.length < 7 && formatWeekdays(weekdays)]);
}
