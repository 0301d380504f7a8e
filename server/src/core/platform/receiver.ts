import { Webhook } from 'standardwebhooks';
import { reach } from './reach';
import { readStart, statusErrorOf } from './replies';

const TIMEOUT_MS = 5000;

/** Takes signed messages. An `id` is the same on every retry. Each call throws unless the reply is a 2xx. */
export interface Receiver {
  tell(id: string, message: object): Promise<void>;
  /** Gives the reply's JSON. */
  ask(id: string, message: object): Promise<unknown>;
  /** Tries the connection, without a message. */
  check(): Promise<void>;
}

/** Posts to one address, signed as Standard Webhooks. */
export function receiverAt(url: string, secret: string): Receiver {
  const webhook = new Webhook(secret);

  async function post(id: string, message: object): Promise<Response> {
    const body = JSON.stringify(message);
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
    // The status is the whole answer, so a slow or endless body cannot undo it.
    tell: async (id, message) => (await post(id, message)).body?.cancel().catch(() => undefined),
    ask: async (id, message) => JSON.parse(await readStart(await post(id, message))),
    check: () => reach(url, AbortSignal.timeout(TIMEOUT_MS)),
  };
}
