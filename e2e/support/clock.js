// Loaded into the test server. A request can set the clock back for itself alone, so tests can share the server.
import { AsyncLocalStorage } from 'node:async_hooks';
import { Server } from 'node:http';
import { systemClock } from '../../server/src/core/context';

const minutesAgo = new AsyncLocalStorage();

systemClock.now = () => new Date(Date.now() - (minutesAgo.getStore() ?? 0) * 60_000);

const { emit } = Server.prototype;
Server.prototype.emit = function (event, ...args) {
  const minutes = event === 'request' && args[0].headers['x-test-minutes-ago'];
  const deliver = () => emit.call(this, event, ...args);
  return minutes ? minutesAgo.run(Number(minutes), deliver) : deliver();
};
