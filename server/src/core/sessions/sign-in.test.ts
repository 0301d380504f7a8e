import { Secret, URI } from 'otpauth';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startConsole } from '../../../test/console';
import { NOW, uniqueId } from '../../../test/records';
import { addAdmin, disableAdmin, replacePermissions, resetAdmin } from '../../domains/team/operator';
import { liveCredentials, sealSecret } from './credentials';

const secretKey = 'a secret key of at least thirty-two characters';
const password = 'correct horse battery';
const credentials = liveCredentials(secretKey);
const { db, clock, client } = await startConsole({ credentials, settings: { sessionTtlSeconds: 28_800 } });
const operator = { db, clock, secretKey };

let email, authenticator, phone;
let addresses = 0;
const newAddress = () => client(undefined, `192.0.2.${++addresses}`);

beforeEach(async () => {
  clock.set(NOW);
  email = `${uniqueId('ada')}@example.com`;
  authenticator = URI.parse(
    await addAdmin(operator, { email, name: 'Ada', permissions: ['dashboard'], password }),
  );
  phone = newAddress();
});

const code = (steps = 0) => authenticator.generate({ timestamp: clock.now().getTime() + steps * 30_000 });
const wrongCode = () =>
  ['000000', '111111', '222222', '333333'].find((guess) => ![-1, 0, 1].map(code).includes(guess));
const logIn = (body, from = phone) => from.post('/auth/login', { email, password, ...body });
const passMfa = async (typed = code()) =>
  phone.post('/auth/mfa', { challenge: (await logIn()).body.challenge, code: typed });
const signIn = async () => client((await passMfa()).body.accessToken, `192.0.2.${addresses}`);
const times = (count, attempt) => Promise.all(Array.from({ length: count }, attempt));
const statuses = (replies) => replies.map(({ status }) => status).sort();

test('an admin is not added under another key than the others', async () => {
  const admin = { email: 'other-key@example.com', name: 'Bo', permissions: ['dashboard'], password };
  await expect(addAdmin({ ...operator, secretKey: `${secretKey}!` }, admin)).rejects.toThrow('SECRET_KEY');
  expect(await addAdmin(operator, admin)).toMatch(/^otpauth:/);
});

test('a password and a code, however spaced, start a session that ends on time', async () => {
  const { challenge } = (await logIn({ email: ` ${email.toUpperCase()} ` })).body;
  const { body } = await phone.post('/auth/mfa', { challenge, code: code().replace(/\d{3}/, '$& ') });
  expect(body).toMatchObject({ lastMfaAt: NOW, expiresAt: '2026-07-15T21:00:00.000Z', user: { email } });
  expect(await client(body.accessToken).read('/auth/me')).toEqual(body.user);
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
    body.accessToken,
  );

  clock.set(body.expiresAt);
  expect(await client(body.accessToken).get('/auth/me')).toMatchObject(refusal(401, 'session_expired'));
});

test('a challenge passes once, and only for five minutes', async () => {
  const [used, late] = [(await logIn()).body, (await logIn()).body];
  expect((await phone.post('/auth/mfa', { ...used, code: code() })).status).toBe(200);
  expect(await phone.post('/auth/mfa', { ...used, code: code(1) })).toMatchObject(
    refusal(422, 'invalid_code'),
  );
  clock.advance(300);
  expect(await phone.post('/auth/mfa', { ...late, code: code() })).toMatchObject(
    refusal(422, 'invalid_code'),
  );
});

describe('a code', () => {
  test.each([
    [59, '287082'],
    [1111111109, '081804'],
    [1111111111, '050471'],
    [1234567890, '005924'],
    [2000000000, '279037'],
    [20000000000, '353130'],
  ])("matches RFC 6238's vector at %i", (seconds, expected) => {
    const account = {
      totpSecret: sealSecret(secretKey, Secret.fromLatin1('12345678901234567890')),
      lastTotpStep: 0,
    };
    expect(credentials.checkCode(account, expected, new Date(seconds * 1000))).toEqual({
      kind: 'right',
      step: Math.floor(seconds / 30),
    });
  });

  test('is good for one step either side', async () => {
    const replies = [];
    for (const steps of [-2, 2, -1, 1]) replies.push((await passMfa(code(steps))).status);
    expect(replies).toEqual([422, 422, 200, 200]);
  });

  test('sent twice at once is accepted once', async () => {
    const replies = await times(2, () => passMfa());
    expect(statuses(replies)).toEqual([200, 422]);
    expect(replies.find(({ status }) => status === 422).body.message).toContain('Wait for the next code');
  });

  test('that is wrong at step-up signs nobody out', async () => {
    const admin = await signIn();
    expect(await admin.post('/auth/stepup', { code: wrongCode() })).toMatchObject(
      refusal(422, 'invalid_code'),
    );
    clock.advance(90);
    expect((await admin.post('/auth/stepup', { code: code() })).body).toEqual({
      lastMfaAt: clock.now().toISOString(),
    });
  });

  test('that is wrong ten times, even at once, locks the account, and only a right one resets the count', async () => {
    const admin = await signIn();
    const replies = await times(12, () => admin.post('/auth/stepup', { code: wrongCode() }));
    expect(statuses(replies)).toEqual([...Array(10).fill(422), 429, 429]);
    expect(await passMfa(code(1))).toMatchObject(refusal(429, 'locked'));

    clock.advance(30 * 60);
    expect((await passMfa(wrongCode())).status).toBe(422);
    expect(await passMfa()).toMatchObject(refusal(429, 'locked'));
    clock.advance(30 * 60);
    expect((await passMfa()).status).toBe(200);
  });
});

describe('wrong passwords', () => {
  test.each(['known', 'unknown'])('lock a %s email from that address after ten', async (kind) => {
    const guess = { email: kind === 'known' ? email : `not.${email}`, password: 'guess' };
    expect(statuses(await times(12, () => logIn(guess)))).toEqual([...Array(10).fill(401), 429, 429]);
    expect((await logIn({}, newAddress())).status).toBe(200);
    clock.advance(30 * 60);
    expect(await logIn(guess)).toMatchObject(refusal(401, 'invalid_credentials'));
  });

  test('from many addresses stop new addresses, but not the person on call', async () => {
    await signIn();
    for (const stranger of Array.from({ length: 10 }, newAddress))
      await times(10, () => logIn({ password: 'guess' }, stranger));
    expect(await logIn({}, newAddress())).toMatchObject(refusal(429, 'locked'));
    expect((await logIn()).status).toBe(200);
  });
});

test('the sign-in routes take 120 requests a minute from one address', async () => {
  await times(120, () => phone.post('/auth/mfa', {}));
  expect(await logIn()).toMatchObject(refusal(429, 'rate_limited'));
});

describe("an admin's life", () => {
  test('new permissions apply at the next request', async () => {
    const admin = await signIn();
    await replacePermissions(operator, email, ['compliance']);
    expect(await admin.get('/metrics')).toMatchObject(refusal(403, 'no_access'));
    expect((await admin.get('/compliance')).status).toBe(200);
  });

  test.each([
    ['signing out', (admin) => admin.post('/auth/logout')],
    ['disabling', () => disableAdmin(operator, email)],
    ['a reset', () => resetAdmin(operator, email, 'another long password')],
  ])('%s ends the session', async (_, end) => {
    const admin = await signIn();
    await end(admin);
    expect(await admin.get('/auth/me')).toMatchObject(refusal(401, 'session_expired'));
  });

  test('a disabled account is told so only after a right password', async () => {
    await disableAdmin(operator, email);
    expect(await logIn({ password: 'guess' })).toMatchObject(refusal(401, 'invalid_credentials'));
    expect(await logIn()).toMatchObject(refusal(403, 'not_admin', { message: 'No admin access' }));
  });

  test('a reset lifts a lock', async () => {
    const admin = await signIn();
    await times(10, () => admin.post('/auth/stepup', { code: wrongCode() }));
    authenticator = URI.parse(await resetAdmin(operator, email, password));
    expect((await passMfa()).status).toBe(200);
  });
});
