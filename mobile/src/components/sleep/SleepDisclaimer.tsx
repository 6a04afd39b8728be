import { RING_DISCLAIMER, WELLNESS_DISCLAIMER } from '@evenkeel/domain/disclaimer';
import type { ReactElement } from 'react';
import { Caption } from '../common/Caption';

export function SleepDisclaimer(): ReactElement {
  return (
    <Caption>
      {RING_DISCLAIMER} {WELLNESS_DISCLAIMER}
    </Caption>
  );
}
