import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** A real socket to a console, which keeps every frame that it is sent. It closes with the test. */
export async function openSocket(app) {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = new WebSocket(`ws://127.0.0.1:${app.server.address().port}/api/ws`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const ofType = (type) => frames.filter((frame) => frame.type === type);
  return {
    frames,
    /** Resolves with the close code. */
    closed,
    ofType,
    send: (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame)),
    drop: () => socket.terminate(),
    /** Waits for this many frames of a type, and gives them. */
    async receive(type, count = 1) {
      await expect.poll(() => ofType(type).length, { timeout: 15_000 }).toBeGreaterThanOrEqual(count);
      return ofType(type);
    },
  };
}

export async function connectAs(app, { accessToken }) {
  const socket = await openSocket(app);
  socket.send({ type: 'auth', accessToken });
  await socket.receive('ready');
  return socket;
}
