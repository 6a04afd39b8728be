import { groupBy } from '@evenkeel/domain/collections';
import { formatDoseTitle, type Dose } from '@evenkeel/domain/doseEvents';
import { formatCount, formatList, formatTime } from '@evenkeel/domain/format';
import { deriveId } from '@evenkeel/domain/ids';
import type { Memo } from '@evenkeel/domain/memos';
import type { Profile } from '@evenkeel/domain/profile';
import {
  addMilliseconds,
  compareTimestamps,
  MINUTE_MS,
  type Timestamp,
} from '@evenkeel/domain/time';
import type { NotificationPayload } from '../../platform/pushGateway';

// iOS silently keeps only 64.
const MAX_NOTIFICATION_COUNT = 60;
const NUDGE_DELAY_MS = 30 * MINUTE_MS;
/** How many of the nearest dose times get a second notification. */
const NUDGE_COUNT = 6;

export interface PlannedNotification extends NotificationPayload {
  at: Timestamp;
}

/** The id covers the content, so that a changed notification counts as a new one. */
function buildNotification(notification: Omit<PlannedNotification, 'id'>): PlannedNotification {
  const { at, target, title, body } = notification;
  return { ...notification, id: deriveId(at, JSON.stringify(target), title, body) };
}

function planDoseNotifications(
  doses: Dose[],
  { showMedicationNames, timeZone }: Profile,
): PlannedNotification[] {
  const doseTimes = [...groupBy(doses, (dose) => dose.scheduledAt)].sort(([first], [second]) =>
    compareTimestamps(first, second),
  );
  return doseTimes.flatMap(([scheduledAt, group], index) => {
    const timeText = formatTime(scheduledAt, timeZone);
    const body = showMedicationNames
      ? formatList(group.map(formatDoseTitle).sort())
      : `${formatCount(group.length, 'medication')} to take`;
    const reminder = {
      at: scheduledAt,
      title: `Time for your ${timeText} dose`,
      body,
      target: { type: 'dose', scheduledAt },
    } as const;
    const nudge = {
      ...reminder,
      at: addMilliseconds(scheduledAt, NUDGE_DELAY_MS),
      title: `Your ${timeText} dose isn't marked yet`,
    };
    return (index < NUDGE_COUNT ? [reminder, nudge] : [reminder]).map(buildNotification);
  });
}

function planMemoNotifications({ id: memoId, remindAt }: Memo): PlannedNotification[] {
  if (!remindAt) return [];
  return [
    buildNotification({
      at: remindAt,
      title: 'Voice memo reminder',
      body: 'Open Evenkeel to hear it.',
      target: { type: 'memo', memoId },
    }),
  ];
}

/** The earliest notifications that fit the system's limit. `doses` must be unmarked. */
export function planNotifications(
  doses: Dose[],
  memos: Memo[],
  profile: Profile,
): PlannedNotification[] {
  return [...planDoseNotifications(doses, profile), ...memos.flatMap(planMemoNotifications)]
    .sort((first, second) => compareTimestamps(first.at, second.at))
    .slice(0, MAX_NOTIFICATION_COUNT);
}
