import { isDeepStrictEqual } from 'node:util';
import type { Permission } from '@payments-admin/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { insertAll } from '../db/bulk';
import type { Changes } from '../db/edits';
import { isAnyOf } from '../db/expressions';
import type { Tx } from '../db/tables';
import { THE_PLATFORM } from './log';

export interface PlatformNote {
  thing: string;
  /** In `platform_overruled`, `before` is what the platform sent, and `after` what stands instead. */
  verb: 'platform_update' | 'platform_overruled';
  targetType: string;
  targetId: string;
  audience: Permission[];
  changes: Changes;
}

/** By target, what History has said of overruled values since an admin last changed it. */
async function alreadyOverruled(tx: Tx, notes: PlatformNote[]): Promise<Map<string, unknown[]>> {
  const targetIds = notes.filter(({ verb }) => verb === 'platform_overruled').map(({ targetId }) => targetId);
  if (targetIds.length === 0) return new Map();
  const rows = await tx
    .selectFrom('auditEntries as told')
    .select(['targetId', sql<unknown[]>`jsonb_agg(jsonb_build_array(action, changes))`.as('entries')])
    .where(isAnyOf('targetId', targetIds))
    .where('action', 'like', '%.platform_overruled')
    .where(
      sql<boolean>`not exists (
        select from audit_entries later
        where (later.target_id, later.target_type) = (told.target_id, told.target_type) and later.id > told.id
          and later.admin_id is not null and later.changes is not null
      )`,
    )
    .groupBy('targetId')
    .execute();
  return new Map(rows.map(({ targetId, entries }) => [targetId, entries]));
}

/** Adds what a batch did to its records' History. A platform that repeats an overruled value is noted once. */
export async function auditPlatform({ clock }: Context, tx: Tx, notes: PlatformNote[]): Promise<void> {
  const told = await alreadyOverruled(tx, notes);
  const at = clock.now().toISOString();
  const entries = notes
    .map(({ thing, verb, ...note }) => ({
      ...note,
      action: `${thing}.${verb}`,
      adminName: THE_PLATFORM.name,
      at,
    }))
    .filter(
      ({ targetId, action, changes }) =>
        !told.get(targetId)?.some((entry) => isDeepStrictEqual(entry, [action, changes])),
    );
  if (entries.length > 0) await insertAll('auditEntries', entries).execute(tx);
}
