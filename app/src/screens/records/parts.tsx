import { useTranslation } from 'react-i18next';
import type { Identified, Paging, RecordReader } from '@/api/records/records.api';
import { Button, Card, Fact, Labelled, QueryView, RowCard, RowsSkeleton, Text } from '@/components';
import { useRecords } from '@/hooks/useRecords';
import { pathOfRecord } from '@/lib/record-paths';
import { useLinks } from '@/navigation/useLinks';
import type { RecordProps, Row, Thing } from './types';

export function MerchantFact({ record }: RecordProps<{ merchantId: string; merchantName: string }>) {
  const { t } = useTranslation();
  const open = useLinks().linkTo(pathOfRecord('merchant', record.merchantId));
  return <Fact label={t('kit.merchant')} value={record.merchantName} onPress={open} />;
}

/** Free text under a label, or nothing if there is none. */
export const Passage = ({ label, text }: { label: string; text: string | null }) =>
  text ? (
    <Labelled label={label}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Labelled>
  ) : null;

interface RelatedProps<Item, Filters extends Paging> {
  thing: Thing;
  source: RecordReader<Item, Filters>;
  filters: NoInfer<Filters>;
  row(record: Item): Row;
}

/** Records that belong to the open one. Each opens in its own section. */
export function Related<Item extends Identified, Filters extends Paging>({
  thing,
  source,
  filters,
  row,
}: RelatedProps<Item, Filters>) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const records = useRecords(source, { ...filters, limit: 5 });

  return (
    <Labelled label={t(`things.${thing}.title`)}>
      <QueryView
        quiet
        query={records}
        skeleton={<RowsSkeleton count={2} />}
        empty={
          <Card>
            <Text color="muted">{t(`things.${thing}.empty`)}</Text>
          </Card>
        }
      >
        {(items) =>
          items.map((item) => (
            <RowCard key={item.id} {...row(item)} onPress={linkTo(pathOfRecord(thing, item.id))} />
          ))
        }
      </QueryView>
      {records.hasMore && (
        <Button
          variant="text"
          label={t('kit.showMore')}
          busy={records.isLoadingMore}
          onPress={records.loadMore}
        />
      )}
    </Labelled>
  );
}

/** An enum's values as the options of a filter or a select. */
export const labelled = <Value extends string>(values: readonly Value[], label: (value: Value) => string) =>
  values.map((value) => ({ value, label: label(value) }));
