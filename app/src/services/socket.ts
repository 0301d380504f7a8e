import { type ClientFrame, type ServerFrame, SOCKET_SESSION_ENDED } from '@payments-admin/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { DeviceSession } from '@/stores/session';
import { checkConnection } from './connection';

export const ANSWER_WITHIN_MS = 10_000;
const PING_AFTER_MS = 25_000;

/** 1, 2, 4… seconds, up to 30. */
export const backoffMs = (failures: number): number => Math.min(500 * 2 ** failures, 30_000);

interface SocketListener {
  onFrame(frame: ServerFrame): void;
  onDrop(): void;
  onSessionEnd(): void;
}

export interface KeptSocket {
  /** Only between a `ready` frame and the next drop. */
  send(frame: ClientFrame): void;
  close(): void;
}

/** Keeps a socket to the session's server open whenever the server can be reached. */
export function keepSocket({ server, accessToken }: DeviceSession, listener: SocketListener): KeptSocket {
  let socket: WebSocket | undefined;
  let failures = 0;
  // One timer serves in turn to connect again, to ping, and to give up on an answer.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  const send = (frame: ClientFrame): void => socket?.send(JSON.stringify(frame));

  function drop(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    listener.onDrop();
  }

  function startOver(): void {
    drop();
    checkConnection();
    // Spread out, so that a restarted server does not meet every phone at once.
    after(backoffMs(++failures) * (0.5 + Math.random() / 2), connect);
  }

  // A phone's connection can die without either end being told.
  function ping(): void {
    send({ type: 'ping' });
    after(ANSWER_WITHIN_MS, startOver);
  }

  function connect(): void {
    if (socket || !onlineManager.isOnline()) return;
    socket = new WebSocket(`${server.replace(/^http/, 'ws')}/api/ws`);
    after(ANSWER_WITHIN_MS, startOver);
    socket.onopen = () => send({ type: 'auth', accessToken });
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(PING_AFTER_MS, ping);
      listener.onFrame(JSON.parse(data));
    };
    // The close that follows an error deals with it.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      if (code !== SOCKET_SESSION_ENDED) return startOver();
      drop();
      listener.onSessionEnd();
    };
  }

  const stops = [
    onlineManager.subscribe((isOnline) => (isOnline ? connect() : drop())),
    focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      if (socket?.readyState === WebSocket.OPEN) ping();
      else connect();
    }),
  ];
  connect();

  return {
    send,
    close() {
      stops.forEach((stop) => stop());
      drop();
    },
  };
}
