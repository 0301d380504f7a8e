import { type AdminUser, isAllowed, type Topic, TOPICS } from '@payments-admin/contract';
import type { TopicChange } from './topic-triggers';

const SHORTEST_PAUSE_MS = 3000;
// Spreads the rereads that one busy topic causes over the admins who follow it.
const PAUSE_SPREAD_MS = 1000;

function mayHear(admin: AdminUser, { topic, only }: TopicChange): boolean {
  if (!isAllowed(admin.permissions, TOPICS[topic])) return false;
  return typeof only === 'string' ? only === admin.id : only === null || isAllowed(admin.permissions, only);
}

/**
 * The changes that one socket has yet to be told of. A topic is told at once after a quiet spell, and otherwise
 * after a pause. What the admin may not hear never enters, so it cannot even delay what they may.
 */
export class PendingTopics {
  private readonly changed = new Set<Topic>();
  private readonly pausedUntil = new Map<Topic, number>();

  add(admin: AdminUser, change: TopicChange): void {
    if (mayHear(admin, change)) this.changed.add(change.topic);
  }

  due(): Topic[] {
    return [...this.changed].filter((topic) => (this.pausedUntil.get(topic) ?? 0) <= performance.now());
  }

  takeDue(): Topic[] {
    const topics = this.due();
    const until = performance.now() + SHORTEST_PAUSE_MS + Math.random() * PAUSE_SPREAD_MS;
    for (const topic of topics) {
      this.changed.delete(topic);
      this.pausedUntil.set(topic, until);
    }
    return topics;
  }
}
