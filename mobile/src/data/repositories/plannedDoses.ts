import {
  buildDoseTimeline,
  findFirstChangedDate,
  getPlanEndDate,
  planDoses,
  type DoseTimeline,
} from '@evenkeel/domain/dosePlanning';
import type { Profile } from '@evenkeel/domain/profile';
import { addDays, getEarlier, type DateRange, type Timestamp } from '@evenkeel/domain/time';
import { and, eq, gte } from 'drizzle-orm';
import { buildBulkInsert } from '../bulkInsert';
import type { LocalDatabase, QueryExecutor } from '../database';
import { dosePlans, plannedDoses } from '../schema/medications';
import { listMedications } from './medications';

// Each chunk ends in a database call, so that years of doses never block the JS thread at once.
const CHUNK_DAY_COUNT = 120;

type PlanningProfile = Pick<Profile, 'timeZone' | 'timeZoneHistory'>;

interface PlanChanges {
  removedMedicationIds: string[];
  rebuilds: { timeline: DoseTimeline; range: DateRange }[];
}

async function findPlanChanges(
  db: QueryExecutor,
  profile: PlanningProfile,
  now: Timestamp,
): Promise<PlanChanges> {
  const medications = await listMedications(db);
  const plans = await db.select().from(dosePlans);
  const endDate = getPlanEndDate(now, profile.timeZone);

  const rebuilds = medications.flatMap((medication) => {
    const timeline = buildDoseTimeline(medication, profile.timeZoneHistory);
    const plan = plans.find(({ medicationId }) => medicationId === medication.id);
    if (!plan) return [{ timeline, range: { startDate: timeline.startDate, endDate } }];
    const changedDate = findFirstChangedDate(JSON.parse(plan.timelineJson), timeline);
    if (!changedDate && plan.endDate >= endDate) return [];
    const firstUnplannedDate = addDays(plan.endDate, 1);
    return [
      {
        timeline,
        range: {
          startDate: getEarlier(changedDate ?? firstUnplannedDate, firstUnplannedDate),
          endDate,
        },
      },
    ];
  });
  const removedMedicationIds = plans
    .map((plan) => plan.medicationId)
    .filter((id) => !medications.some((medication) => medication.id === id));
  return { removedMedicationIds, rebuilds };
}

async function rebuildPlan(
  db: QueryExecutor,
  timeline: DoseTimeline,
  range: DateRange,
): Promise<void> {
  const { medicationId } = timeline;
  await db
    .delete(plannedDoses)
    .where(
      and(
        eq(plannedDoses.medicationId, medicationId),
        gte(plannedDoses.localDate, range.startDate),
      ),
    );
  for (
    let { startDate } = range;
    startDate <= range.endDate;
    startDate = addDays(startDate, CHUNK_DAY_COUNT)
  ) {
    const endDate = getEarlier(addDays(startDate, CHUNK_DAY_COUNT - 1), range.endDate);
    await db.run(buildBulkInsert(plannedDoses, planDoses(timeline, { startDate, endDate })));
  }
  const plan = { timelineJson: JSON.stringify(timeline), endDate: range.endDate };
  await db
    .insert(dosePlans)
    .values({ medicationId, ...plan })
    .onConflictDoUpdate({ target: dosePlans.medicationId, set: plan });
}

/** Brings the cache in line with the schedules and today's date. It writes only if it is stale. */
export async function refreshPlannedDoses(
  database: LocalDatabase,
  profile: PlanningProfile,
  now: Timestamp,
): Promise<void> {
  const changes = await database.read((db) => findPlanChanges(db, profile, now));
  if (changes.removedMedicationIds.length === 0 && changes.rebuilds.length === 0) return;

  await database.write(async ({ db }) => {
    const { removedMedicationIds, rebuilds } = await findPlanChanges(db, profile, now);
    for (const medicationId of removedMedicationIds) {
      await db.delete(plannedDoses).where(eq(plannedDoses.medicationId, medicationId));
      await db.delete(dosePlans).where(eq(dosePlans.medicationId, medicationId));
    }
    for (const { timeline, range } of rebuilds) await rebuildPlan(db, timeline, range);
  });
}
