import { formatDoseTitle, type Dose, type DoseStatus } from '@evenkeel/domain/doseEvents';
import { joinDetails } from '@evenkeel/domain/format';
import { getElapsedMs, MINUTE_MS, toLocalDate } from '@evenkeel/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useClock, useCurrentMinute } from '../../hooks/useClock';
import { useDoseMutations } from '../../hooks/useDoses';
import { useProfile } from '../../hooks/useProfile';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { describeDoseWithTime } from './describeDose';

// Undo appears where Take was, so it waits until a shaking finger has left.
const UNDO_DELAY_MS = 1000;
const UNDO_DURATION_MS = 5 * MINUTE_MS;

interface ChecklistRowProps {
  dose: Dose;
}

export function ChecklistRow({ dose }: ChecklistRowProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const { timeZone } = useProfile();
  const now = useCurrentMinute();
  const { markDose } = useDoseMutations();
  const markAction = useAction(async (status: Exclude<DoseStatus, 'missed'>) => {
    await markDose(dose, status);
    haptics.playEffect('success');
  }, "That dose couldn't be marked. Please try again.");
  const getMsSinceMark = (time: string): number =>
    dose.slotId && dose.actedAt ? Math.abs(getElapsedMs(dose.actedAt, time)) : Infinity;
  const isPressSuppressed = useClock((time) => getMsSinceMark(time) < UNDO_DELAY_MS);
  const canUndo = useClock((time) => getMsSinceMark(time) < UNDO_DURATION_MS) && !isPressSuppressed;

  const title = formatDoseTitle(dose);
  function renderActions(): ReactNode {
    if (canUndo) {
      return (
        <Button
          variant="plain"
          isCompact
          label="Undo"
          accessibilityLabel={`Undo ${title}`}
          onPress={() => markAction.run('due')}
        />
      );
    }
    if (dose.status !== 'due' || dose.scheduledAt > now) return null;
    return (
      <>
        <Button
          variant="plain"
          isCompact
          label="Skip"
          accessibilityLabel={`Skip ${title}`}
          onPress={() => markAction.run('skipped')}
        />
        <Button
          isCompact
          label="Take"
          accessibilityLabel={`Take ${title}`}
          onPress={() => markAction.run('taken')}
        />
      </>
    );
  }

  const content = describeDoseWithTime(dose, now, timeZone);
  const isFromLastNight = toLocalDate(dose.scheduledAt, timeZone) < toLocalDate(now, timeZone);
  return (
    <ListRow
      {...content}
      detail={joinDetails([isFromLastNight && 'Last night', content.detail])}
      actions={renderActions()}
      onPress={isPressSuppressed ? undefined : () => navigation.navigate('Dose', { dose })}
    />
  );
}
