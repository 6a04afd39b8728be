import { formatDoseTitle, type Dose, type DoseStatus } from '@evenkeel/domain/doseEvents';
import { formatTime, joinDetails } from '@evenkeel/domain/format';
import type { Timestamp } from '@evenkeel/domain/time';
import type { ColorName } from '../../constants/colors';
import type { IconName } from '../common/Icon';
import type { RowContent } from '../common/ListRow';

export const DOSE_STATUSES: Record<
  DoseStatus,
  { label: string; icon: IconName; iconColor: ColorName }
> = {
  taken: { label: 'Taken', icon: 'checkmark', iconColor: 'positive' },
  skipped: { label: 'Skipped', icon: 'remove', iconColor: 'textMuted' },
  missed: { label: 'Missed', icon: 'close', iconColor: 'negative' },
  due: { label: 'Due now', icon: 'time-outline', iconColor: 'brandText' },
};

/** For a list that shows the time itself. */
export function describeDose(dose: Dose): RowContent {
  const { label, icon, iconColor } = DOSE_STATUSES[dose.status];
  const title = formatDoseTitle(dose);
  if (dose.slotId === null) {
    return {
      icon: 'medkit-outline',
      iconColor,
      title,
      detail: dose.seizureId ? 'Rescue dose' : 'Taken as needed',
    };
  }
  return { icon, iconColor, title, detail: label };
}

export function describeDoseWithTime(dose: Dose, now: Timestamp, timeZone: string): RowContent {
  const content = describeDose(dose);
  const timeText = formatTime(dose.scheduledAt, timeZone);
  if (dose.status === 'due' && dose.scheduledAt > now) {
    return { ...content, icon: 'ellipse-outline', iconColor: 'textMuted', detail: timeText };
  }
  const statusText =
    dose.status === 'taken' && dose.slotId && dose.actedAt
      ? `Taken at ${formatTime(dose.actedAt, timeZone)}`
      : content.detail;
  return { ...content, detail: joinDetails([timeText, statusText]) };
}
