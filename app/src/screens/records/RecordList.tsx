import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Identified, RecordReader } from '@/api/records/records.api';
import {
  AddButton,
  Chip,
  ChipRow,
  EmptyState,
  type IconName,
  IconTile,
  PagedList,
  RowCard,
  Screen,
  SearchField,
  Tabs,
} from '@/components';
import { useRecords } from '@/hooks/useRecords';
import { useSelection } from '@/navigation/ListDetail';
import type { RecordFormProps, Row, Thing } from './types';
import { useLinkParams } from './useLinkParams';

const ALL = 'all';

type LinkFilters = Partial<Record<string, string>>;

/** A filter with one value at a time. `param` names it in the link and to the server. */
interface Choice {
  param: string;
  options: { value: string; label: string; count?: number }[];
  /** A queue opens on what is waiting rather than on everything. */
  initial?: string;
}

export interface RecordListProps<Item> {
  thing: Thing;
  icon: IconName;
  source: RecordReader<Item, LinkFilters>;
  row(record: Item): Row;
  groupOf?(record: Item): string;
  /** The search field's label, if the list has one. */
  search?: string;
  tabs?: Choice;
  chips?: Choice;
  /** A filter of the section's own, with the chip that sets it. */
  extra?: { filters: LinkFilters; chip: ReactNode };
  Form?: ComponentType<RecordFormProps<Item>>;
}

export function RecordList<Item extends Identified>({
  thing,
  icon,
  source,
  row,
  groupOf,
  search,
  tabs,
  chips,
  extra,
  Form,
}: RecordListProps<Item>) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const [params, setParams] = useLinkParams();
  const [isAdding, setAdding] = useState(false);

  const optionsOf = ({ options, initial }: Choice): Choice['options'] => {
    const all = { value: ALL, label: t('kit.all') };
    return initial ? [...options, all] : [all, ...options];
  };
  const valueOf = (choice: Choice): string =>
    optionsOf(choice).find(({ value }) => value === params[choice.param])?.value ?? choice.initial ?? ALL;

  const choices = [tabs, chips].flatMap((choice) => choice ?? []);
  const typed = { ...(search && { q: params.q }), ...extra?.filters };
  const chosen = choices.filter((choice) => valueOf(choice) !== ALL);
  const records = useRecords(source, {
    ...typed,
    ...Object.fromEntries(chosen.map((choice) => [choice.param, valueOf(choice)])),
  });
  const isNarrowed =
    Object.values(typed).some(Boolean) || chosen.some((choice) => valueOf(choice) !== choice.initial);

  const toolbar = (search || choices.length > 0) && (
    <>
      {search && (
        <View className={choices.length > 0 ? 'px-4 pb-1' : 'px-4 pb-3'}>
          <SearchField
            label={search}
            value={params.q ?? ''}
            onSearch={(q) => setParams({ q: q || undefined })}
          />
        </View>
      )}
      {(chips || extra) && (
        <ChipRow>
          {chips &&
            optionsOf(chips).map(({ value, ...option }) => (
              <Chip
                key={value}
                {...option}
                selected={value === valueOf(chips)}
                onPress={() => setParams({ [chips.param]: value })}
              />
            ))}
          {extra?.chip}
        </ChipRow>
      )}
      {tabs && (
        <Tabs
          label={t(`things.${thing}.title`)}
          options={optionsOf(tabs)}
          value={valueOf(tabs)}
          onChange={(value) => setParams({ [tabs.param]: value })}
        />
      )}
    </>
  );

  return (
    <Screen title={t(`things.${thing}.title`)} toolbar={toolbar || undefined}>
      <PagedList
        list={records}
        groupOf={groupOf}
        renderItem={(record) => (
          <RowCard
            leading={<IconTile name={icon} />}
            {...row(record)}
            selected={record.id === selectedId}
            onPress={() => select(record.id)}
          />
        )}
        empty={
          isNarrowed ? (
            <EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('records.noMatchesHint')} />
          ) : (
            <EmptyState icon={icon} title={t(`things.${thing}.empty`)} hint={t(`things.${thing}.about`)} />
          )
        }
      />
      {Form && (
        <AddButton
          label={t('records.add', { noun: t(`things.${thing}.noun`) })}
          onPress={() => setAdding(true)}
        />
      )}
      {Form && isAdding && <Form onClose={() => setAdding(false)} onAdded={select} />}
    </Screen>
  );
}
