import { expect, onTestFinished } from 'vitest';
import { dial } from './socket-client';

/** A socket to a console that runs in this process. It closes with the test. */
export async function openSocket(app) {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const { socket, frames, closed } = await dial(`http://127.0.0.1:${app.server.address().port}`);
  onTestFinished(() => socket.terminate());

  const ofType = (type) => frames.filter((frame) => frame.type === type);
  return {
    frames,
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
