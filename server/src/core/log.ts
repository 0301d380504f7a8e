import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';

/** An error's message may quote a value, such as a name or a search, so only its kind and frames are logged. */
function describeError(error: Error & { code?: string }): object {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: error.code, frames };
}

export const createLog = (level: string): FastifyBaseLogger =>
  pino({ level, serializers: { err: describeError, req: () => undefined } });
