import { formatAmount, formatWeekdays } from './medicationText';
import {
  findPastEndTime,
  getDailyTotal,
  getScheduleAt,
  type MedicationHistory,
  type Regimen,
} from './schedules';
import { getEarlier, getStartOfDay, type Timestamp } from './time';

export interface MedicationChange {
  medicationName: string;
  kind: 'started' | 'changed' | 'stopped' | 'resumed';
  at: Timestamp;
  /** Such as "200 mg a day". */
  doseText: string;
}

export function formatDailyDose({ asNeeded, unit }: MedicationHistory, regimen: Regimen): string {
  if (asNeeded) return `${formatAmount(regimen.strength, unit)} as needed`;
  const dailyText = `${formatAmount(getDailyTotal(regimen), unit)} a day`;
  return regimen.weekdays.length === 7
    ? dailyText
    : `${dailyText} on ${formatWeekdays(regimen.weekdays)}`;
}

/** "Started at 50 mg a day" */
export function formatMedicationChange({ kind, doseText }: MedicationChange): string {
  return {
    started: `Started at ${doseText}`,
    changed: `Changed to ${doseText}`,
    resumed: `Resumed at ${doseText}`,
    stopped: 'Stopped',
  }[kind];
}

function getChangeKind(
  lastChange: MedicationChange | undefined,
  isActive: boolean,
  doseText: string,
): MedicationChange['kind'] | null {
  if (!lastChange) return isActive ? 'started' : null;
  if (lastChange.kind === 'stopped') return isActive ? 'resumed' : null;
  if (!isActive) return 'stopped';
  return doseText === lastChange.doseText ? null : 'changed';
}

/** The changes up to `now`, oldest first. An edit that only moves a time is not a change of dose. */
export function listMedicationChanges(
  medication: MedicationHistory,
  now: Timestamp,
  timeZone: string,
): MedicationChange[] {
  const endTime = findPastEndTime(medication, now, timeZone);
  const versions = medication.schedules.filter(
    ({ effectiveAt }) => effectiveAt <= (endTime ?? now),
  );
  if (endTime) {
    versions.push({ ...getScheduleAt(medication, endTime), effectiveAt: endTime, active: false });
  }

  const changes: MedicationChange[] = [];
  for (const version of versions) {
    const doseText = formatDailyDose(medication, version);
    const kind = getChangeKind(changes.at(-1), version.active, doseText);
    if (!kind) continue;
    // A medication can be entered long after it was started.
    const at =
      kind === 'started'
        ? getEarlier(getStartOfDay(medication.startDate, timeZone), version.effectiveAt)
        : version.effectiveAt;
    changes.push({ medicationName: medication.name, kind, at, doseText });
  }
  return changes;
}
