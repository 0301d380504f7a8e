import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecordSource } from '@/api/records/records.api';
import { isRefusal } from '@/api/refusal';
import { type Form, FormSheet } from '@/components';
import { type Identified, useRecordWrite } from '@/hooks/useRecords';
import { newId } from '@/lib/ids';
import type { RecordFormProps, Thing } from './types';

type Versioned = Identified & ({ version: number } | { revision: number });

const basisOf = (record: Versioned) =>
  'revision' in record ? { revision: record.revision } : { version: record.version };

interface Props<Item, Values extends FieldValues, Fields> extends RecordFormProps<Item> {
  thing: Thing;
  source: RecordSource<Item, NoInfer<Fields>>;
  form: Form<Values, Fields>;
  children: ReactNode;
}

/** Saves a form as a new record, or saves what it changed in an existing one. */
export function RecordForm<Item extends Versioned, Values extends FieldValues, Fields extends object>({
  thing,
  source,
  form,
  record,
  onClose,
  onAdded,
  children,
}: Props<Item, Values, Fields>) {
  const { t } = useTranslation();
  // Named here, so that saving again after a lost reply makes no second record.
  const [id] = useState(() => record?.id ?? newId(thing));
  const [opened] = useState(record);
  const [wasWarned, setWarned] = useState(false);
  const noun = t(`things.${thing}.noun`);

  const save = useRecordWrite(source, async (fields: Fields) => {
    if (!opened || !record) return source.create({ ...fields, id });
    const changed = pickBy(fields, (value, field) => !isEqual(value, opened[field as keyof Item]));
    try {
      return await source.edit(id, { ...changed, ...basisOf(wasWarned ? record : opened) });
    } catch (error) {
      if (isRefusal(error, 'conflict')) setWarned(true);
      throw error;
    }
  });

  return (
    <FormSheet
      form={form}
      title={t(record ? 'records.edit' : 'records.add', { noun })}
      savedMessage={t('kit.saved')}
      onSubmit={save}
      onClose={onClose}
      onSaved={() => onAdded?.(id)}
    >
      {children}
    </FormSheet>
  );
}
