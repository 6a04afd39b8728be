import { FirstAidScreen } from '../screens/emergency/FirstAidScreen';
import { HelpStatusScreen } from '../screens/emergency/HelpStatusScreen';
import { TimerScreen } from '../screens/emergency/TimerScreen';
import { Stack } from './routes';

/** Also part of the overlay stacks, so these work while the app is locked or the session has expired. */
export const emergencyScreens = (
  <>
    <Stack.Screen name="Timer" component={TimerScreen} options={{ title: 'Seizure timer' }} />
    <Stack.Screen
      name="FirstAid"
      component={FirstAidScreen}
      options={{ title: 'Seizure first aid' }}
    />
    <Stack.Screen
      name="HelpStatus"
      component={HelpStatusScreen}
      options={{ title: 'Help request' }}
    />
  </>
);
