import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export type SecretName = 'sessionToken' | 'databaseKey';

export interface SecureStore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

// Entries with the default accessibility are unreadable while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStore: SecureStore = {
  getSecret: (name) => getItemAsync(name, OPTIONS),
  setSecret: (name, value) => setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => deleteItemAsync(name, OPTIONS),
};
