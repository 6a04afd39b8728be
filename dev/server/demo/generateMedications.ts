import { getMissedDoseCutoff, type DoseEvent } from '@evenkeel/domain/doseEvents';
import { buildDoseTimeline, getDoseId, planDoses } from '@evenkeel/domain/dosePlanning';
import { ALL_WEEKDAYS } from '@evenkeel/domain/medications';
import { buildMedicationHistories, type MedicationHistory } from '@evenkeel/domain/schedules';
import { PROLONGED_SEIZURE_SEC, type Seizure } from '@evenkeel/domain/seizures';
import { addMilliseconds, getStartOfDay, MINUTE_MS } from '@evenkeel/domain/time';
import { recordTimeZone } from '@evenkeel/domain/timeZoneHistory';
import { createRowBase, getPastDate, type DiarySettings } from './diarySettings';
import type { SeededRandom } from './SeededRandom';

const MISSED_SHARE = 0.035;
const SKIPPED_SHARE = 0.01;

export function generateMedications(settings: DiarySettings): MedicationHistory[] {
  return settings.medications.flatMap(({ name, times, versions }) => {
    const [firstVersion] = versions;
    const asNeeded = times.length === 0;
    const medication = {
      ...createRowBase(settings),
      name,
      asNeeded,
      termCode: null,
      unit: 'mg',
      form: asNeeded ? 'nasal spray' : 'pill',
      startDate: getPastDate(settings, firstVersion.daysAgo),
      endDate: null,
      smsReminder: true,
    };
    const schedules = versions.map(({ daysAgo, strength }) => ({
      ...createRowBase(settings),
      medicationId: medication.id,
      effectiveAt: getStartOfDay(getPastDate(settings, daysAgo), settings.timeZone),
      strength: strength ?? firstVersion.strength,
      active: strength !== undefined,
      weekdays: ALL_WEEKDAYS,
      slots: times.map((time, index) => ({ id: String(index + 1), time, unitsPerDose: 1 })),
    }));
    return buildMedicationHistories([medication], schedules);
  });
}

export function generateScheduledDoses(
  settings: DiarySettings,
  random: SeededRandom,
  medication: MedicationHistory,
): DoseEvent[] {
  const { now, timeZone } = settings;
  const cutoff = getMissedDoseCutoff(now);
  const timeline = buildDoseTimeline(medication, recordTimeZone([], timeZone, now));
  return planDoses(timeline, { startDate: medication.startDate, endDate: getPastDate(settings, 0) })
    .filter(({ scheduledAt }) => scheduledAt <= cutoff && random.drawFraction() >= MISSED_SHARE)
    .map((dose) => ({
      ...createRowBase(settings),
      ...dose,
      id: getDoseId(dose),
      seizureId: null,
      status: random.drawFraction() < SKIPPED_SHARE ? 'skipped' : 'taken',
      actedAt: addMilliseconds(dose.scheduledAt, random.drawInteger(0, 20) * MINUTE_MS),
    }));
}

export function generateRescueDoses(
  settings: DiarySettings,
  medication: MedicationHistory,
  seizures: Seizure[],
): DoseEvent[] {
  return seizures
    .filter(({ durationSec }) => (durationSec ?? 0) >= PROLONGED_SEIZURE_SEC)
    .map(({ id, startedAt }) => ({
      ...createRowBase(settings),
      medicationId: medication.id,
      seizureId: id,
      status: 'taken',
      scheduledAt: startedAt,
      actedAt: startedAt,
      localDate: null,
      slotId: null,
      doseAmount: medication.schedules[0].strength,
    }));
}
