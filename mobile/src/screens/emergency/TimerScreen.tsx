import { formatDuration, formatMinutesSeconds } from '@evenkeel/domain/format';
import { PROLONGED_SEIZURE_SEC } from '@evenkeel/domain/seizures';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { FirstAidGuide } from '../../components/emergency/FirstAidGuide';
import { HelpButton } from '../../components/emergency/HelpButton';
import { ProlongedSeizurePrompt } from '../../components/emergency/ProlongedSeizurePrompt';
import { useServices } from '../../contexts/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useHasDiaryAccess } from '../../hooks/useHasDiaryAccess';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSeizureTimer } from '../../hooks/useSeizureTimer';
import type { ScreenProps } from '../../navigation/routes';
import { getTimerElapsedSec } from '../../services/diary/seizureTimer';

export function TimerScreen({ navigation }: ScreenProps<'Timer'>): ReactElement {
  const { dialogs, toastStore } = useServices();
  const { runningTimer, stopTimer, removeTimer } = useSeizureTimer();
  const elapsedSec = useClock((now) => (runningTimer ? getTimerElapsedSec(runningTimer, now) : 0));
  const hasDiaryAccess = useHasDiaryAccess();
  useKeepAwake();

  if (!runningTimer) {
    return (
      <Screen>
        <StatusMessage
          icon="stopwatch-outline"
          title="Timer stopped"
          message="A timed seizure waits on Home until you log it."
        />
      </Screen>
    );
  }
  const { startedAt } = runningTimer;
  const isProlonged = elapsedSec >= PROLONGED_SEIZURE_SEC;

  function stopAndLog(): void {
    stopTimer();
    if (hasDiaryAccess) return navigation.replace('Seizure', { timerStartedAt: startedAt });
    toastStore.showToast(`Timed ${formatDuration(elapsedSec)}. You can log it later from Home.`);
    navigation.goBack();
  }

  async function discardTimer(): Promise<void> {
    const choice = await dialogs.chooseAction({
      title: 'Discard this timer?',
      message: 'Nothing will be logged.',
      actions: [{ label: 'Discard', isDestructive: true }],
      cancelLabel: 'Keep timing',
    });
    if (!choice) return;
    navigation.goBack();
    removeTimer(startedAt);
  }

  return (
    <Screen footer={<HelpButton />}>
      <Card>
        <AppText
          variant="display"
          role="timer"
          aria-label={formatDuration(elapsedSec)}
          isCentered
          style={styles.clock}
        >
          {formatMinutesSeconds(elapsedSec)}
        </AppText>
        {isProlonged && <ProlongedSeizurePrompt />}
        <Button
          variant={isProlonged ? 'secondary' : 'primary'}
          icon="stop"
          label="Stop and log"
          onPress={stopAndLog}
        />
      </Card>
      <FirstAidGuide />
      <Button variant="plain" label="Discard timer" onPress={discardTimer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  clock: { fontSize: 64, lineHeight: 76, fontVariant: ['tabular-nums'] },
});
