import type { Topic } from '@payments-admin/contract';
import type { Query } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { queryClient } from './query-cache';

const waiting = new WeakSet<Query>();

/** Waits for a read under way, which may have missed the change. Cancelling it would starve a slow link. */
async function reread(query: Query): Promise<void> {
  if (waiting.has(query)) return;
  waiting.add(query);
  await query.promise?.catch(noop);
  waiting.delete(query);
  await queryClient.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
}

/** Rereads what is on screen and follows one of these topics or, given none, any topic. */
export function rereadTopics(changed?: readonly Topic[]): void {
  for (const query of queryClient.getQueryCache().findAll({ type: 'active' })) {
    if (query.meta?.topics?.some((topic) => changed?.includes(topic) ?? true)) void reread(query);
  }
}
