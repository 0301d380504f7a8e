import type { Topic } from '@payments-admin/contract';
import type { Query } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { countPages, forgetFarPages, queryClient } from './query-cache';

// A reread asks for every loaded page, so a long list rests between rereads, to about a request a second.
const PAGES_WITHOUT_REST = 3;
const REST_PER_PAGE_MS = 1000;

const waiting = new WeakSet<Query>();
const rereadAt = new WeakMap<Query, number>();
const rests = new WeakMap<Query, ReturnType<typeof setTimeout>>();

const restOf = (query: Query): number => (countPages(query) - PAGES_WITHOUT_REST) * REST_PER_PAGE_MS;

/** Waits for a read under way, which may have missed the change. Cancelling it would starve a slow link. */
async function reread(query: Query): Promise<void> {
  if (waiting.has(query)) return;
  waiting.add(query);
  await query.promise?.catch(noop);
  waiting.delete(query);
  rereadAt.set(query, performance.now());
  await queryClient.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
}

/** Rereads what is on screen and follows one of these topics. Given none, as after a write, it all goes at once. */
export function rereadTopics(changed?: readonly Topic[]): void {
  for (const query of queryClient.getQueryCache().findAll({ type: 'active' })) {
    if (!query.meta?.topics?.some((topic) => changed?.includes(topic) ?? true)) continue;
    clearTimeout(rests.get(query));
    const restLeft = (rereadAt.get(query) ?? -Infinity) + restOf(query) - performance.now();
    const start = (): void => void reread(query);
    if (changed && restLeft > 0) rests.set(query, setTimeout(start, restLeft));
    else start();
  }
}

/** A long list that is back at its top lets go of its far pages, and so keeps up with changes again. */
export function rereadFromTop(listKey: string): void {
  const query = queryClient.getQueryCache().get(listKey);
  if (!query || restOf(query) <= 0 || !forgetFarPages(query)) return;
  // This cancels a read under way, which would bring them back.
  void queryClient.invalidateQueries({ predicate: (other) => other === query });
}
