import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL, query, restoreRelease } from '../../../test/databases';
import { checkRollups } from './rollups/repair';

/** Its payment is moved back to May, while its refund stays on 15 July. */
async function withLateRefund() {
  const databaseUrl = await restoreRelease('0.1.0');
  await query(databaseUrl, "update transactions set created_at = '2026-05-31T12:00Z'");
  return startConsole({ databaseUrl });
}

describe.skipIf(!POSTGRES_URL)('a database of release 0.1.0', async () => {
  const server = POSTGRES_URL && (await withLateRefund());

  test('has its refunds moved to the days they were made', async () => {
    const { read } = await server.signIn();
    expect((await read('/analytics/geo?firstDay=2026-06-01&lastDay=2026-07-31')).rows).toMatchObject([
      {
        region: 'Scotland',
        volumeMinor: 0,
        refundedMinor: 2000,
        previous: { volumeMinor: 5000, refundedMinor: 0 },
      },
    ]);
    expect((await read('/earnings?period=last_quarter')).items).toMatchObject([
      { merchantId: 'kept', volumeMinor: 5000, refundedMinor: 0 },
    ]);
    expect(await checkRollups(server.db)).toEqual([]);
  });
});
