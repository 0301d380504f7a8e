import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Stop } from '../repeat';
import type { Connection, Listener } from './connection';

const RECONNECT_MS = 1000;
const HEARTBEAT_MS = 5000;
const SILENCE_MS = 10_000;

/**
 * One connection for all of an instance's channels. It sends nothing by itself, so only a heartbeat can tell a
 * quiet one from a dead one. It opens with the first listener, and again whenever it is lost.
 */
export function shareListening(
  config: pg.ClientConfig,
  onLost: (error: unknown) => void,
): Pick<Connection, 'listen' | 'close'> {
  const channels = new Map<string, Set<Listener>>();
  const closing = new AbortController();
  let line: Promise<pg.Client> | undefined;
  let lastRenewal: Promise<unknown> = Promise.resolve();

  /** Listening again changes nothing, so it is the heartbeat too. A connection takes one query at a time. */
  function renew(client: pg.Client): Promise<unknown> {
    const ask = () =>
      client.query([...channels.keys()].map((name) => `listen ${pg.escapeIdentifier(name)}`).join(';'));
    return (lastRenewal = lastRenewal.then(ask, ask).catch((error: Error) => {
      client.connection.stream.destroy(error);
      throw error;
    }));
  }

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      ...config,
      connectionTimeoutMillis: SILENCE_MS,
      query_timeout: SILENCE_MS,
    });
    client.on('error', () => undefined);
    client.on('notification', ({ channel, payload = '' }) =>
      channels.get(channel)?.forEach((listener) => listener.onMessage(payload)),
    );
    await client.connect();
    await renew(client);
    return client;
  }

  /** Ends only by throwing. */
  async function watch(client: pg.Client): Promise<never> {
    const lost = new AbortController();
    client.once('error', (error) => lost.abort(error));
    for (;;) {
      await sleep(HEARTBEAT_MS, undefined, lost).catch(() => lost.signal.throwIfAborted());
      await renew(client);
    }
  }

  async function keepListening(first: Promise<pg.Client>): Promise<void> {
    for (let attempt = first; ; attempt = line = connect()) {
      const client = await attempt.catch(() => undefined);
      if (client) {
        if (attempt !== first)
          channels.forEach((listeners) => listeners.forEach(({ onResume }) => onResume?.()));
        await watch(client).catch((error: unknown) => closing.signal.aborted || onLost(error));
      }
      await sleep(RECONNECT_MS, undefined, closing).catch(() => undefined);
      if (closing.signal.aborted) return;
    }
  }

  return {
    async listen(channel, listener) {
      const listeners = channels.get(channel) ?? new Set();
      channels.set(channel, listeners.add(listener));
      const stop: Stop = async () => void listeners.delete(listener);
      if (!line) void keepListening((line = connect()));
      await line.then(renew).catch(async (error: unknown) => {
        await stop();
        throw error;
      });
      return stop;
    },
    async close() {
      closing.abort();
      // A polite goodbye would wait for a dead peer.
      await line?.then(
        ({ connection }) => connection.stream.destroy(),
        () => undefined,
      );
    },
  };
}
