import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { FirstAidRow } from '../../components/emergency/FirstAidRow';
import { useProfile } from '../../hooks/useProfile';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const profile = useProfile();
  return (
    <Screen>
      <ScreenTitle title="More" />
      <ListGroup>
        <ListRow
          icon="person-outline"
          title={profile.displayName}
          detail={profile.email}
          onPress={() => navigate('Profile')}
        />
      </ListGroup>
      <ListGroup title="Getting help">
        <ListRow
          icon="people-outline"
          title="Caregivers"
          detail="Who gets your help requests"
          onPress={() => navigate('Caregivers')}
        />
        <FirstAidRow />
      </ListGroup>
      <ListGroup title="Your records">
        <ListRow
          icon="bed-outline"
          title="Sleep"
          detail={profile.premium ? undefined : 'With the sleep kit'}
          onPress={() => navigate(profile.premium ? 'Sleep' : 'PairRing')}
        />
        <ListRow icon="mic-outline" title="Voice memos" onPress={() => navigate('Memos')} />
        <ListRow
          icon="document-text-outline"
          title="Report for your doctor"
          onPress={() => navigate('Report')}
        />
      </ListGroup>
      <ListGroup title="App">
        <ListRow icon="settings-outline" title="Settings" onPress={() => navigate('Settings')} />
        {profile.supportContact && (
          <ListRow
            icon="chatbubbles-outline"
            title="Technical support"
            detail={profile.supportContact}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
