import { sendSMSAsync } from 'expo-sms';

export interface SmsComposer {
  /** The user must press Send, and Android never reports whether they did. */
  openComposer(recipients: string[], body: string): Promise<void>;
}

export const expoSmsComposer: SmsComposer = {
  async openComposer(recipients, body) {
    await sendSMSAsync(recipients, body);
  },
};
