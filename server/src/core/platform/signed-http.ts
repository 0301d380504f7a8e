import { Webhook } from 'standardwebhooks';
import {
  type Command,
  PaymentLinkAnswer,
  type Platform,
  PlatformStatusError,
  RefundAnswer,
} from './platform';

const TIMEOUT_MS = 5000;

/** Posts each command to one address, signed as Standard Webhooks. */
export function signedHttpPlatform(url: string, secret: string): Platform {
  const webhook = new Webhook(secret);

  async function post({ id, type, data }: Command): Promise<string> {
    const body = JSON.stringify({ type, data });
    const sentAt = new Date();
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': webhook.sign(id, sentAt, body),
      },
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const reply = await response.text();
    if (!response.ok) throw new PlatformStatusError(response.status);
    return reply;
  }

  return {
    async refund({ id, transactionId, amountMinor, currency }) {
      const reply = await post({
        id,
        type: 'refund.create',
        data: { id, transactionId, amountMinor, currency },
      });
      return RefundAnswer.parse(JSON.parse(reply));
    },
    async createPaymentLink({ id, merchantId, amountMinor, currency, description }) {
      const data = { id, merchantId, amountMinor, currency, description };
      const reply = await post({ id, type: 'payment_link.create', data });
      return PaymentLinkAnswer.parse(JSON.parse(reply)).url;
    },
    async announce(command) {
      await post(command);
    },
  };
}
