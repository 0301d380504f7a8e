import { VISIT_MINUTES } from '@payments-admin/contract';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Context } from '../../core/context';
import { countRows, matching } from '../../core/db/expressions';
import type { Row, Tx } from '../../core/db/tables';
import { invalidField, Refusal } from '../../core/refusal';
import { MINUTE, secondsBefore } from '../../core/time';

type Visit = Row<'installations'>;

// The form holds whole minutes, and takes some to fill in.
const GRACE_SECONDS = 5 * MINUTE;

async function requireFreeTechnician(tx: Tx, { id, technicianId, scheduledAt }: Visit): Promise<void> {
  // The lock makes two bookings for one technician take turns.
  await tx.selectFrom('technicians').select('id').where('id', '=', technicianId).forNoKeyUpdate().execute();
  const clash = await tx
    .selectFrom('installations')
    .innerJoin('merchants', 'merchants.id', 'merchantId')
    .select('tradingName')
    .where('technicianId', '=', technicianId)
    .where('installations.status', '=', 'scheduled')
    .where('installations.id', '<>', id)
    .where(
      sql<boolean>`abs(extract(epoch from scheduled_at - ${scheduledAt}::timestamptz)) < ${VISIT_MINUTES * MINUTE}`,
    )
    .executeTakeFirst();
  if (clash)
    throw invalidField(
      'technicianId',
      `Already visiting ${clash.tradingName} within ${VISIT_MINUTES} minutes of that time`,
    );
}

/** Refuses a visit that cannot take place. Of one that was booked `before`, only what has changed is checked. */
export async function requireBookable(
  tx: Tx,
  visit: Visit,
  { clock, settings }: Context,
  before?: Visit,
): Promise<void> {
  if (visit.status === 'cancelled') return;
  const isNew = (field: keyof Visit): boolean => visit[field] !== before?.[field];
  const scheduled = DateTime.fromISO(visit.scheduledAt, { zone: settings.timeZone });

  if (visit.status === 'done') {
    // The table's own check names a missing technician.
    if (!visit.technicianId || scheduled.startOf('day').toJSDate() <= clock.now()) return;
    throw new Refusal(
      'conflict',
      'This visit is booked for a later day. To finish it early, first move it to later today.',
    );
  }
  if (isNew('scheduledAt') && scheduled.toJSDate() < secondsBefore(clock.now(), GRACE_SECONDS))
    throw invalidField('scheduledAt', 'That time has passed');
  if (isNew('merchantId') || isNew('scheduledAt')) {
    const closed = tx.selectFrom('merchants').where(matching({ id: visit.merchantId, status: 'closed' }));
    if ((await countRows(closed)) > 0) throw invalidField('merchantId', 'This merchant is closed');
  }
  if (isNew('technicianId') || isNew('scheduledAt')) await requireFreeTechnician(tx, visit);
}
