import { isDoseMarked, type DoseEvent } from '@evenkeel/domain/doseEvents';
import { REPLY_TEXTS } from '@evenkeel/domain/smsTexts';
import { addMilliseconds, getNextTimestamp, HOUR_MS, type Timestamp } from '@evenkeel/domain/time';
import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { profiles } from '../../db/schema/accounts';
import { doseEvents, plannedDoses } from '../../db/schema/medications';
import { smsMessages } from '../../db/schema/sms';
import type { SmsReply } from '../sms/inbound';
import { matchRow, runUserTransaction } from '../sync/revisions';
import { upsertLatestRows } from '../sync/upsert';

const REPLY_WINDOW_MS = 12 * HOUR_MS;

interface Reminder {
  userId: string;
  timeZone: string;
  doseIds: string[] | null;
}

interface UnmarkedDose {
  dose: typeof plannedDoses.$inferSelect;
  /** An earlier action that was undone. */
  event: DoseEvent | null;
}

/** Only each account's latest reminder counts, so a repeated reply cannot reach an older one. */
function listLatestReminders(db: Database, phone: string, now: Timestamp): Promise<Reminder[]> {
  return db
    .selectDistinctOn([profiles.userId], {
      userId: profiles.userId,
      timeZone: profiles.timeZone,
      doseIds: smsMessages.doseIds,
    })
    .from(smsMessages)
    .innerJoin(
      profiles,
      and(eq(profiles.userId, smsMessages.userId), eq(profiles.phone, smsMessages.recipient)),
    )
    .where(
      and(
        eq(smsMessages.recipient, phone),
        eq(smsMessages.kind, 'dose_reminder'),
        inArray(smsMessages.status, ['queued', 'sent', 'delivered']),
        gt(smsMessages.createdAt, addMilliseconds(now, -REPLY_WINDOW_MS)),
      ),
    )
    .orderBy(profiles.userId, desc(smsMessages.subject));
}

async function listUnmarkedDoses(
  db: Database,
  { userId, doseIds }: Reminder,
): Promise<UnmarkedDose[]> {
  const rows = await db
    .select({ dose: plannedDoses, event: doseEvents })
    .from(plannedDoses)
    .leftJoin(doseEvents, matchRow(doseEvents, plannedDoses.userId, plannedDoses.id))
    .where(and(eq(plannedDoses.userId, userId), inArray(plannedDoses.id, doseIds ?? [])));
  return rows.filter(({ event }) => !event || event.deleted || !isDoseMarked(event));
}

export async function markDosesByReply(
  context: ServerContext,
  phone: string,
  status: 'taken' | 'skipped',
): Promise<SmsReply> {
  const openReminders: Reminder[] = [];
  for (const reminder of await listLatestReminders(context.db, phone, context.clock.getNow())) {
    if ((await listUnmarkedDoses(context.db, reminder)).length > 0) openReminders.push(reminder);
  }
  const [reminder] = openReminders;
  if (!reminder) return { kind: 'reply', owner: null, body: REPLY_TEXTS.noOpenDose };
  if (openReminders.length > 1) {
    return { kind: 'reply', owner: null, body: REPLY_TEXTS.ambiguousDose };
  }

  await runUserTransaction(context, reminder.userId, async (transaction) => {
    const { tx, now } = transaction;
    const events = (await listUnmarkedDoses(tx, reminder)).map(({ dose, event }): DoseEvent => ({
      ...dose,
      status,
      actedAt: now,
      seizureId: null,
      deleted: false,
      updatedAt: event ? getNextTimestamp(event.updatedAt, now) : now,
    }));
    await upsertLatestRows(transaction, 'doseEvents', events);
  });
  return { kind: 'reply', owner: reminder, body: REPLY_TEXTS[status] };
}
