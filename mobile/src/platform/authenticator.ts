import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export interface Authenticator {
  /** True if the phone has a passcode or biometrics. */
  hasDeviceLock(): Promise<boolean>;
  authenticateOwner(): Promise<boolean>;
}

export const expoAuthenticator: Authenticator = {
  hasDeviceLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateOwner: async () =>
    (await authenticateAsync({ promptMessage: 'Unlock Evenkeel' })).success,
};
