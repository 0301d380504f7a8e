import { ACCESS, type AdminUser, isAllowed, SEARCH_COUNT_CAP } from '@payments-admin/contract';
import type { RawBuilder } from 'kysely';
import type { Context } from '../../../core/context';
import { isAnyOf } from '../../../core/db/expressions';
import { searchMerchants } from './search';

/** For other lists' search boxes: a condition that holds where `column` is the ID of a merchant that `q` finds. */
export async function matchesMerchant(
  { db }: Context,
  admin: Pick<AdminUser, 'permissions'>,
  column: string,
  q: string,
): Promise<RawBuilder<boolean>> {
  const scope = isAllowed(admin.permissions, ACCESS.merchants) ? 'everything' : 'names';
  const { items } = await searchMerchants(db, { q, filters: {}, scope, limit: SEARCH_COUNT_CAP });
  return isAnyOf(
    column,
    items.map(({ id }) => id),
  );
}
