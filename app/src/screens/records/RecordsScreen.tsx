import { useTranslation } from 'react-i18next';
import type { Identified } from '@/api/records/records.api';
import { ListDetail } from '@/navigation/ListDetail';
import { RecordList, type RecordListProps } from './RecordList';
import { RecordPane, type RecordPaneProps } from './RecordPane';

/** A list of one kind of record beside its detail. A section supplies its row, facts, form and actions. */
export function RecordsScreen<Item extends Identified>(props: RecordListProps<Item> & RecordPaneProps<Item>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<RecordList {...props} />}
      detail={(id) => <RecordPane {...props} id={id} />}
      placeholder={{ icon: props.icon, title: t('records.choose'), hint: t(`things.${props.thing}.about`) }}
    />
  );
}
