import { type FoundMerchant, MAX_SEARCH_LENGTH } from '@payments-admin/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import {
  AddButton,
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  SearchLimitNote,
} from '@/components';
import { useMerchantSearch } from '@/hooks/useMerchantSearch';
import { useRecents } from '@/hooks/useRecents';
import { useResultKeys } from '@/hooks/useResultKeys';
import { useSlashKey } from '@/hooks/useSlashKey';
import { useSelection } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { AddMerchantSheet } from '../form/AddMerchantSheet';
import { FilterBar, type FilterProps } from './FacetChips';
import { countChosen, readFilters } from './filters';
import { FilterSheet } from './FilterSheet';
import { MerchantRow } from './MerchantRow';
import { NoMatches, Tally } from './Outcome';
import { RecentChips } from './RecentChips';

export function MerchantList({ navigation, route: { params } }: ScreenProps<'Merchants'>) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const [openSheet, setOpenSheet] = useState<'add' | 'filters'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const q = (params?.q ?? '').trim().slice(0, MAX_SEARCH_LENGTH);
  const filters = readFilters(params);
  const chosenCount = countChosen(filters);
  const search = useMerchantSearch(q, filters);
  const filtering: FilterProps = { filters, search, onChange: (change) => navigation.setParams(change) };
  const recents = useRecents(q === '');
  const searchFor = (text: string): void => navigation.setParams({ q: text || undefined });

  const open = ({ id }: FoundMerchant): void => {
    recents.addSearch(q);
    select(id);
  };
  const { listRef, pointedId, fieldProps } = useResultKeys({
    items: search.list.data,
    searchKey: JSON.stringify([q, filters]),
    onOpen: open,
  });
  const box = useRef<TextInput>(null);
  useSlashKey(() => box.current?.focus());

  const onBoxFocus = (): void => {
    if (params?.focus) navigation.setParams({ focus: undefined });
    recents.reread();
    if (q === '') listRef.current?.scrollToOffset({ offset: 0, animated: true });
  };

  const toolbar = (
    <>
      <View className="flex-row items-center gap-1 pb-1 pl-4 pr-2">
        <View className="flex-1">
          <SearchField
            {...fieldProps}
            ref={box}
            label={t('merchants.search')}
            value={q}
            autoFocus={params?.focus === 'search'}
            onSearch={searchFor}
            onFocus={onBoxFocus}
            onSubmitEditing={({ nativeEvent }) => recents.addSearch(nativeEvent.text.trim())}
          />
        </View>
        <IconButton
          filled
          icon="options-outline"
          label={
            chosenCount > 0 ? t('search.filters.inForce', { count: chosenCount }) : t('search.filters.title')
          }
          badge={chosenCount}
          onPress={() => setOpenSheet('filters')}
        />
      </View>
      <FilterBar {...filtering} />
    </>
  );

  const noMerchants = (
    <EmptyState
      icon="storefront-outline"
      title={t('merchants.empty')}
      hint={t('merchants.emptyHint')}
      action={<Button writes icon="add" label={t('merchants.add')} onPress={() => setOpenSheet('add')} />}
    />
  );

  return (
    <Screen title={t('merchants.title')} toolbar={toolbar}>
      <PagedList
        ref={listRef}
        list={search.list}
        header={
          <>
            <SearchLimitNote {...search} />
            <RecentChips recents={recents} onOpen={select} onSearch={searchFor} />
            <Tally q={q} {...filtering} />
          </>
        }
        renderItem={(merchant) => (
          <MerchantRow
            merchant={merchant}
            typed={search.typed}
            selected={merchant.id === selectedId}
            pointed={merchant.id === pointedId}
            onOpen={open}
          />
        )}
        empty={q !== '' || chosenCount > 0 ? <NoMatches {...filtering} /> : noMerchants}
      />
      {q === '' && Boolean(search.list.data?.length) && (
        <AddButton label={t('merchants.add')} onPress={() => setOpenSheet('add')} />
      )}
      {openSheet === 'add' && <AddMerchantSheet onClose={closeSheet} onOpen={select} />}
      {openSheet === 'filters' && <FilterSheet q={q} onClose={closeSheet} {...filtering} />}
    </Screen>
  );
}
