import type { SmsSender, SmsSendOptions, SmsSendStatus } from '@evenkeel/server/adapters/smsSender';

export interface RecordedSms extends SmsSendOptions {
  to: string;
  body: string;
}

export class FakeSmsSender implements SmsSender {
  readonly messages: RecordedSms[] = [];
  /** Texts to these numbers fail finally. */
  readonly failingNumbers = new Set<string>();
  /** While set, every attempt throws, as when the gateway is down. */
  isUnreachable = false;
  successStatus: SmsSendStatus = 'delivered';

  async send(to: string, body: string, options: SmsSendOptions): Promise<SmsSendStatus> {
    if (this.isUnreachable) throw new Error('FakeSmsSender is set to be unreachable');
    if (this.failingNumbers.has(to)) return 'failed';
    this.messages.push({ to, body, ...options });
    return this.successStatus;
  }

  listBodies(phone: string): string[] {
    return this.messages.filter((message) => message.to === phone).map((message) => message.body);
  }
}
