import {
  CARD_BRANDS,
  type CardBrand,
  isStorable,
  maskCardNumbers,
  withoutInvisibles,
} from '@payments-admin/contract';
import { type Expression, sql } from 'kysely';
import { isAnyOf, matching } from '../../../core/db/expressions';
import type { Db } from '../../../core/db/tables';
import type { SoughtAmount } from './amounts';
import { describedBy, type Description, referenceKey } from './clues';
import { paymentsNamedIn, startingWith } from './ids';
import { asOneReference } from './phrases';

type Condition = Expression<boolean>;

/** How far from "about 40" an amount may be. */
const ROUGH_SHARE = 0.15;

/** A card whose brand is unknown may still be the caller's. */
function mayBeBrand(brand: CardBrand): Condition {
  const others = CARD_BRANDS.flatMap(({ name, spelling }) => (name === brand ? [] : spelling));
  return sql`(card_brand ~* ${`^(?:${others.join('|')})`}) is not true`;
}

function hasAmount({ minor, currencies }: SoughtAmount, isRough?: boolean): Condition {
  if (!isRough) return matching({ amountMinor: minor, currency: currencies });
  const margin = Math.round(minor * ROUGH_SHARE);
  return sql`amount_minor between ${minor - margin} and ${minor + margin} and currency = any(${currencies})`;
}

function fits({ brand, last4, amount, isRough, referenceKey, unlessReferenceKey }: Description): Condition {
  const parts = [
    matching({ cardLast4: last4, referenceKey }),
    brand && mayBeBrand(brand),
    amount && hasAmount(amount, isRough),
    unlessReferenceKey &&
      sql`not exists (select from transactions where reference_key = ${unlessReferenceKey})`,
  ];
  return sql`(${sql.join(parts.filter(Boolean), sql` and `)})`;
}

/** A payment is found if it meets any of these. Each can be read from one index. */
export async function searchConditions(db: Db, typed = ''): Promise<Condition[]> {
  const text = withoutInvisibles(typed).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  if (text === '') return [sql`true`];
  if (!isStorable(text)) return [sql`false`];

  const named = await paymentsNamedIn(db, text);
  const byId = named.length > 0 ? [isAnyOf('transactions.id', named)] : startingWith(text);
  const masked = maskCardNumbers(text);
  const keys = new Set([masked, asOneReference(masked)].map(referenceKey));
  const byReference = [...keys].map((key) => fits({ referenceKey: key }));
  // Whatever else a message says, such as how much to refund, it is about the payment that it names.
  if (named.length > 0 && text.includes(' ') && /\p{L}/u.test(text)) return [...byId, ...byReference];

  const others = describedBy(masked).filter(({ referenceKey: key }) => !key || !keys.has(key));
  return [...byId, ...byReference, ...others.map(fits)];
}
