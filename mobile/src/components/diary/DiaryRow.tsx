import { formatTime } from '@evenkeel/domain/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/useProfile';
import type { DiaryEvent } from '../../services/diary/diaryEvents';
import { TimedRow } from '../common/TimedRow';
import { describeDiaryEvent } from './describeDiaryEvent';

interface DiaryRowProps {
  event: DiaryEvent;
}

export function DiaryRow({ event }: DiaryRowProps): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = useProfile();

  function openEditor(): void {
    switch (event.kind) {
      case 'seizure':
        return navigation.navigate('Seizure', { seizureId: event.id });
      case 'dose':
        return navigation.navigate('Dose', { dose: event.dose });
      case 'memo':
        return navigation.navigate('Memo', { memoId: event.id });
      case 'help':
        return navigation.navigate('HelpStatus', { requestId: event.id });
      case 'symptom':
      case 'side_effect':
        return navigation.navigate('Effect', { kind: event.kind, entryId: event.id });
    }
  }

  return (
    <TimedRow
      {...describeDiaryEvent(event)}
      timeText={formatTime(event.time, timeZone)}
      onPress={openEditor}
    />
  );
}
