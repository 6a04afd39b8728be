import type { DoseCounts } from '@evenkeel/domain/adherence';
import type { Dose } from '@evenkeel/domain/doseEvents';
import type { LabeledEffectEntry } from '@evenkeel/domain/effects';
import type { Memo } from '@evenkeel/domain/memos';
import type { PeriodSummary } from '@evenkeel/domain/periodSummary';
import type { Profile } from '@evenkeel/domain/profile';
import {
  getMedicationState,
  getScheduleAt,
  type MedicationHistory,
  type Regimen,
} from '@evenkeel/domain/schedules';
import type { LabeledSeizure } from '@evenkeel/domain/seizures';
import type { SleepSummary } from '@evenkeel/domain/sleepSessions';
import {
  addMilliseconds,
  getEarlier,
  toTimeRange,
  type DateRange,
  type Timestamp,
} from '@evenkeel/domain/time';
import type { QueryExecutor } from '../../data/database';
import { createPageQuery } from '../../data/paging';
import { countDoses } from '../../data/repositories/doseCounts';
import {
  listAsNeededDoses,
  listMissedDoses,
  listSkippedDoses,
} from '../../data/repositories/doses';
import { listEffectEntries } from '../../data/repositories/effectEntries';
import { listMedications } from '../../data/repositories/medications';
import { listReportMemos } from '../../data/repositories/memos';
import { listSeizures } from '../../data/repositories/seizures';
import { listSleepSummaries } from '../../data/repositories/sleepSessions';
import { findFirstSeizureTime } from '../../data/repositories/statistics';
import { loadPeriodSummary } from '../trends/periodSummary';

/** A medication as it stood at the end of the period. */
export interface ReportMedication {
  medication: MedicationHistory;
  regimen: Regimen;
  isStopped: boolean;
  counts: DoseCounts | undefined;
}

export interface ReportData extends Pick<Profile, 'displayName' | 'timeZone'> {
  createdAt: Timestamp;
  /** When the account was created, or its first seizure if that is earlier. */
  diaryStartedAt: Timestamp;
  summary: PeriodSummary;
  medications: ReportMedication[];
  seizures: LabeledSeizure[];
  effectEntries: LabeledEffectEntry[];
  asNeededDoses: Dose[];
  untakenDoses: Dose[];
  memos: Memo[];
  sleepSessions: SleepSummary[];
}

export async function loadReportData(
  db: QueryExecutor,
  range: DateRange,
  { displayName, timeZone, createdAt }: Profile,
  now: Timestamp,
): Promise<ReportData> {
  const timeRange = toTimeRange(range, timeZone);
  const query = createPageQuery(timeRange);
  const lastTime = getEarlier(now, addMilliseconds(timeRange.end, -1));
  const countsByMedication = await countDoses(db, { range, now, groupColumn: 'medicationId' });
  const asNeededDoses = await listAsNeededDoses(db, timeRange);

  const medications = (await listMedications(db)).flatMap((medication): ReportMedication[] => {
    const counts = countsByMedication.get(medication.id);
    const isStopped = getMedicationState(medication, lastTime, timeZone) === 'stopped';
    const wasCurrent = !isStopped && medication.startDate <= range.endDate;
    const hasDoses =
      counts || asNeededDoses.some(({ medicationId }) => medicationId === medication.id);
    return wasCurrent || hasDoses
      ? [{ medication, regimen: getScheduleAt(medication, lastTime), isStopped, counts }]
      : [];
  });

  return {
    displayName,
    timeZone,
    createdAt: now,
    diaryStartedAt: getEarlier(createdAt, (await findFirstSeizureTime(db)) ?? createdAt),
    medications,
    asNeededDoses,
    summary: await loadPeriodSummary(db, range, now, timeZone),
    seizures: await listSeizures(db, query),
    effectEntries: await listEffectEntries(db, {}, query),
    untakenDoses: [
      ...(await listMissedDoses(db, query, now)),
      ...(await listSkippedDoses(db, timeRange)),
    ],
    memos: await listReportMemos(db),
    sleepSessions: await listSleepSummaries(db, query),
  };
}
