import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { Columns } from '../common/Columns';
import { Call911Button } from './Call911Button';
import { OpenHelpNotice } from './OpenHelpNotice';
import { TimerButton } from './TimerButton';

/** With the Help button, what anyone holding the phone can do without signing in or unlocking. */
export function EmergencyActions(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <OpenHelpNotice />
      <Columns>
        <TimerButton />
        <Button
          variant="secondary"
          icon="heart-outline"
          label="First aid"
          onPress={() => navigation.navigate('FirstAid')}
        />
      </Columns>
      <Call911Button />
    </>
  );
}
