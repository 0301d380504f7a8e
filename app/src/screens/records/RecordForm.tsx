import type { Versioned } from '@payments-admin/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Write } from '@/api/intention';
import type { Identified, RecordWriter } from '@/api/records/records.api';
import { type Form, FormSheet, type FormSheetProps, touchedFields } from '@/components';
import { useRecordWrite } from '@/hooks/useRecords';
import { useSeen } from '@/hooks/useSeen';
import type { RecordFormProps, Thing } from './types';

const basisOf = (record: Versioned) =>
  'revision' in record ? { revision: record.revision } : { version: record.version };

interface Props<Item, Values extends FieldValues, Fields> extends RecordFormProps<Item> {
  thing: Thing;
  source: RecordWriter<Item, NoInfer<Fields>>;
  form: Form<Values, Fields>;
  warn?: FormSheetProps<Values, Fields>['warn'];
  children: ReactNode;
}

/** Saves a form as a new record, or saves what it changed in an existing one. */
export function RecordForm<
  Item extends Identified & Versioned,
  Values extends FieldValues,
  Fields extends object,
>({ thing, source, form, record, onClose, onAdded, warn, children }: Props<Item, Values, Fields>) {
  const { t } = useTranslation();
  const seen = useSeen(record ?? null, { targetType: thing, targetId: record?.id ?? '' });
  const { create, edit } = source;

  const editing =
    edit &&
    ((before: Item): Write<Fields, Item> =>
      (fields, options) =>
        edit(
          { ...(record ? touchedFields(form, fields, before) : fields), ...basisOf(before), id: before.id },
          options,
        ));
  const save = useRecordWrite(
    source,
    seen.record && editing ? editing(seen.record) : create,
    record ? undefined : editing,
  );

  return (
    <FormSheet
      form={form}
      seen={seen}
      warn={warn}
      title={t(record ? 'records.edit' : 'records.add', { noun: t(`things.${thing}.noun`) })}
      savedMessage={t('kit.saved')}
      onSubmit={save.mutateAsync}
      onClose={onClose}
      onSaved={() => save.data && onAdded?.(save.data.id)}
    >
      {children}
    </FormSheet>
  );
}
