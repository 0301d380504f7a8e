import type { FastifyReply, FastifyRequest } from 'fastify';
import { LIMITS } from '../db/limits';
import { within } from '../deadline';
import type { Api } from '../http/routing';
import { Refusal } from '../refusal';
import { MINUTE } from '../time';
import { type Turn, Turns } from './turns';

export const MAX_BATCH_BYTES = 20 * 1024 * 1024;
export const MAX_WAITING_BATCHES = 100;
export const MAX_WAIT_SECONDS = 3 * MINUTE;
const RETRY_AFTER_SECONDS = 10;
const STALLED_UPLOAD_MS = 20_000;

/** What is coming in to one instance. */
export interface Intake {
  turns: Turns;
  /** The newest `updatedAt` of each resource. */
  feeds: Map<string, string>;
}

export const openIntake = (): Intake => ({
  // A batch takes several times its size in memory. One of full size still leaves room for small ones.
  turns: new Turns({ atOnce: LIMITS.ingest.connections, bytes: 1.25 * MAX_BATCH_BYTES }),
  feeds: new Map(),
});

function tooBusy(reply: FastifyReply): never {
  void reply.header('retry-after', RETRY_AFTER_SECONDS);
  throw new Refusal('rate_limited', 'Too many batches are waiting. Send this one again shortly.');
}

/** Makes each batch wait for its turn before its body is read, so that a waiting one takes next to no memory. */
export function admitInTurns(api: Api, turns: Turns): void {
  const admitted = new WeakMap<FastifyRequest, Turn & { isRead: boolean }>();

  api.addHook('preParsing', async (request, reply) => {
    if (request.routeOptions.config.access !== 'platform') return;
    const bytes = Number(request.headers['content-length'] ?? MAX_BATCH_BYTES);
    // The body limit refuses it unread.
    if (bytes > MAX_BATCH_BYTES) return;
    if (turns.waiting.size >= MAX_WAITING_BATCHES) tooBusy(reply);

    const turn = { ...turns.take(bytes), isRead: false };
    admitted.set(request, turn);
    // Once read, a batch is stored whether or not its sender stays, so only its reply ends the turn.
    reply.raw.once('close', () => turn.isRead || turn.end());
    await within(MAX_WAIT_SECONDS, turn.begun).catch(() => tooBusy(reply));
    request.socket.setTimeout?.(STALLED_UPLOAD_MS);
  });

  api.addHook('preValidation', async (request) => {
    const turn = admitted.get(request);
    if (!turn) return;
    turn.isRead = true;
    request.socket.setTimeout?.(0);
  });

  api.addHook('onSend', async (request) => admitted.get(request)?.end());
}
