import type { ReactElement } from 'react';
import { Caption } from '../../components/common/Caption';
import { Card } from '../../components/common/Card';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { toOptions } from '../../components/forms/toOptions';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';
import { signOut } from '../../services/account/session';

const HELP_MODE_OPTIONS = toOptions({ hold: 'Hold 1 second', tap: 'One tap' });
const APPEARANCE_OPTIONS = toOptions({ dark: 'Dark', light: 'Light', system: 'System' });

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactElement {
  const services = useServices();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [appearance, setAppearance] = useDeviceState('appearance');
  const [isAppLockEnabled] = useDeviceState('isAppLockEnabled');
  const lockAction = useAction(services.appLock.setEnabled);
  const signOutAction = useAction(() => signOut(services));
  return (
    <Screen>
      <ListGroup>
        <ListRow
          icon="person-outline"
          title="Profile and time zone"
          onPress={() => navigate('Profile')}
        />
        <ListRow
          icon="notifications-outline"
          title="Reminders"
          onPress={() => navigate('Reminders')}
        />
      </ListGroup>
      <Card title="Help button">
        <SegmentedControl
          label="Help button"
          options={HELP_MODE_OPTIONS}
          value={profile.helpMode}
          onChange={(helpMode) => updateProfile({ helpMode })}
        />
        <Caption>Either way, you have 5 seconds to undo.</Caption>
      </Card>
      <Card title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
      <ListGroup title="Your data">
        <SwitchRow
          icon="lock-closed-outline"
          title="App lock"
          detail="Help still works while locked"
          value={isAppLockEnabled}
          onChange={lockAction.run}
        />
        <ListRow
          icon="pricetags-outline"
          title="Seizure types and symptoms"
          onPress={() => navigate('Names')}
        />
        <ListRow icon="sync-outline" title="Sync status" onPress={() => navigate('SyncStatus')} />
        <ListRow
          icon="archive-outline"
          title="Export all data"
          onPress={() => navigate('Export')}
        />
      </ListGroup>
      <ListGroup title="Account">
        <ListRow
          icon="information-circle-outline"
          title="Disclaimer and credits"
          onPress={() => navigate('About')}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOutAction.run} />
        <ListRow
          icon="trash-outline"
          iconColor="negative"
          title="Delete account"
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
