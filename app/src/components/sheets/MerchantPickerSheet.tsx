import { countryName, type MerchantOption } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMerchantOptions } from '@/hooks/useMerchantOptions';
import { dotted } from '@/lib/text';
import { Avatar } from '../Avatar';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { RowCard } from '../RowCard';
import { SearchField } from '../SearchField';
import { Sheet, useSheet } from './Sheet';

interface MerchantPickerSheetProps {
  onChoose(merchant: MerchantOption): void;
  onClose(): void;
}

export function MerchantPickerSheet({ onChoose, onClose }: MerchantPickerSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const [search, setSearch] = useState('');
  const merchants = useMerchantOptions(search);

  return (
    <Sheet tall control={sheet} title={t('kit.merchant')}>
      <View className="px-4">
        <SearchField autoFocus label={t('kit.search')} value={search} onSearch={setSearch} />
      </View>
      <PagedList
        list={merchants}
        empty={<EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('kit.noMatchesHint')} />}
        renderItem={(merchant) => (
          <RowCard
            leading={<Avatar name={merchant.name} />}
            title={merchant.name}
            meta={dotted(countryName(merchant.country), merchant.id)}
            onPress={() => {
              onChoose(merchant);
              sheet.close();
            }}
          />
        )}
      />
    </Sheet>
  );
}
