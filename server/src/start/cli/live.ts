import { requireRightKey } from '../../domains/team/admins';
import { liveCredentials } from '../../core/sessions/credentials';
import { systemClock } from '../../core/context';
import type { Connection } from '../../core/db/connection';
import { connectPostgres } from '../../core/db/postgres';
import { prepareDatabase } from '../prepare';
import { createLog } from '../../core/log';
import { smtpMailer } from '../../core/mail/smtp';
import { signedHttpPlatform } from '../../core/platform/signed-http';
import { assembleServer } from '../server';
import { LiveEnvironment, readEnvironment, settingsFrom } from './environment';
import { type Address, listenUntilStopped } from './listen';

export async function openLiveDatabase(url: string, currency?: string): Promise<Connection> {
  const connection = await connectPostgres(url);
  await prepareDatabase(connection.db, { mode: 'live', currency });
  return connection;
}

export async function serve(address: Address): Promise<void> {
  const environment = readEnvironment(LiveEnvironment);
  const connection = await openLiveDatabase(environment.DATABASE_URL, environment.REPORTING_CURRENCY);

  // A wrong key would otherwise show only as every sign-in failing.
  await requireRightKey({ db: connection.db, secretKey: environment.SECRET_KEY });

  const { SMTP_URL, MAIL_FROM } = environment;
  const server = await assembleServer(connection, {
    clock: systemClock,
    settings: { ...settingsFrom(environment), demo: null },
    credentials: liveCredentials(environment.SECRET_KEY),
    platform: signedHttpPlatform(environment.PLATFORM_URL, environment.PLATFORM_SECRET),
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : null,
    log: createLog(environment.LOG_LEVEL),
  });
  console.log(`Listening at ${await listenUntilStopped(server, address)}`);
}
