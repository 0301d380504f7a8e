import { countryName, type FoundMerchantOption, type MerchantOption } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMerchantOptionSearch } from '@/hooks/useMerchantOptions';
import { useResultKeys } from '@/hooks/useResultKeys';
import { dotted } from '@/lib/text';
import { Avatar } from '../Avatar';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { RowCard } from '../RowCard';
import { SearchField } from '../SearchField';
import { Highlighted, MatchReason, SearchLimitNote } from '../SearchMatch';
import { Text } from '../Text';
import { Sheet, useSheet } from './Sheet';

interface MerchantPickerSheetProps {
  onChoose(merchant: MerchantOption): void;
  onClose(): void;
}

export function MerchantPickerSheet({ onChoose, onClose }: MerchantPickerSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const [q, setQ] = useState('');
  const search = useMerchantOptionSearch(q);
  const { list, typed, searchedOffline, indexing } = search;

  const choose = ({ id, name, country }: MerchantOption): void => {
    onChoose({ id, name, country });
    sheet.close();
  };
  const { listRef, pointedId, fieldProps } = useResultKeys<FoundMerchantOption>({
    items: list.data,
    searchKey: q,
    onOpen: choose,
  });

  return (
    <Sheet tall control={sheet} title={t('kit.merchant')}>
      <View className="px-4">
        <SearchField {...fieldProps} autoFocus label={t('kit.search')} value={q} onSearch={setQ} />
      </View>
      <PagedList
        ref={listRef}
        list={list}
        header={(searchedOffline ?? indexing) !== undefined && <SearchLimitNote {...search} />}
        empty={<EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('kit.noMatchesHint')} />}
        renderItem={(merchant) => (
          <RowCard
            leading={<Avatar name={merchant.name} />}
            title={<Highlighted text={merchant.name} typed={typed} />}
            meta={dotted(countryName(merchant.country), merchant.match?.field !== 'id' && merchant.id)}
            inFull={merchant.match?.field === 'tradingName' ? 'title' : undefined}
            pointed={merchant.id === pointedId}
            onPress={() => choose(merchant)}
          >
            {merchant.match?.field === 'legalName' && (
              <Text variant="meta" color="ink">
                {t('search.matchedLegalName')}
              </Text>
            )}
            <MatchReason match={merchant.match} typed={typed} />
          </RowCard>
        )}
      />
    </Sheet>
  );
}
