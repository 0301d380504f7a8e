import {
  ACTION_QUEUES,
  type ActionItem,
  ActionQueue,
  type AdminUser,
  isAllowed,
} from '@payments-admin/contract';
import type { Context } from '../context';
import type { Domain } from '../domain';

/** The queues that this admin may work and that hold something, most urgent first. */
export async function listActionItems(
  context: Context,
  counters: Domain['queues'],
  admin: AdminUser,
): Promise<ActionItem[]> {
  const items = await Promise.all(
    ActionQueue.options.map(async (queue) => {
      const { audience, ...item } = ACTION_QUEUES[queue];
      const count = isAllowed(admin.permissions, audience) ? await counters?.[queue]?.(context, admin) : 0;
      return { queue, count: count ?? 0, ...item };
    }),
  );
  return items.filter(({ count }) => count > 0);
}
