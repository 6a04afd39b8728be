import type { SmsComposer } from '@evenkeel/mobile/platform/smsComposer';

export class FakeSmsComposer implements SmsComposer {
  readonly drafts: { recipients: string[]; body: string }[] = [];
  onOpen?: (description: string) => void;

  async openComposer(recipients: string[], body: string): Promise<void> {
    this.drafts.push({ recipients, body });
    this.onOpen?.(`The messaging app opens with this text to ${recipients.join(', ')}:\n\n${body}`);
  }
}
