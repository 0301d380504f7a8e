import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { type Domain, gathered } from '../domain';
import type { Routes } from '../http/routing';
import { openHub } from './hub';
import { MAX_FRAME_BYTES, serveSocket } from './socket';

/** At the root, so that an upgrade to any other path is closed too. */
export function acceptSockets(app: FastifyInstance): void {
  void app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // The library has already closed the socket with the code that says why.
    errorHandler: (err) => app.log.debug({ err }, 'socket failed'),
    // A closing handshake with a phone that has gone would hold up the shutdown.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
}

export const socketRoutes =
  (domains: Domain[]): Routes =>
  (api, context) => {
    const frames = gathered(domains, 'frames');
    void api.register(async (scope) => {
      const hub = await openHub(context, gathered(domains, 'events'));
      scope.addHook('onClose', hub.close);
      // The token comes in the first frame, since a URL may be logged.
      scope.get('/ws', { websocket: true, config: { access: 'public' } }, (socket) =>
        serveSocket(context, hub, frames, socket),
      );
    });
  };
