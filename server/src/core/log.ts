import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';

const MAX_CAUSES = 5;

function kindOf(error: Error & { code?: unknown }, depth = 0): object {
  // A DOMException's name, such as TimeoutError, says more than its number.
  const code = error instanceof DOMException ? error.name : error.code;
  const cause =
    error.cause instanceof Error && depth < MAX_CAUSES ? kindOf(error.cause, depth + 1) : undefined;
  return { type: error.constructor.name, code, cause };
}

/** An error's message may quote a value, such as a name or a search, so only its kind, causes and frames are logged. */
const describeError = (error: Error): object => ({
  ...kindOf(error),
  frames: error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at ')),
});

export const createLog = (level: string): FastifyBaseLogger =>
  pino({ level, serializers: { err: describeError, req: () => undefined } });
