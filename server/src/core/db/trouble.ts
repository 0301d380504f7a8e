export const READ_ONLY = '25006';

// A wait for a lock, a statement, or a pause in a transaction passed its limit.
const TOO_SLOW = ['55P03', '57014', '25P03'];
const NO_FREE_CONNECTION = 'timeout exceeded when trying to connect';

// SQLSTATE classes for a lost or refused connection, socket errors, and the driver's own words for both.
const AWAY_CODE = /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTFOUND|EAI_AGAIN)/;
const AWAY_MESSAGE = /^(Connection terminated|Query read timeout|timeout expired)|not queryable$/;

/** Puts an error into words, if it says that the database cannot serve just now. */
export function databaseTrouble({ code = '', message }: Error & { code?: string }): string | undefined {
  if (code === READ_ONLY) return 'The database is read-only';
  if (TOO_SLOW.includes(code) || message === NO_FREE_CONNECTION) return 'The database is too busy';
  if (AWAY_CODE.test(code) || AWAY_MESSAGE.test(message)) return 'The server cannot reach its database';
  return undefined;
}
