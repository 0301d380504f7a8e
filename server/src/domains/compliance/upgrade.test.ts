import { describe, expect, test } from 'vitest';
import { startConsole } from '../../../test/console';
import { POSTGRES_URL, restoreRelease } from '../../../test/databases';
import { followUndatedKyc } from './kyc';

// What release 0.1.0 left behind after each of its faults.
const FAULTY_ROWS = /* sql */ `
  insert into merchants (id, kyc_status, reported_kyc_status, updated_at, legal_name, trading_name, email, country,
    status, published, kyc_set_by_case, step_changed_at, created_at)
  select id, kyc, reported, '2026-07-10', id, id, 'a@example.com', 'GB', 'active', true, id <> 'caseless', now(), now()
  from (values ('ignored', 'approved', 'rejected'), ('answered', 'approved', 'rejected'),
    ('stuck', 'submitted', 'approved'), ('outranked', 'approved', 'approved'),
    ('caseless', 'rejected', 'rejected')) as made (id, kyc, reported);

  insert into compliance_cases (id, merchant_id, status, submitted_at, decided_at, updated_at, kind, risk_tier,
    score, reasons, documents, decided_here)
  select made.id, merchant, made.status, submitted::date, decided::date, '2026-07-03T00:00Z', 'kyc', 'low', 1, '[]',
    documents, true
  from compliance_cases, (values ('resent', 'ignored', 'approved', '2026-07-01', '2026-07-02'),
    ('second', 'answered', 'approved', '2026-07-01', '2026-07-11'),
    ('misdated', 'outranked', 'approved', '2099-01-01', '2026-07-04'),
    ('real', 'outranked', 'rejected', '2026-07-01', '2026-07-05')) as made (id, merchant, status, submitted, decided)`;

async function upgraded() {
  const databaseUrl = await restoreRelease('0.1.0', FAULTY_ROWS);
  const { context, signIn } = await startConsole({ databaseUrl });
  await followUndatedKyc(context);
  return signIn();
}

describe.skipIf(!POSTGRES_URL)('in a database of release 0.1.0', async () => {
  const admin = POSTGRES_URL && (await upgraded());

  test('a decided case opens whole', async () => {
    expect(await admin.read('/compliance/alert')).toMatchObject({
      status: 'approved',
      decidedByName: 'Test Admin',
      decidedAt: '2026-07-15T13:00:00.000Z',
      documents: [{ name: 'Proof.pdf', contentType: 'application/pdf' }],
      later: [],
      version: 2,
    });
    expect(String((await admin.get('/compliance/alert/documents/d')).bytes)).toBe('%PDF');
  });

  test('one that was resent after its decision says that its documents may be later', async () => {
    expect((await admin.read('/compliance/resent')).later).toEqual([
      { type: 'undated', at: '2026-07-03T00:00:00.000Z', isWorse: false },
    ]);
  });

  test.each([
    ['ignored', 'rejected', false],
    ['answered', 'approved', true],
    ['stuck', 'approved', true],
    ['outranked', 'rejected', false],
    ['caseless', 'rejected', false],
  ])('the %s merchant ends up %s', async (id, kycStatus, published) => {
    expect(await admin.read(`/merchants/${id}`)).toMatchObject({ kycStatus, published });
  });
});
