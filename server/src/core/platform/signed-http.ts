import { COMMANDS } from '@payments-admin/contract';
import { Webhook } from 'standardwebhooks';
import { type Command, type Platform, RefundAnswer } from './platform';
import { reach } from './reach';
import { readStart, statusErrorOf } from './replies';

const TIMEOUT_MS = 5000;

/** Posts each command to one address, signed as Standard Webhooks. */
export function signedHttpPlatform(url: string, secret: string): Platform {
  const webhook = new Webhook(secret);

  async function post({ id, type, data }: Command): Promise<Response> {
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
    if (!response.ok) throw await statusErrorOf(response);
    return response;
  }

  return {
    async refund(refund) {
      const data = COMMANDS['refund.create'].data.parse(refund);
      const reply = await post({ id: refund.id, type: 'refund.create', data });
      return RefundAnswer.parse(JSON.parse(await readStart(reply)));
    },
    async createPaymentLink(link) {
      const data = COMMANDS['payment_link.create'].data.parse(link);
      const reply = await post({ id: link.id, type: 'payment_link.create', data });
      return COMMANDS['payment_link.create'].reply.parse(JSON.parse(await readStart(reply))).url;
    },
    async deliver(command) {
      // The status is the whole answer, so a slow or endless body cannot undo it.
      await (await post(command)).body?.cancel().catch(() => undefined);
    },
    check: () => reach(url, AbortSignal.timeout(TIMEOUT_MS)),
  };
}
