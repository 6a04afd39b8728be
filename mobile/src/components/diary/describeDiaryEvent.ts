import { EFFECT_KIND_LABELS } from '@evenkeel/domain/effects';
import { formatDuration, joinDetails } from '@evenkeel/domain/format';
import { formatSeizureTitle } from '@evenkeel/domain/seizures';
import { getSeverityLabel } from '@evenkeel/domain/severity';
import type { DiaryEvent } from '../../services/diary/diaryEvents';
import type { RowContent } from '../common/ListRow';
import { describeDose } from '../doses/describeDose';
import { summarizeHelpRequest } from '../emergency/describeHelp';
import { describeMemo } from '../memos/describeMemo';

export function describeDiaryEvent(event: DiaryEvent): RowContent {
  switch (event.kind) {
    case 'seizure': {
      const { durationSec, severity, fromSleep, triggers } = event.seizure;
      return {
        icon: 'flash-outline',
        iconColor: 'seizure',
        title: formatSeizureTitle(event.seizure),
        detail: joinDetails([
          durationSec !== null && formatDuration(durationSec),
          getSeverityLabel(severity),
          fromSleep && 'From sleep',
          triggers.join(', '),
        ]),
      };
    }
    case 'dose':
      return describeDose(event.dose);
    case 'memo':
      return describeMemo(event.memo);
    case 'help':
      return {
        icon: 'hand-left-outline',
        iconColor: 'negative',
        title: 'Help request',
        detail: summarizeHelpRequest(event.request, event.caregivers),
      };
    case 'symptom':
    case 'side_effect': {
      const { label, kind, severity, medicationName, seizureId } = event.entry;
      return {
        icon: kind === 'symptom' ? 'pulse-outline' : 'warning-outline',
        iconColor: kind === 'symptom' ? 'sleep' : 'brandText',
        title: label,
        detail: joinDetails([
          EFFECT_KIND_LABELS[kind],
          getSeverityLabel(severity),
          medicationName,
          seizureId && 'With seizure',
        ]),
      };
    }
  }
}
