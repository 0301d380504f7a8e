import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

export type Stop = () => Promise<void>;

/** Runs `task` now and again `pauseMs` after each run ends, whether or not it failed. */
export function repeat(
  name: string,
  pauseMs: number,
  log: FastifyBaseLogger,
  task: () => Promise<unknown>,
): Stop {
  const stopping = new AbortController();
  const running = (async (): Promise<void> => {
    while (!stopping.signal.aborted) {
      await task().catch((err: unknown) => log.error({ err }, `${name} failed`));
      await sleep(pauseMs, undefined, stopping).catch(() => undefined);
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
