import type { FastifyBaseLogger } from 'fastify';
import { databaseClock } from '../../core/db/clock';
import type { Connection } from '../../core/db/connection';
import { connectPostgres } from '../../core/db/postgres';
import { createLog } from '../../core/log';
import { smtpMailer } from '../../core/mail/smtp';
import { signedHttpPlatform } from '../../core/platform/signed-http';
import { liveCredentials } from '../../core/sessions/credentials';
import { requireRightKey } from '../../domains/team/secret-key';
import { prepareDatabase } from '../prepare';
import { assembleServer } from '../server';
import { LiveEnvironment, pagerFrom, readEnvironment, settingsFrom } from './environment';
import { type Address, listenUntilStopped } from './listen';

export async function openLiveDatabase(
  url: string,
  currency?: string,
  log?: FastifyBaseLogger,
): Promise<Connection> {
  const connection = await connectPostgres(url, log);
  await prepareDatabase(connection.db, { mode: 'live', currency });
  return connection;
}

export async function serve(address: Address): Promise<void> {
  const environment = readEnvironment(LiveEnvironment);
  const log = createLog(environment.LOG_LEVEL);
  const connection = await openLiveDatabase(environment.DATABASE_URL, environment.REPORTING_CURRENCY, log);
  const clock = await databaseClock(connection.poolFor('control').db);

  // A wrong key would otherwise show only as every sign-in failing.
  await requireRightKey({ db: connection.db, secretKey: environment.SECRET_KEY });

  const { SMTP_URL, MAIL_FROM } = environment;
  const server = await assembleServer(connection, {
    clock,
    settings: { ...settingsFrom(environment), demo: null },
    credentials: liveCredentials(environment.SECRET_KEY),
    platform: signedHttpPlatform(environment.PLATFORM_URL, environment.PLATFORM_SECRET),
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : null,
    pager: pagerFrom(environment),
    log,
  });
  server.every('reading the time', 10_000, clock.sync);
  console.log(`Listening at ${await listenUntilStopped(server, address)}`);
}
