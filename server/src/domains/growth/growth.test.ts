import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { minutesAgo, NOW, uniqueId } from '../../../test/records';

const { signIn, ingest, tryIngest, db } = await startConsole();
const admin = await signIn(['growth']);

describe('leads', () => {
  const aLead = (fields) => ({
    id: uniqueId('lead'),
    source: 'website',
    name: 'Ada Okoye',
    email: 'ada@example.com',
    status: 'new',
    updatedAt: minutesAgo(10),
    ...fields,
  });
  const ids = async (query) => (await admin.read(`/leads?${query}`)).items.map(({ id }) => id);

  test('a new lead notifies once and waits in the action centre until it is worked', async () => {
    const lead = aLead({ source: 'demo' });
    await ingest('leads', lead, aLead({ status: 'won' }));
    await ingest('leads', { ...lead, updatedAt: minutesAgo(5) });
    expect(await db.selectFrom('notifications').select(['title', 'targetRoute']).execute()).toEqual([
      { title: 'New demo request', targetRoute: `/leads/${lead.id}` },
    ]);
    expect((await admin.read('/actions')).items).toMatchObject([{ queue: 'leads', count: 1 }]);

    await admin.patch(`/leads/${lead.id}`, { status: 'contacted' });
    await ingest('leads', { ...lead, name: 'Ada O.', updatedAt: minutesAgo(-1) });
    expect(await admin.read(`/leads/${lead.id}`)).toMatchObject({
      name: 'Ada O.',
      status: 'contacted',
      createdAt: lead.updatedAt,
    });
    expect((await admin.read('/actions')).items).toEqual([]);
  });

  test('the list filters by source and words, takes % as text, and pages newest first', async () => {
    const [older, newer] = [30, 20].map((age) =>
      aLead({ source: 'calculator', company: `${age}% Coffee`, updatedAt: minutesAgo(age) }),
    );
    await ingest('leads', older, newer);
    expect(await ids('source=calculator')).toEqual([newer.id, older.id]);
    expect(await ids('q=COFFEE+30%25+ada')).toEqual([older.id]);
    expect(await ids('q=a%25e')).toEqual([]);
    const { nextCursor } = await admin.read('/leads?source=calculator&limit=1');
    expect(await ids(`source=calculator&cursor=${nextCursor}`)).toEqual([older.id]);
  });
});

test('royalties are totalled by franchise and period, one currency at a time', async () => {
  const line = (franchiseId, period, amountMinor, currency) => ({
    franchiseId,
    period,
    amountMinor,
    currency,
    updatedAt: NOW,
  });
  await ingest(
    'royalties',
    line('north', '2026-05', 100),
    line('north', '2026-06', 250),
    line('west', '2026-06', 40),
    line('eire', '2026-06', 7, 'EUR'),
  );
  const totals = async (query) => (await admin.read(`/royalties/summary?${query}`)).totals;

  expect(await totals('franchiseId=north')).toEqual([{ currency: 'GBP', amountMinor: 350 }]);
  expect(await totals('period=2026-06')).toEqual([
    { currency: 'EUR', amountMinor: 7 },
    { currency: 'GBP', amountMinor: 290 },
  ]);
  expect((await admin.read('/royalties')).items.map(({ amountMinor }) => amountMinor)).toEqual([
    250, 40, 7, 100,
  ]);
  expect((await tryIngest('royalties', line('north', 'June', 1))).body.fields).toHaveProperty([
    'records.0.period',
  ]);
});
