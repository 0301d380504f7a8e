import { PassThrough } from 'node:stream';
import { URI } from 'otpauth';
import { describe, expect, test, vi } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { uniqueId } from '../../../test/records';
import { liveCredentials } from '../../core/sessions/credentials';
import { addAdmin } from './operator';

const secretKey = 'a secret key of at least thirty-two characters';
const PASSWORD = 'correct horse battery';
const credentials = liveCredentials(secretKey);
const { db, clock, client } = await startConsole({ credentials });

let addresses = 0;
async function hire(...permissions) {
  const email = `${uniqueId('staff')}@example.com`;
  const address = `192.0.2.${++addresses}`;
  const phone = client(undefined, address);
  const uri = await addAdmin(
    { db, clock, secretKey },
    { email, name: email, permissions, password: PASSWORD },
  );
  function nextCode() {
    clock.advance(30);
    return URI.parse(uri).generate({ timestamp: clock.now().getTime() });
  }
  const logIn = (password = PASSWORD) => phone.post('/auth/login', { email, password });
  async function signIn(password) {
    const { body } = await phone.post('/auth/mfa', { ...(await logIn(password)).body, code: nextCode() });
    const session = client(body.accessToken, address);
    return {
      ...session,
      id: body.user.id,
      stepUp: (code = nextCode()) => session.post('/auth/stepup', { code }),
    };
  }
  return { ...(await signIn()), logIn, signIn };
}

const entriesOf = async (reader, { id }) => (await reader.read(`/audit?targetId=${id}`)).items;
const isSignedIn = async (session) => (await session.get('/auth/me')).status === 200;

test('the list gives each admin with their last sign-in, and no secret', async () => {
  const manager = await hire('admins');
  expect((await manager.read('/admins')).items).toContainEqual({
    id: manager.id,
    email: expect.any(String),
    name: expect.any(String),
    permissions: ['admins'],
    enabled: true,
    lastSignInAt: clock.now().toISOString(),
    lockedUntil: null,
    sessionCount: 1,
    version: 1,
  });
});

test('new permissions apply at once, are audited, and need the version that was seen', async () => {
  const [agent, manager] = [await hire('support'), await hire('admins')];
  const grant = (permissions) => manager.patch(`/admins/${agent.id}`, { permissions, version: 1 });
  expect((await grant(['growth', 'dashboard', 'growth'])).body).toMatchObject({ version: 2 });
  expect(await agent.read('/auth/me')).toMatchObject({ permissions: ['dashboard', 'growth'] });
  expect((await entriesOf(manager, agent))[0]).toMatchObject({
    action: 'admin.permissions',
    adminId: manager.id,
    changes: { permissions: { before: ['support'], after: ['dashboard', 'growth'] } },
  });
  expect(await grant(['compliance'])).toMatchObject(refusal(409, 'conflict'));
});

test('what changes nothing is not on record', async () => {
  const [agent, manager] = [await hire('support', 'dashboard'), await hire('admins')];
  await manager.patch(`/admins/${agent.id}`, { permissions: ['dashboard', 'support'] });
  expect((await manager.post(`/admins/${agent.id}/enable`)).body.version).toBe(1);
  expect((await entriesOf(manager, agent))[0].action).toBe('auth.sign_in');
});

test('disabling ends every session and refuses new ones, until they are enabled', async () => {
  const [leaver, manager] = [await hire('support'), await hire('admins')];
  const { body } = await manager.post(`/admins/${leaver.id}/disable`, { reason: 'Left in July' });
  expect(body).toMatchObject({ enabled: false, sessionCount: 0 });
  expect(await leaver.logIn()).toMatchObject(refusal(403, 'not_admin'));

  await manager.post(`/admins/${leaver.id}/enable`);
  expect([await isSignedIn(leaver), await isSignedIn(await leaver.signIn())]).toEqual([false, true]);
  expect((await entriesOf(manager, leaver)).slice(0, 3)).toMatchObject([
    { action: 'auth.sign_in' },
    { action: 'admin.enable' },
    { action: 'admin.disable', reason: 'Left in July' },
  ]);
});

test.each([
  ['disabled', 'not_admin', (agent, manager) => manager.post(`/admins/${agent.id}/disable`)],
  [
    'given a new password',
    'invalid_credentials',
    (agent) =>
      agent.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another long password' }),
  ],
])('a sign-in does not outlast being %s while its password is checked', async (_change, code, change) => {
  const [agent, manager] = [await hire('support'), await hire('admins')];
  vi.spyOn(credentials, 'checkPassword').mockImplementationOnce(() =>
    change(agent, manager).then(() => true),
  );
  expect((await agent.logIn()).body).toMatchObject({ code });
});

test('a write whose body arrives after its permission has gone is refused', async () => {
  const [leaver, manager] = [await hire('operations'), await hire('admins')];
  const body = new PassThrough();
  const reply = leaver.post('/technicians', body, { 'content-type': 'application/json' });
  await leaver.read('/auth/me');
  await manager.patch(`/admins/${leaver.id}`, { permissions: [] });
  body.end(JSON.stringify({ name: 'Sam', region: 'Kent' }));
  expect(await reply).toMatchObject(refusal(403, 'no_access'));
});

test('an admin enrolled under a lost key is not enabled', async () => {
  const [leaver, manager] = [await hire('support'), await hire('admins')];
  await db
    .updateTable('admins')
    .set({ enabled: false, totpSecret: 'A'.repeat(64) })
    .where('id', '=', leaver.id)
    .execute();
  expect(await manager.post(`/admins/${leaver.id}/enable`)).toMatchObject(refusal(409, 'conflict'));
});

test('ending their sessions leaves them able to sign in', async () => {
  const [agent, manager] = [await hire('support'), await hire('admins')];
  await manager.post(`/admins/${agent.id}/end-sessions`);
  expect([await isSignedIn(agent), await isSignedIn(await agent.signIn())]).toEqual([false, true]);
});

test.each([
  ['wrong_passwords', (agent) => agent.logIn('not the password')],
  ['wrong_codes', (agent) => agent.stepUp('000000')],
])('a lock after %s is audited once, shown, and can be lifted', async (cause, guess) => {
  const [agent, manager] = [await hire('support'), await hire('admins')];
  for (let tries = 0; tries < 10; tries++) await guess(agent);
  expect(await guess(agent)).toMatchObject({ body: { code: 'locked' } });
  expect((await manager.read(`/audit?action=auth.locked&targetId=${agent.id}`)).items).toMatchObject([
    { details: { cause } },
  ]);
  expect((await manager.read(`/admins/${agent.id}`)).lockedUntil).not.toBeNull();

  expect((await manager.post(`/admins/${agent.id}/unlock`)).body.lockedUntil).toBeNull();
  expect(await isSignedIn(await agent.signIn())).toBe(true);
});

describe.each([
  ['permissions', (actor, id) => actor.patch(`/admins/${id}`, { permissions: [] })],
  ...['disable', 'enable', 'unlock', 'end-sessions'].map((verb) => [
    verb,
    (actor, id) => actor.post(`/admins/${id}/${verb}`),
  ]),
])('%s', (name, change) => {
  test("needs a fresh code, and is never one's own to change", async () => {
    const [agent, manager] = [await hire('support'), await hire('admins')];
    expect(await change(manager, manager.id)).toMatchObject(refusal(409, 'conflict'));
    clock.advance(61);
    expect(await change(manager, agent.id)).toMatchObject({ body: { code: 'step_up_required' } });
  });

  test.runIf(['permissions', 'disable'].includes(name))(
    'leaves one holder when two remove each other at once',
    async () => {
      const [first, second] = [await hire('admins'), await hire('admins')];
      const replies = await Promise.all([change(first, second.id), change(second, first.id)]);
      expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    },
  );
});

describe("changing one's own password", () => {
  const change = { currentPassword: PASSWORD, newPassword: 'another long password' };

  test('ends their other sessions, and keeps this one', async () => {
    const agent = await hire('support');
    const here = await agent.signIn();
    expect((await here.post('/auth/password', change)).status).toBe(204);
    expect([await isSignedIn(agent), await isSignedIn(here)]).toEqual([false, true]);
    expect(await agent.logIn()).toMatchObject({ body: { code: 'invalid_credentials' } });
    expect(await isSignedIn(await agent.signIn(change.newPassword))).toBe(true);
  });

  test('needs a long one, the current one and a fresh code, and counts guesses', async () => {
    const agent = await hire('support');
    const ask = async (fields) => (await agent.post('/auth/password', { ...change, ...fields })).body;
    expect((await ask({ newPassword: 'short' })).fields).toEqual({
      newPassword: 'Use at least 12 characters',
    });
    for (let tries = 0; tries < 10; tries++)
      expect((await ask({ currentPassword: 'a guess' })).fields).toHaveProperty('currentPassword');
    expect(await ask()).toMatchObject({ code: 'locked' });
    clock.advance(61);
    expect(await ask()).toMatchObject({ code: 'step_up_required' });
  });
});
