import { getMissedDoseCutoff, type Dose, type DoseStatus } from '@evenkeel/domain/doseEvents';
import { getDoseId } from '@evenkeel/domain/dosePlanning';
import {
  addMilliseconds,
  compareTimestamps,
  type TimeRange,
  type Timestamp,
} from '@evenkeel/domain/time';
import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor, WriteTransaction } from '../database';
import { createPageQuery, matchPage, matchTimeRange, type PageQuery } from '../paging';
import { doseEvents, medications, plannedDoses } from '../schema/medications';
import { isNotDeleted, saveRow } from '../syncedRows';

export const IS_MARKED_EVENT = sql.raw(
  `doseEvents.status in ('taken', 'skipped') and not doseEvents.deleted`,
);

/** Matches on the dose's key, because deriving every planned dose's id would cost a SHA-1 each. */
export const IS_UNMARKED_PLANNED_DOSE = sql`not exists (select 1 from doseEvents
  where doseEvents.medicationId = plannedDoses.medicationId
    and doseEvents.localDate = plannedDoses.localDate
    and doseEvents.slotId = plannedDoses.slotId and ${IS_MARKED_EVENT})`;

/** Newest action first. */
function selectMarkedDoses(
  db: QueryExecutor,
  condition: SQL | undefined,
  limit = -1,
): Promise<Dose[]> {
  const { updatedAt, deleted, isPending, rejectionReason, ...doseColumns } =
    getTableColumns(doseEvents);
  return db
    .select({ ...doseColumns, medicationName: medications.name, unit: medications.unit })
    .from(doseEvents)
    .innerJoin(
      medications,
      and(eq(medications.id, doseEvents.medicationId), isNotDeleted(medications)),
    )
    .where(and(IS_MARKED_EVENT, condition))
    .orderBy(desc(doseEvents.actedAt), desc(doseEvents.id))
    .limit(limit);
}

/** Paged by the time of the action. */
export function listMarkedDoses(db: QueryExecutor, query: PageQuery): Promise<Dose[]> {
  return selectMarkedDoses(db, matchPage(doseEvents.actedAt, doseEvents.id, query), query.limit);
}

export function listAsNeededDoses(db: QueryExecutor, range: TimeRange): Promise<Dose[]> {
  return selectMarkedDoses(
    db,
    and(matchTimeRange(doseEvents.actedAt, range), isNull(doseEvents.slotId)),
  );
}

export function listSkippedDoses(db: QueryExecutor, range: TimeRange): Promise<Dose[]> {
  return selectMarkedDoses(
    db,
    and(matchTimeRange(doseEvents.scheduledAt, range), eq(doseEvents.status, 'skipped')),
  );
}

/** Paged by the scheduled time. The `id` of such a dose only identifies it in a list. */
export function listUnmarkedDoses(
  db: QueryExecutor,
  query: PageQuery,
  now: Timestamp,
): Promise<Dose[]> {
  const { medicationId, localDate, slotId, scheduledAt, doseAmount } = plannedDoses;
  const id = sql<string>`(${medicationId} || ${localDate} || ${slotId})`;
  const status = sql<DoseStatus>`iif(${scheduledAt} <= ${getMissedDoseCutoff(now)}, 'missed', 'due')`;
  return db
    .select({
      id,
      medicationId,
      localDate,
      slotId,
      scheduledAt,
      doseAmount,
      status,
      actedAt: sql<null>`null`,
      seizureId: sql<null>`null`,
      medicationName: medications.name,
      unit: medications.unit,
    })
    .from(plannedDoses)
    .innerJoin(medications, and(eq(medications.id, medicationId), isNotDeleted(medications)))
    .where(and(matchPage(scheduledAt, id, query), IS_UNMARKED_PLANNED_DOSE))
    .orderBy(desc(scheduledAt), desc(id))
    .limit(query.limit);
}

export function listMissedDoses(
  db: QueryExecutor,
  query: PageQuery,
  now: Timestamp,
): Promise<Dose[]> {
  const firstDueKey = { time: addMilliseconds(getMissedDoseCutoff(now), 1), id: '' };
  return listUnmarkedDoses(
    db,
    { ...query, before: query.before.time < firstDueKey.time ? query.before : firstDueKey },
    now,
  );
}

/** Every dose that is scheduled in `range`, in order of time and then of name. */
export async function listDoses(
  db: QueryExecutor,
  range: TimeRange,
  now: Timestamp,
): Promise<Dose[]> {
  const markedDoses = await selectMarkedDoses(db, matchTimeRange(doseEvents.scheduledAt, range));
  const unmarkedDoses = await listUnmarkedDoses(db, createPageQuery(range), now);
  return [...markedDoses, ...unmarkedDoses].sort(
    (first, second) =>
      compareTimestamps(first.scheduledAt, second.scheduledAt) ||
      first.medicationName.localeCompare(second.medicationName),
  );
}

/** For a scheduled dose. `due` undoes an earlier mark. */
export function markDose(
  transaction: WriteTransaction,
  dose: Dose,
  status: Exclude<DoseStatus, 'missed'>,
  actedAt: Timestamp = transaction.now,
): Promise<void> {
  const { medicationId, localDate, slotId } = dose;
  const id = localDate && slotId ? getDoseId({ medicationId, localDate, slotId }) : dose.id;
  return saveRow(transaction, 'doseEvents', {
    ...dose,
    id,
    status,
    actedAt: status === 'due' ? null : actedAt,
  });
}

export function saveAsNeededDose(
  transaction: WriteTransaction,
  dose: Pick<Dose, 'id' | 'medicationId' | 'doseAmount' | 'seizureId'>,
  takenAt: Timestamp,
): Promise<void> {
  return saveRow(transaction, 'doseEvents', {
    ...dose,
    status: 'taken',
    scheduledAt: takenAt,
    actedAt: takenAt,
    localDate: null,
    slotId: null,
  });
}
