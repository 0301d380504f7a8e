import { COMMANDS } from '@payments-admin/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { aCase, aMerchant, aPlan, uniqueId } from '../../../test/records';
import { DAY } from '../../core/time';
import { forgetOldCommands } from './queue';

const { context, signIn, ingest, addMerchant, platform, clock, runJobs } = await startConsole({
  mailer: { check: async () => undefined, send: async () => 'kept' },
});
const admin = await signIn();

beforeEach(async () => {
  platform.behave();
  await runJobs();
});

const LEGAL_HOLD = { status: 422, body: { message: 'Under legal hold' } };

async function answering(answer) {
  platform.answer = typeof answer === 'function' ? answer : () => answer;
  await runJobs();
}

const commandsOf = async (id, more = '') => (await admin.read(`/commands?targetId=${id}${more}`)).items;

const queued = async (reader = admin) =>
  (await reader.read('/actions')).items.find(({ queue }) => queue === 'platform_commands')?.count ?? 0;

async function suspended(answer) {
  const id = await addMerchant();
  await admin.post(`/merchants/${id}/suspend`, { reason: 'Fraud' });
  if (answer) await answering(answer);
  return { id, command: (await commandsOf(id))[0] };
}

test('a refused command gives its reason, is queued, and leaves once it is accepted', async () => {
  const { id, command } = await suspended();
  expect(command).toMatchObject({
    type: 'merchant.updated',
    targetType: 'merchant',
    targetName: 'Harbour Bakery',
    changes: { status: { before: 'active', after: 'suspended' } },
    state: 'waiting',
    attempts: 0,
  });
  expect(await queued()).toBe(0);

  await answering(LEGAL_HOLD);
  expect(await commandsOf(id, '&state=refused')).toMatchObject([
    { attempts: 1, lastStatus: 422, detail: 'Under legal hold' },
  ]);
  await answering({ status: 503 });
  expect(await commandsOf(id, '&stuck=true')).toMatchObject([
    { state: 'refused', detail: 'Under legal hold' },
  ]);
  expect(await queued()).toBe(1);

  await answering({});
  expect(await commandsOf(id)).toMatchObject([
    { state: 'delivered', differs: false, attempts: 3, detail: null },
  ]);
  expect(await queued()).toBe(0);
  expect(platform.received('merchant.updated', id).map(({ webhookId }) => webhookId)).toEqual(
    Array(3).fill(command.id),
  );
});

test.each([
  ['Under legal hold\n', 'Under legal hold'],
  [{ error: { message: 'Card 4242 4242 4242 4242\0' } }, 'Card •••• •••• •••• 4242'],
  [{ title: 'Forbidden', detail: 'Not yours' }, 'Not yours'],
  ['<html>Bad request</html>', null],
  [{ ok: false }, null],
])('the reason in %j is read', async (body, detail) => {
  expect((await suspended({ status: 400, body })).command).toMatchObject({ state: 'refused', detail });
});

test.each([408, 429, 500])(
  'after %i a command waits, and is queued only after five minutes',
  async (status) => {
    expect((await suspended({ status })).command).toMatchObject({ state: 'waiting', lastStatus: status });
    expect(await queued()).toBe(0);
    clock.advance(301);
    expect(await queued()).toBe(1);
  },
);

test.each([
  { 'retry-after': '120' },
  { 'retry-after': 'Wed, 15 Jul 2026 13:02:00 GMT', date: 'Wed, 15 Jul 2026 13:00:00 GMT' },
])('%j is obeyed', async (headers) => {
  const { id } = await suspended({ status: 429, headers });
  clock.advance(119);
  await answering({});
  expect(await commandsOf(id)).toMatchObject([{ state: 'waiting', attempts: 1 }]);
  clock.advance(1);
  await runJobs();
  expect(await commandsOf(id)).toMatchObject([{ state: 'delivered' }]);
});

test('Retry now answers after one more attempt', async () => {
  const { command } = await suspended(LEGAL_HOLD);
  const path = `/commands/${command.id}`;
  const retry = () => admin.post(`${path}/retry`, {}).then(() => admin.read(path));
  expect(await retry()).toMatchObject({ state: 'refused', attempts: 2 });
  platform.behave();
  expect(await retry()).toMatchObject({ state: 'delivered', attempts: 3 });
  await runJobs();
  expect(await retry()).toMatchObject({ state: 'delivered', attempts: 3 });
});

describe('Give up', () => {
  const giveUp = ({ id }) => admin.post(`/commands/${id}/give-up`, { reason: 'Legal has it' });

  test('is audited and stops the retries, and the two differ until the platform agrees', async () => {
    const { id, command } = await suspended(LEGAL_HOLD);
    expect((await giveUp(command)).body).toMatchObject({ state: 'cancelled', differs: true });
    await answering({});
    expect(platform.received('merchant.updated', id)).toHaveLength(1);
    expect(await queued()).toBe(0);
    expect((await admin.read(`/audit?targetId=${id}`)).items[0]).toMatchObject({
      action: 'command.give_up',
      adminId: admin.id,
      reason: 'Legal has it',
      details: { commandId: command.id, type: 'merchant.updated', fields: ['status'] },
    });
    expect(await admin.post(`/commands/${command.id}/retry`, {})).toMatchObject(refusal(409, 'conflict'));

    for (const status of ['active', 'suspended']) {
      clock.advance(1);
      await ingest('merchants', aMerchant({ id, status, updatedAt: clock.now().toISOString() }));
      expect(await commandsOf(id, '&differs=true')).toHaveLength(status === 'active' ? 1 : 0);
    }
  });

  test("lets the platform's value in again", async () => {
    const merchant = aMerchant();
    await ingest('merchants', merchant);
    await admin.patch(`/merchants/${merchant.id}`, { tradingName: 'Ours', version: 1 });
    await giveUp((await commandsOf(merchant.id))[0]);
    clock.advance(1);
    await ingest('merchants', { ...merchant, updatedAt: clock.now().toISOString() });
    expect((await admin.read(`/merchants/${merchant.id}`)).tradingName).toBe(merchant.tradingName);
    expect(await commandsOf(merchant.id, '&differs=true')).toEqual([]);
  });

  test('leaves the two differing only in what no later change has set', async () => {
    const id = await addMerchant({ published: true });
    await admin.post(`/merchants/${id}/suspend`, { reason: 'Fraud' });
    await giveUp((await commandsOf(id))[0]);
    await admin.post(`/merchants/${id}/reinstate`, { reason: 'Cleared' });
    await runJobs();
    expect((await commandsOf(id, '&differs=true')).map(({ changes }) => Object.keys(changes))).toEqual([
      ['published'],
    ]);
  });

  test('on a deletion lets the record come back, after which nothing differs', async () => {
    const plan = aPlan();
    await ingest('plans', plan);
    await admin.delete(`/plans/${plan.id}`);
    await giveUp((await commandsOf(plan.id))[0]);
    clock.advance(1);
    await ingest('plans', { ...plan, updatedAt: clock.now().toISOString() });
    expect((await admin.read(`/plans/${plan.id}`)).name).toBe(plan.name);
    expect(await commandsOf(plan.id, '&differs=true')).toEqual([]);
  });

  test('is refused once the platform has accepted', async () => {
    expect(await giveUp((await suspended({})).command)).toMatchObject(refusal(409, 'conflict'));
  });
});

test('`changed` names what staff changed, with what an overtaken command did, which then leaves the queue', async () => {
  const { id } = await suspended({});
  const edit = async (values) =>
    admin.patch(`/merchants/${id}`, { ...values, version: (await admin.read(`/merchants/${id}`)).version });
  const changedIn = (version) =>
    platform.received('merchant.updated', id).find(({ data }) => data.version === version).data.changed;
  const unlessThird = ({ data }) => (data.version === 3 ? LEGAL_HOLD : {});

  await edit({ email: 'new@harbour.example', tradingName: 'Harbour Bakery' });
  await answering(unlessThird);
  await edit({ legalName: 'Harbour Ltd' });
  await answering(unlessThird);
  expect([2, 3, 4].map(changedIn)).toEqual([['status'], ['email'], ['email', 'legalName']]);
  expect((await commandsOf(id)).map(({ state }) => state).sort()).toEqual([
    'cancelled',
    'delivered',
    'delivered',
  ]);
  expect(await commandsOf(id, '&differs=true')).toEqual([]);
});

test('a new record holds what staff typed against the platform, but not its defaults', async () => {
  const { id, legalName, email, country } = aMerchant();
  await admin.post(`/merchants/${id}`, {
    legalName,
    tradingName: 'Typed',
    email,
    country,
    phone: '07400 123456',
  });
  clock.advance(1);
  await ingest('merchants', aMerchant({ id, status: 'registered', updatedAt: clock.now().toISOString() }));
  expect(await admin.read(`/merchants/${id}`)).toMatchObject({ tradingName: 'Typed', status: 'registered' });
  expect(await commandsOf(id)).toMatchObject([{ isNew: true }]);
});

test("a feature's command names the feature", async () => {
  const merchantId = await addMerchant();
  await ingest('feature-flags', {
    merchantId,
    key: 'tips',
    enabled: false,
    updatedAt: clock.now().toISOString(),
  });
  await admin.put(`/merchants/${merchantId}/features/tips`, { enabled: true });
  expect(await commandsOf(merchantId)).toMatchObject([
    { isNew: false, targetName: 'Harbour Bakery', changes: { tips: { before: false, after: true } } },
  ]);
});

describe('a payment link', () => {
  async function refusedLink() {
    const merchantId = await addMerchant();
    platform.answer = () => LEGAL_HOLD;
    await admin.post(`/merchants/${merchantId}/payment-links`, {
      id: uniqueId('link'),
      amountMinor: 100,
      description: 'Paper',
    });
    return merchantId;
  }

  test('that is refused is queued like any command, and made once it is accepted', async () => {
    const merchantId = await refusedLink();
    expect(await commandsOf(merchantId, '&stuck=true')).toMatchObject([
      { type: 'payment_link.create', detail: 'Under legal hold' },
    ]);
    platform.behave();
    await runJobs();
    expect((await admin.read(`/merchants/${merchantId}/payment-links`)).items[0].url).toContain(
      'pay.example',
    );
    expect((await admin.read(`/merchants/${merchantId}/mails`)).items).toHaveLength(1);
    expect(await queued()).toBe(0);
  });

  test('is not mailed to a merchant who was closed while it waited', async () => {
    const merchantId = await refusedLink();
    await admin.post(`/merchants/${merchantId}/close`, { reason: 'Ceased trading' });
    platform.behave();
    await runJobs();
    expect(await commandsOf(merchantId, '&differs=true')).toEqual([]);
    expect((await admin.read(`/merchants/${merchantId}/mails`)).items).toEqual([]);
  });
});

test("a command follows its record's permission", async () => {
  const alert = aCase({ merchantId: await addMerchant() });
  await ingest('compliance-cases', alert);
  const [officer, other] = [await signIn(['compliance']), await signIn(['dashboard', 'merchants'])];
  await officer.post(`/compliance/${alert.id}/decision`, { decision: 'approve' });
  await answering(LEGAL_HOLD);

  const [command] = (await officer.read('/commands')).items;
  expect([command.type, await queued(officer), await queued(other)]).toEqual(['case.decided', 1, 0]);
  expect((await other.read(`/commands?targetId=${alert.id}`)).items).toEqual([]);
  expect((await other.get(`/commands/${command.id}`)).status).toBe(404);
  for (const action of ['retry', 'give-up'])
    expect((await other.post(`/commands/${command.id}/${action}`, { reason: 'Why not' })).status).toBe(404);
});

test('old commands are forgotten, unless the two still differ', async () => {
  const [accepted, refused] = [await suspended({}), await suspended(LEGAL_HOLD)];
  clock.advance(31 * DAY);
  await forgetOldCommands(context);
  expect([(await commandsOf(accepted.id)).length, (await commandsOf(refused.id)).length]).toEqual([0, 1]);
});

test('the OpenAPI description has each command as a webhook', async () => {
  const { webhooks } = await admin.read('/openapi.json');
  expect(Object.keys(webhooks)).toEqual(Object.keys(COMMANDS));
  const schemaOf = ({ content }) => content['application/json'].schema;
  expect(schemaOf(webhooks['merchant.updated'].post.requestBody).properties.data.required).toContain(
    'changed',
  );
  expect(schemaOf(webhooks['refund.create'].post.responses['2XX']).required).toEqual(['status']);
});
