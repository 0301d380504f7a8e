import type { KeptRecord, Versioned } from '@payments-admin/contract';
import upperFirst from 'lodash/upperFirst';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Write } from '@/api/intention';
import type { Identified, RecordReader } from '@/api/records/records.api';
import {
  Button,
  History,
  IconButton,
  Labelled,
  QueryView,
  Screen,
  ScrollBody,
  shownData,
} from '@/components';
import { useOnline } from '@/hooks/useOnline';
import { useRecord } from '@/hooks/useRecords';
import { UndeliveredBanner } from '../commands/UndeliveredBanner';
import { DeleteSheet } from './DeleteSheet';
import type { RecordFormProps, RecordProps, Row, Thing } from './types';

export interface RecordPaneProps<Item> {
  thing: Thing;
  source: RecordReader<Item, never>;
  row(record: Item): Row;
  Facts: ComponentType<RecordProps<Item>>;
  /** Pinned under the facts. */
  Actions?: ComponentType<RecordProps<Item>>;
  Form?: ComponentType<RecordFormProps<Item>>;
  remove?: Write<KeptRecord, unknown>;
  /** A final record can be neither edited nor deleted. */
  isFinal?(record: Item): boolean;
  /** Staff never change this kind, so it has no History. */
  readOnly?: boolean;
  formatChange?(field: string, value: unknown): string | undefined;
}

const isVersioned = (record: object): record is Versioned => 'version' in record;

export function RecordPane<Item extends Identified>({
  id,
  thing,
  source,
  row,
  Facts,
  Actions,
  Form,
  remove,
  isFinal,
  readOnly,
  formatChange,
}: RecordPaneProps<Item> & { id: string }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const query = useRecord(source, id);
  const [open, setOpen] = useState<'edit' | 'delete'>();
  const record = shownData(query);
  const noun = t(`things.${thing}.noun`);
  const onClose = (): void => setOpen(undefined);

  const headerActions = record && !isFinal?.(record) && (
    <>
      {remove && (
        <IconButton
          icon="trash-outline"
          color="danger"
          size={20}
          label={t('records.delete', { noun })}
          disabled={!isOnline}
          onPress={() => setOpen('delete')}
        />
      )}
      {Form && (
        <Button
          compact
          writes
          variant="tonal"
          icon="pencil"
          label={t('kit.edit')}
          onPress={() => setOpen('edit')}
          className="mr-2"
        />
      )}
    </>
  );

  return (
    <Screen title={upperFirst(noun)} actions={headerActions}>
      <ScrollBody onRefresh={query.refetch}>
        {!readOnly && <UndeliveredBanner targetType={thing} targetId={id} />}
        <QueryView query={query}>{(loaded) => <Facts record={loaded} />}</QueryView>
        {record && !readOnly && (
          <Labelled label={t('kit.history.title')}>
            <History persist targetType={thing} targetId={id} formatValue={formatChange} />
          </Labelled>
        )}
      </ScrollBody>
      {record && Actions && <Actions record={record} />}
      {query.data && Form && open === 'edit' && <Form record={query.data} onClose={onClose} />}
      {query.data && isVersioned(query.data) && remove && open === 'delete' && (
        <DeleteSheet
          thing={thing}
          record={query.data}
          name={row(query.data).title}
          remove={remove}
          onClose={onClose}
        />
      )}
    </Screen>
  );
}
