export type SmsSendStatus = 'queued' | 'sent' | 'delivered' | 'failed';

export interface SmsSendOptions {
  /** Identifies the message in delivery receipts. */
  messageId: number;
  priority: 'normal' | 'urgent';
}

export interface SmsSender {
  /** The most normal texts to send at once. More would time out in a queue and be sent twice. */
  readonly maxConcurrentSendCount?: number;
  /** Resolves to `failed` for a final refusal. Rejects when a later attempt could succeed. */
  send(to: string, body: string, options: SmsSendOptions): Promise<SmsSendStatus>;
}

/** `send` must settle within this time, which is shorter than the outbox lease. */
export const SMS_SEND_TIMEOUT_MS = 10_000;
