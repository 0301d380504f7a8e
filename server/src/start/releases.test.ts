import { describe, expect, test } from 'vitest';
import { startConsole } from '../../test/console';
import { POSTGRES_URL, restoreRelease } from '../../test/databases';

describe.skipIf(!POSTGRES_URL)('a database of release 0.1.0', async () => {
  const server = POSTGRES_URL && (await startConsole({ databaseUrl: await restoreRelease('0.1.0') }));

  test('opens with its records, figures, search index, history and waiting jobs', async () => {
    const { read } = await server.signIn();
    const itemsAt = async (path) => (await read(path)).items;

    server.clock.advance(1);
    expect(await read('/metrics?period=30d')).toMatchObject({
      volumeMinor: 5000,
      refundedMinor: 2000,
      mrrMinor: 4900,
    });
    expect(await itemsAt('/merchants?q=creperie')).toMatchObject([
      { id: 'kept', tradingName: 'Crêperie Noël' },
    ]);
    expect(await read('/transactions/paid')).toMatchObject({
      status: 'partially_refunded',
      region: 'Scotland',
    });
    expect(await itemsAt('/audit?targetId=paid')).toMatchObject([{ action: 'refund.create' }]);
    expect(await read('/compliance/alert')).toMatchObject({
      status: 'approved',
      documents: [{ sizeBytes: 4 }],
    });
    expect(await itemsAt('/conversations/kept/messages')).toMatchObject([{ body: 'Bonjour' }]);
    expect(await itemsAt('/leads')).toMatchObject([{ id: 'asked', status: 'new' }]);
    await server.runJobs();
    expect(server.platform.received('case.decided', 'alert')).toHaveLength(1);
  });

  test('keeps the ids of its audit entries, and gives nobody `admins`', async () => {
    const { read } = await server.signIn();
    expect((await read('/audit?targetId=alert')).items).toMatchObject([{ id: 2 }]);
    expect(await read('/admins/adm_stored')).toMatchObject({
      permissions: expect.not.arrayContaining(['admins']),
      lastSignInAt: '2026-07-15T13:00:00.000Z',
    });
  });
});
