import type { Socket } from 'node:net';
import type pg from 'pg';
import type { Limits } from './limits';
import { READ_ONLY } from './trouble';

const GRACE_SECONDS = 5;

class SilentConnection extends Error {
  readonly code = 'ETIMEDOUT';
}

const socketOf = (client: pg.ClientBase): Socket => (client as pg.Client).connection.stream as Socket;

// By then a living database would have answered, or ended the statement or the session itself.
const silenceMs = ({ statement, pause }: Limits): number =>
  (Math.max(statement, pause) + GRACE_SECONDS) * 1000;

/**
 * After a failover, connections lead to nothing or to a read-only standby, and none of them says so. The first that
 * is found out takes the unused ones with it, so that each need not fail a query of its own.
 */
export class FailoverWatch {
  private readonly unused = new Set<pg.ClientBase>();
  private readonly readOnly = new WeakSet<pg.ClientBase>();

  dropUnused(): void {
    for (const client of this.unused) {
      // The pool hears of a closed socket only later, and could hand it out meanwhile.
      client.emit('error', new SilentConnection());
      socketOf(client).destroy();
    }
    this.unused.clear();
  }

  /** Call it before the connection's first query. */
  watchConnection(client: pg.ClientBase, limits: Limits): void {
    const socket = socketOf(client).setTimeout(silenceMs(limits));
    socket.on('timeout', () => {
      socket.destroy(new SilentConnection('The database did not answer'));
      this.dropUnused();
    });
    (client as pg.Client).connection.on('errorMessage', ({ code }: pg.DatabaseError) => {
      if (code !== READ_ONLY) return;
      this.readOnly.add(client);
      this.dropUnused();
    });
  }

  watchPool(pool: pg.Pool, limits: Limits): void {
    pool.on('acquire', (client) => {
      this.unused.delete(client);
      socketOf(client).setTimeout(silenceMs(limits));
    });
    pool.on('release', (_error, client: pg.ClientBase) => {
      socketOf(client).setTimeout(0);
      if (this.readOnly.has(client)) void (client as pg.Client).end();
      else this.unused.add(client);
    });
    pool.on('remove', (client) => this.unused.delete(client));
  }
}
