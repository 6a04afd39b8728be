import { formatDuration, formatMinutesSeconds } from '@evenkeel/domain/format';
import { MAX_MEMO_DURATION_SEC } from '@evenkeel/domain/memos';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { StatusMessage, type StatusContent } from '../../components/common/StatusMessage';
import { useServices } from '../../contexts/ServicesContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { createMemoRecorder, type RecorderState } from '../../services/memos/memoRecorder';

const LIMIT_TEXT = 'You have up to 5 minutes.';
const SAVING: StatusContent = { icon: 'checkmark', title: 'Saving', message: 'One moment.' };
const STATUSES: Record<RecorderState['phase'], StatusContent> = {
  starting: { icon: 'mic-outline', title: 'Getting ready', message: LIMIT_TEXT },
  recording: { icon: 'mic', iconColor: 'negative', title: 'Recording', message: LIMIT_TEXT },
  paused: { icon: 'pause', title: 'Paused', message: 'What you said so far is kept.' },
  denied: {
    icon: 'mic-off-outline',
    title: 'The microphone is off',
    message:
      "Evenkeel needs the microphone to record a memo, and uses it for nothing else. You can allow it in your phone's settings.",
  },
  unavailable: {
    icon: 'mic-off-outline',
    title: "Recording couldn't start",
    message: 'A call or another app may be using the microphone.',
  },
  unsaved: {
    icon: 'alert-circle-outline',
    iconColor: 'negative',
    title: "This couldn't be saved",
    message: 'Your recording is still here. Free some space, then tap Done again.',
  },
  saving: SAVING,
  saved: SAVING,
};

export function RecordMemoScreen({ navigation, route }: ScreenProps<'RecordMemo'>): ReactElement {
  const services = useServices();
  const { timeZone } = useProfile();
  const [memoId] = useState(() => route.params?.memoId ?? services.platform.generateId());
  const [recorder] = useState(() => createMemoRecorder(services, memoId, timeZone));
  const { phase, durationSec } = useStore(recorder.store);
  useKeepAwake();

  useEffect(() => {
    void recorder.startRecording();
    return recorder.close;
  }, [recorder]);

  useEffect(() => {
    if (phase === 'saved') navigation.replace('Memo', { memoId });
  }, [navigation, phase, memoId]);

  if (phase === 'denied' || phase === 'unavailable') {
    return (
      <Screen
        footer={
          <>
            <Button variant="secondary" label="Try again" onPress={recorder.startRecording} />
            {phase === 'denied' && (
              <Button
                label="Open settings"
                onPress={() => services.platform.links.openSystemSettings()}
              />
            )}
          </>
        }
      >
        <StatusMessage {...STATUSES[phase]} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {phase === 'recording' && (
            <Button variant="secondary" icon="pause" label="Pause" onPress={recorder.togglePause} />
          )}
          {phase === 'paused' && (
            <Button variant="secondary" icon="mic" label="Resume" onPress={recorder.togglePause} />
          )}
          <Button
            label="Done"
            isBusy={phase === 'starting' || phase === 'saving'}
            onPress={recorder.finishRecording}
          />
        </>
      }
    >
      <StatusMessage {...STATUSES[phase]} />
      <Card>
        <AppText variant="display" role="timer" aria-label={formatDuration(durationSec)} isCentered>
          {formatMinutesSeconds(durationSec)}
        </AppText>
        <ProgressBar label="Recording time used" progress={durationSec / MAX_MEMO_DURATION_SEC} />
      </Card>
    </Screen>
  );
}
