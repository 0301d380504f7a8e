import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll } from 'vitest';

/** The network between an instance and its database, on loopback. */
export async function startRelay(databaseUrl) {
  const lines = new Set();
  const url = new URL(databaseUrl);
  const databasePort = Number(url.port);

  const relay = {
    /** Set it to leave a connection silent after the first bytes that it accepts. */
    silenceAfter: () => false,
    /** The open connections with this in their name carry nothing more, and neither end is told. New ones work. */
    silence: (name = '') => lines.forEach((line) => (line.isSilent ||= line.greeting.includes(name))),
  };

  const server = createServer({ allowHalfOpen: true }, (instance) => {
    const database = connect({ port: databasePort, host: '127.0.0.1', allowHalfOpen: true });
    const line = { greeting: '', isSilent: false, sockets: [instance, database] };
    lines.add(line);
    for (const [from, to] of [line.sockets, line.sockets.toReversed()]) {
      from.setNoDelay().on('error', () => undefined);
      from.on('data', (bytes) => line.isSilent || to.write(bytes));
      for (const event of ['end', 'close']) from.on(event, () => line.isSilent || to.end());
    }
    instance.on('data', (bytes) => {
      line.greeting ||= bytes.toString();
      line.isSilent ||= relay.silenceAfter(bytes);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => {
    lines.forEach(({ sockets }) => sockets.forEach((socket) => socket.destroy()));
    server.close();
  });

  url.port = server.address().port;
  return Object.assign(relay, { url: url.href });
}
