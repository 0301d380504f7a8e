import { once } from 'node:events';
import WebSocket from 'ws';

/** A real socket to the server at `url`, which keeps every frame that it is sent. */
export async function dial(url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/ws`);
  const frames = [];
  socket.on('error', () => undefined);
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  /** Resolves with the close code. */
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  /** Sends a frame and gives the first reply that `isReply` accepts. Fails if the socket closes first. */
  const ask = (frame, isReply) =>
    new Promise((resolve, reject) => {
      socket.on('message', function hear() {
        if (!isReply(frames.at(-1))) return;
        socket.off('message', hear);
        resolve(frames.at(-1));
      });
      closed.then((code) => reject(new Error(`The socket closed with ${code}`)));
      socket.send(JSON.stringify(frame));
    });
  return { socket, frames, closed, ask };
}

export async function dialAs(url, accessToken) {
  const line = await dial(url);
  await line.ask({ type: 'auth', accessToken }, ({ type }) => type === 'ready');
  return line;
}
