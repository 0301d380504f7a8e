import type { KeptRecord } from '@payments-admin/contract';
import type { Write } from '@/api/intention';
import type { RecordReader } from '@/api/records/records.api';
import { ConfirmSheet, ReasonSheet } from '@/components';
import type { ActionSheetProps } from '@/components/sheets/ConfirmSheet';
import { useRecordWrite } from '@/hooks/useRecords';
import { useSeen } from '@/hooks/useSeen';
import type { Thing } from './types';

interface DecisionSheetProps<Item, Outcome> extends ActionSheetProps {
  thing: Thing;
  source: Pick<RecordReader<Item>, 'read'>;
  record: Item;
  write: Write<NoInfer<Outcome> & KeptRecord & { reason: string }, Item>;
  /** The fields that say what was decided. */
  outcome: Outcome;
  reason?: 'required' | 'optional';
}

/** Confirms one decision on a record, as it stood when the sheet opened. */
export function DecisionSheet<Item extends KeptRecord, Outcome extends object>({
  thing,
  source,
  record,
  write,
  outcome,
  reason: asksReason,
  ...sheet
}: DecisionSheetProps<Item, Outcome>) {
  const seen = useSeen(record, { targetType: thing, targetId: record.id });
  const { mutateAsync } = useRecordWrite(source, write);
  const decide = (reason = '') =>
    mutateAsync({ ...outcome, id: record.id, version: seen.record.version, reason });

  if (!asksReason) return <ConfirmSheet seen={seen} onConfirm={decide} {...sheet} />;
  return <ReasonSheet seen={seen} optional={asksReason === 'optional'} onConfirm={decide} {...sheet} />;
}
