import { execFileSync } from 'node:child_process';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const BIN = existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1), 'bin') : '';

export const postgresProgram = (name) => join(BIN, name);

export async function freePort() {
  const server = createServer();
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

function run(program, ...args) {
  const command = [postgresProgram(program), ...args];
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) command.unshift('runuser', '-u', 'postgres', '--');
  execFileSync(command[0], command.slice(1), { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] });
}

/**
 * A throwaway PostgreSQL on loopback. `settings` are server settings, such as `{ fsync: 'off' }`. Given the folder
 * of an earlier one, it starts that again.
 */
export async function startPostgres(
  settings = {},
  folder = mkdtempSync(join(tmpdir(), 'payments-admin-pg-')),
) {
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: data,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const control = (...args) => run('pg_ctl', '-D', data, '-l', join(folder, 'log'), '-w', ...args);

  if (!existsSync(data))
    run('initdb', '-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  const start = () => control('-o', options, 'start');
  const stop = (mode = 'fast') => control('-m', mode, 'stop');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
