import type { Caregiver } from '@evenkeel/domain/caregivers';
import type { Dose } from '@evenkeel/domain/doseEvents';
import type { MedicationHistory } from '@evenkeel/domain/schedules';
import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CustomName } from '../data/repositories/customNames';
import type { ProfileBasics } from '../services/account/profile';
import type { EffectFormSource } from '../services/forms/effectForm';

export type TabParamList = {
  Home: undefined;
  Diary: undefined;
  Medications: undefined;
  Trends: undefined;
  More: undefined;
};

type StackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  AboutYou: undefined;
  RegionUnavailable: undefined;
  Disclaimer: { basics: ProfileBasics };

  VerifyPhone: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Seizure: { seizureId?: string; timerStartedAt?: string };
  Effect: EffectFormSource;
  Timer: undefined;
  FirstAid: undefined;
  /** `requestedAt` is set when the request was just made, and starts the undo countdown. */
  HelpStatus: { requestId: string; requestedAt?: string };
  Caregivers: undefined;
  Caregiver: { caregiver?: Caregiver };

  Medication: { medicationId: string };
  MedicationForm: { medication?: MedicationHistory };
  Dose: { dose: Dose };
  DoseHistory: { medicationId?: string };

  Memos: undefined;
  Memo: { memoId: string };
  RecordMemo: { memoId: string } | undefined;
  Report: undefined;

  Sleep: undefined;
  SleepDetail: { sessionId: string; title: string };
  PairRing: undefined;

  Settings: undefined;
  Reminders: undefined;
  Profile: undefined;
  SyncStatus: undefined;
  Names: undefined;
  Name: { name: CustomName };
  Export: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Lock: undefined;
  UnlockCode: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
