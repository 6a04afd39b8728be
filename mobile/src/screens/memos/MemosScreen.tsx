import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { SyncNotice } from '../../components/common/SyncNotice';
import { DiaryList } from '../../components/diary/DiaryList';
import type { ScreenProps } from '../../navigation/routes';

export function MemosScreen({ navigation }: ScreenProps<'Memos'>): ReactElement {
  return (
    <Screen
      isScrollable={false}
      footer={
        <Button icon="mic" label="Record" onPress={() => navigation.navigate('RecordMemo')} />
      }
    >
      <DiaryList
        filter={{ kind: 'memo', period: null }}
        header={<SyncNotice />}
        emptyState={
          <StatusMessage
            icon="mic-outline"
            title="No memos yet"
            message="Say how you feel, or what to ask your doctor, when typing is too much."
          />
        }
      />
    </Screen>
  );
}
