import { groupBy } from '@evenkeel/domain/collections';
import {
  buildDoseTimeline,
  getDoseId,
  getPlanEndDate,
  planDoses,
} from '@evenkeel/domain/dosePlanning';
import { isReminderTexted } from '@evenkeel/domain/reminderChannels';
import { buildMedicationHistories, type MedicationHistory } from '@evenkeel/domain/schedules';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  toLocalDate,
  type Timestamp,
} from '@evenkeel/domain/time';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import { profiles } from '../../db/schema/accounts';
import {
  dosePlans,
  medications,
  medicationSchedules,
  plannedDoses,
} from '../../db/schema/medications';
import { selectFromJson } from '../../db/selectFromJson';
import type { ProfileRow } from '../profile/queries';
import type { UserTransaction } from '../sync/revisions';

// Small enough that planning one batch does not hold up the event loop.
const USER_BATCH_SIZE = 100;

type PlannedDoseRow = typeof plannedDoses.$inferInsert;

function planUserDoses(
  profile: ProfileRow,
  histories: MedicationHistory[],
  now: Timestamp,
): PlannedDoseRow[] {
  const { userId, timeZone, timeZoneHistory } = profile;
  // Yesterday's doses can still be alerted or marked by a reply.
  const range = {
    startDate: addDays(toLocalDate(now, timeZone), -1),
    endDate: getPlanEndDate(now, timeZone),
  };
  return histories.flatMap((medication) => {
    const isTexted = isReminderTexted(profile, medication);
    return planDoses(buildDoseTimeline(medication, timeZoneHistory), range).map((dose) => ({
      ...dose,
      userId,
      id: getDoseId(dose),
      isTexted,
    }));
  });
}

/** The caller must hold the lock on each user's `dosePlans` row. */
async function rebuildPlannedDoses(tx: Database, userIds: string[], now: Timestamp): Promise<void> {
  const profileRows = await tx.select().from(profiles).where(inArray(profiles.userId, userIds));
  const medicationRows = await tx
    .select()
    .from(medications)
    .where(and(inArray(medications.userId, userIds), eq(medications.deleted, false)));
  const scheduleRows = await tx
    .select()
    .from(medicationSchedules)
    .where(
      and(inArray(medicationSchedules.userId, userIds), eq(medicationSchedules.deleted, false)),
    );
  const medicationsByUser = groupBy(medicationRows, (row) => row.userId);
  const schedulesByUser = groupBy(scheduleRows, (row) => row.userId);
  const rows = profileRows.flatMap((profile) => {
    const histories = buildMedicationHistories(
      medicationsByUser.get(profile.userId) ?? [],
      schedulesByUser.get(profile.userId) ?? [],
    );
    return planUserDoses(profile, histories, now);
  });

  await tx.delete(plannedDoses).where(inArray(plannedDoses.userId, userIds));
  await tx.insert(plannedDoses).select(selectFromJson(plannedDoses, rows));
}

/** Call it in the transaction that changes the user's medications, schedules or profile. */
export async function replanUserDoses({ tx, userId, now }: UserTransaction): Promise<void> {
  await tx
    .insert(dosePlans)
    .values({ userId, plannedAt: now })
    .onConflictDoUpdate({ target: dosePlans.userId, set: { plannedAt: now } });
  await rebuildPlannedDoses(tx, [userId], now);
}

/** Rebuilds every plan that is a day old, so that it reaches 7 days ahead again. */
export async function extendDosePlans({ db }: ServerContext, now: Timestamp): Promise<void> {
  let userCount: number;
  do {
    userCount = await runTransaction(db, async (tx) => {
      const plans = await tx
        .select()
        .from(dosePlans)
        .where(lte(dosePlans.plannedAt, addMilliseconds(now, -DAY_MS)))
        .orderBy(dosePlans.plannedAt)
        .limit(USER_BATCH_SIZE)
        .for('update', { skipLocked: true });
      const userIds = plans.map((plan) => plan.userId);
      await tx.update(dosePlans).set({ plannedAt: now }).where(inArray(dosePlans.userId, userIds));
      await rebuildPlannedDoses(tx, userIds, now);
      return userIds.length;
    });
  } while (userCount === USER_BATCH_SIZE);
}
