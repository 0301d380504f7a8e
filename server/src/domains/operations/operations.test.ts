import { describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { daysAgo, minutesAgo, NOW } from '../../../test/records';

const { signIn, ingest, tryIngest, addMerchant, platform, runJobs } = await startConsole();
const admin = await signIn(['operations', 'dashboard']);
const merchantId = await addMerchant();

const create = async (list, fields) => (await admin.post(list, fields)).body;
const column = async (path, field) => (await admin.read(path)).items.map((item) => item[field]);

describe('products', () => {
  const reader = { name: 'Reader', priceMinor: 4900, stock: 10, reorderLevel: 3 };

  test('stock moves by an amount with a reason, never below zero, and shows when it is low', async () => {
    const { id } = await create('/products', { ...reader, sku: 'RDR-1' });
    const adjust = (by, reason = 'Damaged') => admin.post(`/products/${id}/adjustments`, { by, reason });
    expect((await adjust(-11)).body.fields).toEqual({ by: 'Only 10 in stock' });
    expect((await adjust(-1, '')).body.fields).toEqual({ reason: 'Required' });
    expect((await admin.patch(`/products/${id}`, { stock: 99, priceMinor: 100 })).body).toMatchObject({
      stock: 10,
      priceMinor: 100,
    });
    expect(await column('/products?low=true', 'id')).toEqual([]);

    const replies = await Promise.all(Array.from({ length: 6 }, () => adjust(-3)));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(await column('/products?low=true', 'stock')).toEqual([1]);
    expect((await admin.read(`/audit?targetId=${id}`)).items[0]).toMatchObject({
      reason: 'Damaged',
      changes: { stock: { before: 4, after: 1 } },
    });
  });

  test('a SKU is unique in any case, also at ingest', async () => {
    const taken = 'Another product has this SKU';
    await create('/products', { ...reader, sku: 'Till-1' });
    expect((await create('/products', { ...reader, sku: 'TILL-1' })).fields).toEqual({ sku: taken });
    const { body } = await tryIngest('products', { ...reader, id: 'p_1', sku: 'till-1', updatedAt: NOW });
    expect(body.fields).toEqual({ 'records.0.sku': taken });
  });
});

test('devices are found by merchant or serial, and the online count is Home’s', async () => {
  const other = await addMerchant();
  const device = (serial, owner, online, age) => ({
    serial,
    merchantId: owner,
    online,
    lastSeenAt: minutesAgo(age),
    updatedAt: NOW,
  });
  await ingest(
    'devices',
    device('PT-1', merchantId, true, 5),
    device('PT-2', merchantId, true, 6),
    device('XK-3', other, false, 0),
  );

  expect(await column('/devices?online=true', 'serial')).toEqual(['PT-1']);
  expect(await column(`/devices?online=false&merchantId=${merchantId}`, 'serial')).toEqual(['PT-2']);
  expect(await column('/devices?q=xk', 'merchantName')).toEqual(['Harbour Bakery']);
  expect(await admin.read('/device-counts')).toEqual({ online: 1, offline: 2 });
  expect((await admin.read('/metrics?period=today')).devicesOnline).toBe(1);
});

test('an installation is scheduled, assigned and done, and then cannot change', async () => {
  const technician = await create('/technicians', { name: 'Mo Farrow', region: 'Wales' });
  await create('/technicians', { name: 'Zoe Park', region: 'London' });
  expect(await column('/technicians', 'region')).toEqual(['London', 'Wales']);
  expect((await create('/installations', { merchantId: 'none', scheduledAt: NOW })).fields).toEqual({
    merchantId: 'No such merchant',
  });

  const later = await create('/installations', { merchantId, scheduledAt: daysAgo(-5) });
  const { id } = await create('/installations', { merchantId, scheduledAt: daysAgo(-2) });
  expect(await column('/installations?status=scheduled', 'id')).toEqual([id, later.id]);

  const edit = (fields) => admin.patch(`/installations/${id}`, fields);
  expect((await edit({ status: 'done' })).body.fields).toHaveProperty('technicianId');
  await edit({ technicianId: technician.id, scheduledAt: NOW });
  expect((await edit({ status: 'done' })).body).toMatchObject({
    status: 'done',
    technicianName: 'Mo Farrow',
  });
  expect(await edit({ status: 'cancelled' })).toMatchObject(refusal(409, 'conflict'));
  expect((await admin.delete(`/technicians/${technician.id}`)).body.message).toContain('1 installation,');
});

test('a fundraiser is verified, or rejected with a reason, once', async () => {
  const fundraiser = (id, updatedAt = minutesAgo(5)) => ({ id, merchantId, status: 'pending', updatedAt });
  const decide = (id, status, reason) => admin.patch(`/fundraising/${id}`, { status, reason });
  await ingest('fundraising', fundraiser('f_1'), fundraiser('f_2'));
  expect((await admin.read('/actions')).items).toMatchObject([{ queue: 'fundraising', count: 2 }]);

  expect((await decide('f_1', 'rejected', ' ')).body.fields).toEqual({
    reason: 'A rejection needs a reason',
  });
  await decide('f_1', 'rejected', 'Not a registered charity');
  await decide('f_2', 'verified');
  expect(await decide('f_1', 'verified')).toMatchObject(refusal(409, 'already_decided'));
  await ingest('fundraising', fundraiser('f_1', minutesAgo(-1)));

  expect(await column('/fundraising', 'status')).toEqual(['verified', 'rejected']);
  await runJobs();
  expect(platform.received('fundraiser.updated', 'f_1')).toMatchObject([
    { data: { status: 'rejected', decisionReason: 'Not a registered charity' } },
  ]);
});

test('releases are listed by platform, newest first, with each version once', async () => {
  const release = (name, version, age) =>
    create('/releases', { platform: name, version, releasedAt: daysAgo(age) });
  const { id } = await release('ios', '1.0', 9);
  await release('ios', '1.1', 2);
  await release('android', '1.1', 1);
  expect((await release('ios', '1.1', 0)).fields).toHaveProperty('version');
  await admin.patch(`/releases/${id}`, { version: '1.0.1', notes: 'Fixes', revision: 1 });
  expect(await column('/releases?platform=ios', 'version')).toEqual(['1.1', '1.0.1']);
  expect((await admin.delete(`/releases/${id}`)).body).toMatchObject({ version: '1.0.1', notes: 'Fixes' });
});

test('releases of one day are listed newest version first', async () => {
  const versions = ['2.0.10', 'v2.0.9', '2.0.1', '2.0.0', '2.0.0-beta.2'];
  for (const version of versions.toSorted())
    await create('/releases', { platform: 'pos', version, releasedAt: NOW });
  expect(await column('/releases?platform=pos', 'version')).toEqual(versions);
});

test('technicians of one region are listed together, whatever its case', async () => {
  for (const [name, region] of [
    ['Case A', 'london'],
    ['Case B', 'Wales'],
    ['Case C', 'London'],
  ])
    await create('/technicians', { name, region });
  expect(await column('/technicians?q=Case', 'name')).toEqual(['Case A', 'Case C', 'Case B']);
});

describe('a visit', () => {
  const book = (fields) => admin.post('/installations', { merchantId, scheduledAt: daysAgo(-20), ...fields });

  test('is not booked in the past or for a closed merchant, nor finished before its day', async () => {
    expect((await book({ scheduledAt: minutesAgo(10) })).body.fields).toEqual({
      scheduledAt: 'That time has passed',
    });
    expect((await book({ merchantId: await addMerchant({ status: 'closed' }) })).body.fields).toEqual({
      merchantId: 'This merchant is closed',
    });
    const { id: technicianId } = await create('/technicians', { name: 'Early', region: 'Kent' });
    const { id } = (await book({ technicianId, scheduledAt: daysAgo(-0.5) })).body;
    expect(await admin.patch(`/installations/${id}`, { status: 'done' })).toMatchObject(
      refusal(409, 'conflict'),
    );
    expect(await admin.patch(`/installations/${id}`, { scheduledAt: daysAgo(1) })).toMatchObject(
      refusal(422, 'invalid'),
    );
  });

  test('keeps its technician for an hour, however many book at once', async () => {
    const { id: technicianId } = await create('/technicians', { name: 'Busy', region: 'Kent' });
    const at = (minutes) => book({ technicianId, scheduledAt: minutesAgo(-minutes) });
    const replies = await Promise.all([at(600), at(600), at(600)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    expect((await at(659)).body.fields.technicianId).toContain('Already visiting Harbour Bakery');
    expect((await at(660)).status).toBe(200);
  });
});
