import { CaregiverScreen } from '../screens/caregivers/CaregiverScreen';
import { CaregiversScreen } from '../screens/caregivers/CaregiversScreen';
import { EffectScreen } from '../screens/diary/EffectScreen';
import { SeizureScreen } from '../screens/diary/SeizureScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen';
import { Stack } from './routes';
import { Tabs } from './Tabs';

export const mainScreens = (
  <>
    <Stack.Screen
      name="Tabs"
      component={Tabs}
      options={{ title: 'Evenkeel', headerShown: false }}
    />
    <Stack.Screen
      name="Seizure"
      component={SeizureScreen}
      options={({ route }) => ({ title: route.params.seizureId ? 'Edit seizure' : 'Log seizure' })}
    />
    <Stack.Screen
      name="Effect"
      component={EffectScreen}
      options={({ route }) => ({ title: route.params.entryId ? 'Edit entry' : 'Log how you feel' })}
    />

    <Stack.Screen name="Caregivers" component={CaregiversScreen} />
    <Stack.Screen
      name="Caregiver"
      component={CaregiverScreen}
      options={({ route }) => ({
        title: route.params.caregiver ? 'Edit caregiver' : 'Add caregiver',
      })}
    />

    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen
      name="SyncStatus"
      component={SyncStatusScreen}
      options={{ title: 'Sync status' }}
    />
  </>
);
