import { CaregiverScreen } from '../screens/caregivers/CaregiverScreen';
import { CaregiversScreen } from '../screens/caregivers/CaregiversScreen';
import { EffectScreen } from '../screens/diary/EffectScreen';
import { SeizureScreen } from '../screens/diary/SeizureScreen';
import { DoseHistoryScreen } from '../screens/medications/DoseHistoryScreen';
import { DoseScreen } from '../screens/medications/DoseScreen';
import { MedicationFormScreen } from '../screens/medications/MedicationFormScreen';
import { MedicationScreen } from '../screens/medications/MedicationScreen';
import { MemoScreen } from '../screens/memos/MemoScreen';
import { MemosScreen } from '../screens/memos/MemosScreen';
import { RecordMemoScreen } from '../screens/memos/RecordMemoScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { NameScreen } from '../screens/settings/NameScreen';
import { NamesScreen } from '../screens/settings/NamesScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../screens/settings/SyncStatusScreen';
import { PairRingScreen } from '../screens/sleep/PairRingScreen';
import { SleepDetailScreen } from '../screens/sleep/SleepDetailScreen';
import { SleepScreen } from '../screens/sleep/SleepScreen';
import { ReportScreen } from '../screens/trends/ReportScreen';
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

    <Stack.Screen name="Medication" component={MedicationScreen} />
    <Stack.Screen
      name="MedicationForm"
      component={MedicationFormScreen}
      options={({ route }) => ({
        title: route.params.medication ? 'Edit medication' : 'Add medication',
      })}
    />
    <Stack.Screen name="Dose" component={DoseScreen} />
    <Stack.Screen
      name="DoseHistory"
      component={DoseHistoryScreen}
      options={{ title: 'Dose history' }}
    />

    <Stack.Screen name="Memos" component={MemosScreen} options={{ title: 'Voice memos' }} />
    <Stack.Screen
      name="Memo"
      component={MemoScreen}
      getId={({ params }) => params.memoId}
      options={{ title: 'Voice memo' }}
    />
    <Stack.Screen name="RecordMemo" component={RecordMemoScreen} options={{ title: 'New memo' }} />
    <Stack.Screen name="Report" component={ReportScreen} options={{ title: 'Share report' }} />

    <Stack.Screen name="Sleep" component={SleepScreen} />
    <Stack.Screen
      name="SleepDetail"
      component={SleepDetailScreen}
      options={({ route }) => ({ title: route.params.title })}
    />
    <Stack.Screen name="PairRing" component={PairRingScreen} options={{ title: 'Sleep kit' }} />

    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen
      name="SyncStatus"
      component={SyncStatusScreen}
      options={{ title: 'Sync status' }}
    />
    <Stack.Screen name="Names" component={NamesScreen} options={{ title: 'Types and symptoms' }} />
    <Stack.Screen name="Name" component={NameScreen} options={{ title: 'Edit name' }} />
    <Stack.Screen name="Export" component={ExportScreen} options={{ title: 'Export all data' }} />
    <Stack.Screen
      name="DeleteAccount"
      component={DeleteAccountScreen}
      options={{ title: 'Delete account' }}
    />
    <Stack.Screen name="About" component={AboutScreen} options={{ title: 'About Evenkeel' }} />
  </>
);
