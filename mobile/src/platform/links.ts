import { Linking } from 'react-native';

export interface Links {
  /** Opens the dialer; the user still confirms the call. */
  dialNumber(phone: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export const nativeLinks: Links = {
  dialNumber: (phone) => Linking.openURL(`tel:${phone}`),
  openSystemSettings: () => Linking.openSettings(),
};
