import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { AppText } from '../common/AppText';
import { Call911Button } from './Call911Button';

const PROMPT = 'This seizure has lasted 5 minutes. Call 911 now.';

export function ProlongedSeizurePrompt(): ReactElement {
  useAnnouncement(PROMPT);
  return (
    <>
      <AppText variant="heading" color="negative" role="alert" isCentered>
        {PROMPT}
      </AppText>
      <Call911Button variant="emergency" />
    </>
  );
}
