import { isGsm7 } from '@evenkeel/domain/smsEncoding';
import type { Logger } from 'pino';
import { Agent, request } from 'undici';
import type { ProductionConfig } from '../config';
import { SMS_SEND_TIMEOUT_MS, type SmsSender, type SmsSendStatus } from './smsSender';

type KannelConfig = Pick<
  ProductionConfig,
  | 'KANNEL_URL'
  | 'KANNEL_USERNAME'
  | 'KANNEL_PASSWORD'
  | 'SMS_FROM'
  | 'PUBLIC_URL'
  | 'SMS_WEBHOOK_SECRET'
>;

/** By the value that Kannel puts in place of `%d`. Status 4, "buffered", changes nothing. */
export const KANNEL_RECEIPT_STATUSES = new Map<string, SmsSendStatus>([
  ['8', 'sent'],
  ['1', 'delivered'],
  ['2', 'failed'],
  ['16', 'failed'],
]);

const CONNECTION_COUNT = 32;

export function createKannelSmsSender(config: KannelConfig, logger: Logger): SmsSender {
  // Separate connections, so that an urgent text never queues behind a batch of reminders.
  const dispatchers = { normal: new Agent({ connections: CONNECTION_COUNT }), urgent: new Agent() };
  const receiptUrl = `${config.PUBLIC_URL}/sms/receipt?secret=${config.SMS_WEBHOOK_SECRET}`;

  return {
    async send(to, body, { messageId, priority }) {
      const response = await request(`${config.KANNEL_URL}/cgi-bin/sendsms`, {
        dispatcher: dispatchers[priority],
        signal: AbortSignal.timeout(SMS_SEND_TIMEOUT_MS),
        query: {
          username: config.KANNEL_USERNAME,
          password: config.KANNEL_PASSWORD,
          from: config.SMS_FROM,
          to,
          text: body,
          charset: 'UTF-8',
          // Without UCS-2 (coding 2), Kannel turns a character outside GSM-7 into "?".
          coding: isGsm7(body) ? 0 : 2,
          priority: priority === 'urgent' ? 3 : 0,
          'dlr-mask': 31,
          'dlr-url': `${receiptUrl}&id=${messageId}&status=%d`,
        },
      });
      await response.body.dump();
      const { statusCode } = response;
      if (statusCode === 202) return 'queued';
      logger.error({ statusCode }, 'Kannel did not accept a text');
      if (statusCode >= 500) throw new Error(`Kannel is unavailable: statusCode=${statusCode}`);
      return 'failed';
    },
  };
}
