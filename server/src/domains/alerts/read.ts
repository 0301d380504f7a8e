import {
  Alert,
  type AlertDetail,
  type AlertKind,
  type AlertQuery,
  type Page,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { countAll, countRows, matching } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Db, Row } from '../../core/db/tables';
import { notFound } from '../../core/refusal';

type Stored = Row<'alerts'>;

const DECLINES_SHOWN = 8;

const filtersOf = ({ country, region, source, merchantId }: Stored): [string, string][] =>
  Object.entries({ country, region, source, merchantId }).filter(
    (part): part is [string, string] => part[1] !== null,
  );

const TARGETS: Record<AlertKind, (alert: Stored) => string> = {
  success_rate(alert) {
    const filters = new URLSearchParams([['status', 'failed'], ...filtersOf(alert), ['from', alert.since]]);
    if (alert.resolvedAt) filters.set('to', alert.resolvedAt);
    return `/transactions?${filters}`;
  },
  feed_silent: () => '/transactions',
  component_down: () => '/health',
};

export const showAlert = (alert: Stored): Alert =>
  Alert.parse({
    ...alert,
    status: alert.resolvedAt ? 'resolved' : 'open',
    targetRoute: TARGETS[alert.kind](alert),
  });

export async function listAlerts(db: Db, { status, ...page }: AlertQuery): Promise<Page<Alert>> {
  const { items, nextCursor } = await fetchPage(
    db
      .selectFrom('alerts')
      .selectAll()
      .where(matching({ urgency: status?.map((one) => Number(one === 'open')) })),
    { list: 'alerts', direction: 'desc', by: { urgency: 'bigint', sequence: 'bigint' } },
    page,
  );
  return { items: items.map(showAlert), nextCursor };
}

const countDeclines = (db: Db, alert: Stored): Promise<AlertDetail['declines']> =>
  db
    .selectFrom('transactions')
    .select(['declineCode as code', countAll])
    .where(matching({ status: 'failed', ...Object.fromEntries(filtersOf(alert)) }))
    .where('createdAt', '>=', alert.since)
    .where('createdAt', '<', sql<string>`${alert.resolvedAt ?? 'infinity'}::timestamptz`)
    .groupBy('declineCode')
    .orderBy('count', 'desc')
    .orderBy('declineCode')
    .limit(DECLINES_SHOWN)
    .execute();

export async function readAlert(db: Db, id: string): Promise<AlertDetail> {
  const alert = await db
    .selectFrom('alerts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('alert'));
  const declines = alert.kind === 'success_rate' ? await countDeclines(db, alert) : [];
  return { ...showAlert(alert), calmSince: alert.calmSince, declines };
}

export const countOpenAlerts = ({ db }: Context): Promise<number> =>
  countRows(db.selectFrom('alerts').where('resolvedAt', 'is', null));
