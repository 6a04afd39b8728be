import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { exportAccountData } from '../../services/account/accountData';

export function ExportScreen(): ReactElement {
  const services = useServices();
  const today = useToday();
  const [progressText, setProgressText] = useState('');
  const { run, isRunning } = useAction(
    () => exportAccountData(services, today, setProgressText),
    "The export didn't finish. Please try again.",
  );
  return (
    <Screen
      footer={
        <Button
          icon="share-outline"
          label={isRunning ? progressText : 'Export and share'}
          isBusy={isRunning}
          onPress={run}
        />
      }
    >
      <OfflineNotice text="Offline. Exporting needs a connection." />
      <StatusMessage
        icon="archive-outline"
        title="Your data is yours"
        message="Get one ZIP file with everything in your account: spreadsheets, JSON and your memo audio. It has no password, so choose where it goes with care."
      />
    </Screen>
  );
}
