import type { Context } from '../../core/context';
import type { Row, Tx } from '../../core/db/tables';
import { DAY, secondsBefore } from '../../core/time';
import { type Incident, reviewSuccess } from './detector/success-rate';
import { msOf, raiseAlert, updateAlert } from './lifecycle';
import { readTraffic } from './read-traffic';
import { describeIncident } from './wording';

function incidentOf({ id, country, region, source, merchantId, outcome, ...times }: Row<'alerts'>) {
  if (!outcome) return [];
  return {
    id,
    slice: { country, region, source, merchantId },
    outcome,
    since: Date.parse(times.since),
    raisedAt: Date.parse(times.raisedAt),
    calmSince: msOf(times.calmSince),
    resolvedAt: msOf(times.resolvedAt),
  };
}

const columnsOf = ({ slice, outcome }: Incident) => ({ ...slice, outcome: JSON.stringify(outcome) });

/** Brings the `success_rate` alerts up to date. */
export async function followSuccess(context: Context, tx: Tx, now: Date): Promise<void> {
  const stored = await tx
    .selectFrom('alerts')
    .selectAll()
    .where((eb) => eb('resolvedAt', 'is', null).or('resolvedAt', '>', secondsBefore(now, DAY).toISOString()))
    .orderBy('sequence')
    .execute();
  const known = stored.flatMap(incidentOf);
  const watched = stored.flatMap(({ merchantId }) => merchantId ?? []);
  const { followed, raised } = reviewSuccess(await readTraffic(tx, now, watched), known);

  for (const incident of followed) {
    const { title } = await describeIncident(tx, incident);
    await updateAlert(context, tx, incident, { ...columnsOf(incident), title });
  }
  for (const incident of raised) {
    const words = await describeIncident(tx, incident);
    await raiseAlert(context, tx, {
      kind: 'success_rate',
      ...columnsOf(incident),
      ...words,
      since: new Date(incident.since),
    });
  }
}
