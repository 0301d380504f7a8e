// The server as a test reaches it: as the platform through ingest, and as an admin through the API.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

export const ACCOUNTS = {
  admin: 'admin@example.com',
  compliance: 'compliance@example.com',
  support: 'support@example.com',
  operations: 'operations@example.com',
  notAdmin: 'merchant@example.com',
};
export const DEMO_CODE = '123456';

/** Tests share a server, so each names its own records. */
export const uniqueId = (prefix) => `${prefix}_${Math.random().toString(36).slice(2, 10)}`;

export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

export function backendAt(url) {
  // Not `fetch`, which Expo replaces under Jest.
  async function call(method, path, { token, body, headers } = {}) {
    const outgoing = request(`${url}/api${path}`, {
      method,
      agent: false,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const [reply] = await once(outgoing.end(body && JSON.stringify(body)), 'response');
    const answer = await text(reply);
    if (reply.statusCode >= 400) throw new Error(`${method} ${path}: ${reply.statusCode} ${answer}`);
    return answer ? JSON.parse(answer) : undefined;
  }

  /** Sends records, stamped as updated now unless they say otherwise. */
  const ingest = (resource, ...records) =>
    call('POST', `/ingest/${resource}`, {
      token: 'demo-ingest-key',
      body: { records: records.flat().map((record) => ({ updatedAt: daysAgo(0), ...record })) },
    });

  async function add(resource, record) {
    await ingest(resource, record);
    return record;
  }

  /** A new session, in the form that the app stores, with calls made as that admin. */
  async function signIn(email = ACCOUNTS.admin) {
    // Each session is on a device of its own. From one address, a fast machine would pass the sign-in rate limit.
    const device = { 'x-forwarded-for': [10, ...randomBytes(3)].join('.') };
    const send = (path, body) => call('POST', path, { body, headers: device });
    const { challenge } = await send('/auth/login', { email, password: 'demo' });
    const { accessToken, expiresAt, user } = await send('/auth/mfa', { challenge, code: DEMO_CODE });
    const as = (method) => (path, body, headers) =>
      call(method, path, { token: accessToken, body, headers: { ...device, ...headers } });
    return {
      session: { accessToken, expiresAt, user, server: url, info: await call('GET', '/info') },
      /** Moves the session's last MFA five minutes into the past. */
      ageMfa: () => as('POST')('/auth/stepup', { code: DEMO_CODE }, { 'x-test-minutes-ago': '5' }),
      get: as('GET'),
      post: as('POST'),
      put: as('PUT'),
      patch: as('PATCH'),
      delete: as('DELETE'),
    };
  }

  return {
    url,
    ingest,
    signIn,
    addMerchant(fields = {}) {
      const id = uniqueId('mer');
      const tradingName = fields.tradingName ?? `Shop ${id.slice(4)}`;
      return add('merchants', {
        id,
        tradingName,
        legalName: `${tradingName} Ltd`,
        email: `${id}@example.com`,
        phone: '+447400123456',
        country: 'GB',
        status: 'active',
        kycStatus: 'approved',
        createdAt: daysAgo(0),
        ...fields,
      });
    },
    addTransaction: (fields) =>
      add('transactions', {
        id: uniqueId('txn'),
        source: 'pos',
        amountMinor: 5000,
        currency: 'GBP',
        status: 'succeeded',
        createdAt: daysAgo(0),
        ...fields,
      }),
    addMessage: (fields) =>
      add('messages', {
        id: uniqueId('msg'),
        body: 'Our terminal is offline',
        sentAt: daysAgo(0),
        ...fields,
      }),
    addCase: (fields) =>
      add('compliance-cases', {
        id: uniqueId('case'),
        kind: 'kyc',
        riskTier: 'low',
        score: 20,
        submittedAt: daysAgo(0),
        ...fields,
      }),
  };
}
