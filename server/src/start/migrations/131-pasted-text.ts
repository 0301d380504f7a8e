import { bareAddress, maskCardNumbers, readPhone, withoutInvisibles } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Tx } from '../../core/db/tables';

type Columns = Record<string, string[]>;

const FREE_TEXT: Columns = {
  add_ons: ['name'],
  admins: ['name'],
  agreements: ['label', 'body'],
  audit_entries: ['admin_name', 'reason', 'changes', 'details'],
  bank_accounts: ['holder_name'],
  campaigns: ['name'],
  commands: ['data', 'changes'],
  compliance_cases: ['reasons', 'documents', 'decision_reason', 'decided_by'],
  fraud_flags: ['reason', 'resolution'],
  fundraising: ['cause', 'decision_reason'],
  health_checks: ['note'],
  health_reports: ['note'],
  installations: ['notes'],
  leads: ['name', 'company', 'message'],
  mails: ['addressee', 'subject', 'body', 'problem'],
  merchants: ['legal_name', 'trading_name'],
  messages: ['body'],
  notifications: ['title', 'body'],
  partners: ['name'],
  payment_links: ['description'],
  plans: ['name'],
  products: ['name'],
  referral_rules: ['name'],
  refunds: ['reason', 'detail'],
  releases: ['label', 'notes'],
  royalties: ['franchise_name'],
  team_members: ['name', 'role'],
  technicians: ['name', 'region'],
  tiers: ['name'],
  timeline_events: ['type', 'detail'],
};

const ADDRESSES: Columns = {
  admins: ['email'],
  leads: ['email'],
  mails: ['address'],
  merchants: ['email'],
  partners: ['email'],
  team_members: ['email'],
};

const CODES: Columns = {
  bank_accounts: ['sort_or_routing'],
  coupons: ['code'],
  fundraising: ['charity_number'],
  leads: ['phone'],
  payment_setups: ['processor_account_id'],
  products: ['sku'],
};

// These only narrow down the rows to look at.
const DIGIT = String.raw`0-9\u0660-\u0669\u06f0-\u06f9\uff10-\uff19`;
const LONG_NUMBER = String.raw`[${DIGIT}](([^${DIGIT}A-Za-z]|\\[nrtf]){0,3}[${DIGIT}]){13}`;
const PASTED = 'mailto:|[^ -~]';

const CODE_FIELD = /^(id|sha256|key|code|sku|phone|charityNumber)$|Ids?$/;

/** Applies `clean` to every text in a column's value, telling it the name of the field that holds it. */
function cleanAll(value: unknown, clean: Cleaner, field = ''): unknown {
  if (typeof value === 'string') return clean(value, field);
  if (Array.isArray(value)) return value.map((item) => cleanAll(item, clean, field));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [
      name,
      cleanAll(inner, clean, /^(before|after)$/.test(name) ? field : name),
    ]),
  );
}

type Cleaner = (text: string, field: string) => string;

const DUPLICATE = /^23(505|P01)$/;

/** False if the table already has a row with that value, and allows only one. */
async function store(tx: Tx, table: string, column: string, place: string, value: unknown): Promise<boolean> {
  await sql`savepoint cleaning`.execute(tx);
  try {
    await sql`
      update ${sql.table(table)} set ${sql.id(column)} = ${typeof value === 'string' ? value : JSON.stringify(value)}
      where ctid = ${place}::tid`.execute(tx);
    await sql`release savepoint cleaning`.execute(tx);
    return true;
  } catch (error) {
    if (!DUPLICATE.test((error as { code?: string }).code ?? '')) throw error;
    await sql`rollback to savepoint cleaning`.execute(tx);
    return false;
  }
}

async function cleanColumns(tx: Tx, columns: Columns, suspect: string, clean: Cleaner): Promise<void> {
  for (const [table, column] of Object.entries(columns).flatMap(([table, names]) =>
    names.map((name) => [table, name] as const),
  )) {
    await sql`
      declare suspects cursor for
      select ctid::text as place, to_jsonb(${sql.id(column)})::text as json from ${sql.table(table)}
      where ${sql.id(column)}::text ~ ${sql.lit(suspect)}`.execute(tx);
    for (
      let rows;
      (rows = (await sql<{ place: string; json: string }>`fetch 1000 from suspects`.execute(tx)).rows)
        .length > 0;
    ) {
      for (const { place, json } of rows) {
        const stored: unknown = JSON.parse(json);
        let value = cleanAll(stored, clean);
        if (JSON.stringify(value) === JSON.stringify(stored)) continue;
        // An address or code that would repeat another stays as it is. A card number may not, so it gains a space.
        while (!(await store(tx, table, column, place, value)) && suspect === LONG_NUMBER)
          value = `${String(value)} `;
      }
    }
    await sql`close suspects`.execute(tx);
  }
}

/** Invisible marks kept these from being read as E.164. */
async function rereadPhones(tx: Tx): Promise<void> {
  const { rows } = await sql<{ id: string; phone: string; country: string }>`
    select id, phone, country from merchants where phone ~ ${PASTED}`.execute(tx);
  for (const { id, phone, country } of rows) {
    const number = readPhone(phone, country) ?? (withoutInvisibles(phone) || null);
    await sql`update merchants set phone = ${number} where id = ${id}`.execute(tx);
  }
}

/** Treats what release 0.1.0 stored as new input is treated. */
export default async function cleanPastedText(tx: Tx): Promise<void> {
  await sql`alter table audit_entries disable trigger append_only`.execute(tx);
  await cleanColumns(tx, FREE_TEXT, LONG_NUMBER, (text, field) =>
    CODE_FIELD.test(field) ? text : maskCardNumbers(text),
  );
  await sql`alter table audit_entries enable trigger append_only`.execute(tx);

  await cleanColumns(tx, ADDRESSES, PASTED, bareAddress);
  await cleanColumns(tx, { commands: ['data', 'changes'] }, PASTED, (text, field) =>
    field === 'email' ? bareAddress(text) : text,
  );
  await cleanColumns(tx, CODES, PASTED, withoutInvisibles);
  await rereadPhones(tx);
}
