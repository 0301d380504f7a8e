import throttle from 'lodash/throttle';
import { queryClient } from './query-cache';

const REREAD_EVERY_MS = 500;

interface Rereads {
  /** Has every query whose key starts with one of these read again soon. */
  outdate(keys: string[]): void;
  stop(): void;
}

/** Lets each reread finish before the next, or events that come faster than replies would cancel them all. */
export function startRereads(): Rereads {
  const outdated = new Set<string>();
  const underWay = new Set<string>();

  async function reread(key: string): Promise<void> {
    outdated.delete(key);
    underWay.add(key);
    // A first load would be left to finish, though it may have missed the event.
    await queryClient.cancelQueries({ queryKey: [key] });
    await queryClient.invalidateQueries({ queryKey: [key] });
    underWay.delete(key);
    if (outdated.has(key)) rereadSoon();
  }

  const rereadSoon = throttle(() => {
    for (const key of outdated) if (!underWay.has(key)) void reread(key);
  }, REREAD_EVERY_MS);

  return {
    outdate(keys) {
      keys.forEach((key) => outdated.add(key));
      if (keys.length > 0) rereadSoon();
    },
    stop() {
      outdated.clear();
      rereadSoon.cancel();
    },
  };
}
