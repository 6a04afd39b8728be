import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { SyncNotice } from '../../components/common/SyncNotice';
import { DiaryFilters } from '../../components/diary/DiaryFilters';
import { DiaryList } from '../../components/diary/DiaryList';
import { useDeviceState } from '../../hooks/useDeviceState';

export function DiaryScreen(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useDeviceState('diaryFilter');
  const emptyState =
    filter.kind || filter.period ? (
      <StatusMessage
        icon="funnel-outline"
        title="No matching entries"
        message="Nothing in your diary fits this filter."
      >
        <Button
          variant="secondary"
          label="Show everything"
          onPress={() => setFilter({ kind: null, period: null })}
        />
      </StatusMessage>
    ) : (
      <StatusMessage
        icon="book-outline"
        title="Your diary is empty"
        message="Everything you log appears here, newest first."
      >
        <Button
          variant="secondary"
          label="Log a seizure"
          onPress={() => navigation.navigate('Seizure', {})}
        />
      </StatusMessage>
    );
  return (
    <Screen isScrollable={false}>
      <DiaryList
        filter={filter}
        emptyState={emptyState}
        header={
          <>
            <DiaryFilters filter={filter} onChange={setFilter} />
            <SyncNotice />
          </>
        }
      />
    </Screen>
  );
}
