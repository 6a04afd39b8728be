import type { Caregiver } from '@evenkeel/domain/caregivers';
import type { Dose } from '@evenkeel/domain/doseEvents';
import type { EffectKind, LabeledEffectEntry } from '@evenkeel/domain/effects';
import type { HelpRequest } from '@evenkeel/domain/helpRequests';
import type { Memo } from '@evenkeel/domain/memos';
import type { Period } from '@evenkeel/domain/periods';
import type { LabeledSeizure } from '@evenkeel/domain/seizures';
import type { PageKey } from '../../data/paging';

export type DiaryEvent = PageKey &
  (
    | { kind: 'seizure'; seizure: LabeledSeizure }
    | { kind: EffectKind; entry: LabeledEffectEntry }
    | { kind: 'dose'; dose: Dose }
    | { kind: 'memo'; memo: Memo }
    | { kind: 'help'; request: HelpRequest; caregivers: Caregiver[] }
  );

export type DiaryEventKind = DiaryEvent['kind'];

/** A null field does not filter. */
export interface DiaryFilter {
  kind: DiaryEventKind | null;
  period: Period | null;
}
