import type { Place } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Tx } from '../../core/db/tables';
import { readLocalRegion, readRegion } from '../../domains/places/regions';

/** A table of the stored regions that are now read otherwise. */
async function renamings(tx: Tx, table: string, read: typeof readRegion) {
  const { rows } = await sql<Place>`
    select distinct country, region from ${sql.table(table)} where region is not null`.execute(tx);
  const changed = rows
    .map(({ country, region }) => ({ land: country ?? '', was: region, becomes: read(country, region) }))
    .filter(({ was, becomes }) => was !== becomes);
  return sql`json_to_recordset(${JSON.stringify(changed)}::text::json) as _ (land text, was text, becomes text)`;
}

export default async function places(tx: Tx): Promise<void> {
  await sql`alter table transactions add sent_country text, add sent_region text`.execute(tx);
  await sql`
    update transactions set region = becomes, sent_region = was
    from ${await renamings(tx, 'transactions', readRegion)}
    where coalesce(country, '') = land and region = was`.execute(tx);
  await sql`
    update merchants set region = becomes
    from ${await renamings(tx, 'merchants', readLocalRegion)}
    where country = land and region = was`.execute(tx);
}
