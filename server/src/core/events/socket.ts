import type { WebSocket } from '@fastify/websocket';
import { AuthFrame, type ServerFrame, SOCKET_SESSION_ENDED } from '@payments-admin/contract';
import type { FastifyError } from 'fastify';
import type { Context } from '../context';
import type { Domain } from '../domain';
import { asRefusal } from '../http/errors';
import { Refusal } from '../refusal';
import { findActor, findActors } from '../sessions/sessions';
import type { Hub, Subscriber } from './hub';
import { PendingTopics } from './pending-topics';

/** Fits the longest message with every character escaped. */
export const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_FRAMES_PER_MINUTE = 600;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const AUTH_WITHIN_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const TRY_AGAIN_LATER = 1013;

type Frame = Record<string, unknown>;

function readFrame(text: string): Frame {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

/** Drops a peer that vanished without closing, as phones do. */
function dropWhenSilent(socket: WebSocket): void {
  let hasAnswered = true;
  const heartbeat = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.once('close', () => clearInterval(heartbeat));
}

/** Gives a function that counts a frame and says whether it is within the limit. */
function frameAllowance({ clock }: Context): () => boolean {
  let [windowEnd, frames] = [0, 0];
  return () => {
    const now = clock.now().getTime();
    if (now >= windowEnd) [windowEnd, frames] = [now + 60_000, 0];
    return ++frames <= MAX_FRAMES_PER_MINUTE;
  };
}

/** Serves one socket: first its `auth` frame, then the others, one at a time. */
export function serveSocket(context: Context, hub: Hub, frames: Domain['frames'], socket: WebSocket): void {
  let subscriber: Subscriber | undefined;
  let turn = Promise.resolve();
  const isWithinRate = frameAllowance(context);
  const evict = (): void => socket.close(SOCKET_SESSION_ENDED, 'Session expired');
  const authDeadline = setTimeout(() => socket.close(TRY_AGAIN_LATER, 'No auth frame'), AUTH_WITHIN_MS);

  function send(frame: ServerFrame): void {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(frame));
  }

  function refuse({ clientId }: Frame, error: FastifyError | Refusal): void {
    if (!(error instanceof Refusal)) context.log.error({ err: error }, 'socket frame failed');
    if (!subscriber) return socket.close(TRY_AGAIN_LATER);
    const { code, message } = asRefusal(error as FastifyError);
    send({ type: 'error', clientId: typeof clientId === 'string' ? clientId : null, code, message });
  }

  async function authenticate(frame: Frame): Promise<void> {
    const accessToken = AuthFrame.safeParse(frame).data?.accessToken;
    const actor = accessToken && (await findActor(context, accessToken));
    if (!actor) return evict();
    clearTimeout(authDeadline);
    subscriber = { actor, topics: new PendingTopics(), send, evict };
    if (socket.readyState === socket.OPEN) hub.subscribers.add(subscriber);
    send({ type: 'ready' });
  }

  async function handle(frame: Frame): Promise<void> {
    if (!subscriber) return socket.readyState === socket.OPEN ? authenticate(frame) : undefined;
    if (frame.type === 'ping') return send({ type: 'pong' });
    if (frame.type !== 'send' || !frames?.send)
      throw new Refusal('bad_request', 'A frame is JSON with the type "send" or "ping"');

    const [actor] = await findActors(context, [subscriber.actor.tokenHash]);
    if (!actor) return evict();
    send(await frames.send(context, actor, frame));
  }

  socket.on('message', (data) => {
    const frame = readFrame(data.toString());
    if (isWithinRate()) turn = turn.then(() => handle(frame)).catch((error) => refuse(frame, error));
    else refuse(frame, new Refusal('rate_limited', 'Too many messages. Try again in a minute.'));
  });
  socket.once('close', () => {
    clearTimeout(authDeadline);
    if (subscriber) hub.subscribers.delete(subscriber);
  });
  dropWhenSilent(socket);
}
