import type { Caregiver } from '@evenkeel/domain/caregivers';
import type { RowContent } from '../common/ListRow';

export const CAREGIVER_STATUSES: Record<Caregiver['status'], Required<RowContent>> = {
  pending: {
    icon: 'time-outline',
    iconColor: 'brandText',
    title: 'Waiting for their YES',
    detail: 'They get no help requests until they reply YES to our text.',
  },
  confirmed: {
    icon: 'checkmark',
    iconColor: 'positive',
    title: 'Confirmed',
    detail: 'They agreed to get texts about you.',
  },
  opted_out: {
    icon: 'close',
    iconColor: 'negative',
    title: 'Opted out',
    detail: 'They get no texts, not even help requests, until they text START to Evenkeel.',
  },
};
