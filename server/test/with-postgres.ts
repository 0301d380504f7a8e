// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres-cluster';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: 'off', max_connections: 200 });
process.on('SIGINT', () => undefined);
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.remove();
process.exit(status ?? 1);
