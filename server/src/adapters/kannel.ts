import { stringify } from 'node:querystring';
import { isGsm7 } from '@evenkeel/domain/smsEncoding';
import type { Logger } from 'pino';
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

export function createKannelSmsSender(config: KannelConfig, logger: Logger): SmsSender {
  const receiptUrl = `${config.PUBLIC_URL}/sms/receipt?secret=${config.SMS_WEBHOOK_SECRET}`;
  return {
    // Each send holds an HTTP connection.
    maxConcurrentSendCount: 100,
    async send(to, body, { messageId, priority }) {
      const query = stringify({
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
      });
      const response = await fetch(`${config.KANNEL_URL}/cgi-bin/sendsms?${query}`, {
        signal: AbortSignal.timeout(SMS_SEND_TIMEOUT_MS),
      });
      await response.arrayBuffer();
      const { status } = response;
      if (status === 202) return 'queued';
      logger.error({ status }, 'Kannel did not accept a text');
      if (status >= 500) throw new Error(`Kannel is unavailable: status=${status}`);
      return 'failed';
    },
  };
}
