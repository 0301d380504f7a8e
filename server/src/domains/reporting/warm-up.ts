import { Period } from '@payments-admin/contract';
import type { Context } from '../../core/context';
import { readOverview } from './insights/segments';
import { readMetrics } from './metrics';

/** Brings what the usual reports read into memory, so that the first admin after a start does not wait for it. */
export async function warmUp(context: Context): Promise<void> {
  for (const period of Period.options) await readMetrics(context, { period });
  await readOverview(context);
}
