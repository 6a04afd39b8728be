import type { ReactElement } from 'react';
import { useSeizureTimer } from '../../hooks/useSeizureTimer';
import { Button } from '../common/Button';

interface TimerButtonProps {
  isCompact?: boolean;
}

export function TimerButton({ isCompact }: TimerButtonProps): ReactElement {
  const { openTimer } = useSeizureTimer();
  return (
    <Button
      variant="secondary"
      isCompact={isCompact}
      icon="stopwatch-outline"
      label="Timer"
      accessibilityLabel="Seizure timer"
      onPress={openTimer}
    />
  );
}
