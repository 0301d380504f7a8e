import { COMMANDS, type CommandType, isBeingSent } from '@payments-admin/contract';
import { auditPlatform, type PlatformNote } from '../audit/platform-notes';
import type { Context } from '../context';
import type { Editable } from '../db/columns';
import type { Changes } from '../db/edits';
import type { Row, TableWith, Tx } from '../db/tables';
import { subjectOf, targetOf, tellPlatform } from '../platform/commands';
import {
  crosses,
  editsBehind,
  type Fields,
  isSameValue,
  noteInStep,
  type SentEdit,
  withHeldEdits,
} from './held-edits';
import type { IngestRecord } from './resource';
import { type Incoming, type Key, mergeNewer } from './upsert';

/** A kind of record that both staff and the platform write. */
export interface SharedKind<Table extends TableWith<Editable>> {
  table: Table;
  /** Staff's edits go out as `<thing>.updated`. */
  thing: string;
  /** History tells of the platform's changes to these fields, and to any that staff have set. */
  watched?: Key<Table>;
  /** Such a value wins over an edit that it crosses, unless it is the very value that staff replaced. */
  isBadNews?(field: string, value: unknown): boolean;
  /** What History calls a field, if not by its name. */
  labelOf?(row: Row<Table>, field: string): string;
  /** The record as its command carries it. */
  read(tx: Tx, row: Row<Table>): Promise<object>;
}

const differences = (fields: string[], before: Fields, after: Fields): Changes =>
  Object.fromEntries(
    fields
      .filter((field) => before[field] !== undefined && after[field] !== undefined)
      .filter((field) => !isSameValue(before[field], after[field]))
      .map((field) => [field, { before: before[field], after: after[field] }]),
  );

const fieldsOf = (edits: SentEdit[]): string[] => edits.flatMap(({ changes }) => Object.keys(changes));

const isEmpty = (changes: Changes): boolean => Object.keys(changes).length === 0;

/** What a platform record said, what was stored before it, and what came of the two. */
interface Meeting<Stored> {
  sent: Fields & IngestRecord;
  before: Stored & Fields & { editedAt: Record<string, string> };
  after: Fields;
  edits: SentEdit[];
}

const commandOf = ({ thing }: { thing: string }) => `${thing}.updated` as CommandType;

function notesOn<Table extends TableWith<Editable>>(
  kind: SharedKind<Table>,
  { sent, before, after, edits }: Meeting<Row<Table>>,
): PlatformNote[] {
  const fields = [...(kind.watched ?? []), ...Object.keys(before.editedAt), ...fieldsOf(edits)];
  const note = (verb: PlatformNote['verb'], changes: Changes): PlatformNote[] => {
    if (isEmpty(changes)) return [];
    const labelled = Object.entries(changes).map(([field, change]) => [
      kind.labelOf?.(before, field) ?? field,
      change,
    ]);
    return [
      {
        ...targetOf(commandOf(kind), before),
        thing: kind.thing,
        verb,
        changes: Object.fromEntries(labelled),
      },
    ];
  };
  return [
    ...note('platform_update', differences(fields, before, after)),
    ...note('platform_overruled', differences(fields, sent, after)),
  ];
}

/** An edit that was given up stops differing once the platform's own record agrees with what is stored. */
const reconciledBy = ({ sent, after, edits }: Meeting<unknown>): string[] =>
  edits
    .filter((edit) => edit.differs && !isBeingSent(edit) && sent.updatedAt >= edit.createdAt)
    .filter((edit) => isEmpty(differences(fieldsOf([edit]), sent, after)))
    .map(({ id }) => id);

/**
 * `mergeNewer` with the platform as a colleague: an edit holds until the platform has received it, and History says
 * whose value lost. `toRow` applies the domain's own rules to the record that results.
 */
export async function mergeShared<
  Table extends TableWith<Editable>,
  Item extends IngestRecord,
  Merged extends Incoming<Table> = Item & Incoming<Table>,
>(
  context: Context,
  tx: Tx,
  kind: SharedKind<Table>,
  records: Item[],
  toRow: (record: Item, current: Row<Table> | undefined) => Merged = (record) => record as Item & Merged,
): Promise<Merged[]> {
  type Met = Meeting<Row<Table>>;
  const type = commandOf(kind);
  const meetings: Met[] = [];
  let editsBySubject = new Map<string, SentEdit[]>();

  function meet(record: Item, current: Row<Table> | undefined): Merged {
    if (!current) return toRow(record, current);
    const [sent, before] = [record as Met['sent'], current as Met['before']];
    const edits = editsBySubject.get(subjectOf(type, record)) ?? [];
    const after = toRow(withHeldEdits(sent, before, edits, kind.isBadNews) as Item, current);
    meetings.push({ sent, before, after, edits });
    return after;
  }

  const target = { table: kind.table, key: COMMANDS[type].key as string[] as Key<Table> };
  const written = await mergeNewer(tx, target, records, meet, async () => {
    editsBySubject = await editsBehind(tx, type, records);
  });

  await auditPlatform(
    context,
    tx,
    meetings.flatMap((meeting) => notesOn(kind, meeting)),
  );

  await noteInStep(tx, meetings.flatMap(reconciledBy));

  // Where the platform's side won or joined in, the edit's own command would undo that there.
  for (const { sent, before, after, edits } of meetings) {
    const changes = differences(fieldsOf(edits.filter((edit) => crosses(sent, edit))), before, after);
    if (!isEmpty(changes)) await tellPlatform(context, tx, type, await kind.read(tx, before), { changes });
  }
  return written;
}
