import type { Context } from '../context';
import { transact } from '../db/transact';
import type { Actor } from '../sessions/sessions';
import { hashToken } from '../sessions/tokens';
import { type AuditNote, writeAudit } from './log';

/** Call it before the reply is sent. A session gets one entry for each thing read, however often its screen rereads. */
export const recordRead = (context: Context, reader: Actor, note: AuditNote): Promise<void> =>
  transact(context.db, async (tx) => {
    const isFirst = await tx
      .insertInto('sessionReads')
      .values({ tokenHash: reader.tokenHash, noteHash: hashToken(JSON.stringify(note)) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('noteHash')
      .executeTakeFirst();
    if (isFirst) await writeAudit(context, tx, reader, note);
  });
