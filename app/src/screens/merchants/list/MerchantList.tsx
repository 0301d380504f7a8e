import { countryName, MerchantStatus } from '@payments-admin/contract';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AddButton,
  Avatar,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  MerchantStatusPill,
  PagedList,
  RowCard,
  Screen,
  SearchField,
} from '@/components';
import { useMerchants } from '@/hooks/useMerchants';
import { readListParam, toListParam } from '@/lib/link-params';
import { dotted } from '@/lib/text';
import { useSelection } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { AddMerchantSheet } from '../form/AddMerchantSheet';

export function MerchantList({ navigation, route }: ScreenProps<'Merchants'>) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const [isAdding, setAdding] = useState(false);
  const q = route.params?.q ?? '';
  const status = readListParam(MerchantStatus, route.params?.status);
  const merchants = useMerchants({ q, status });
  const isFiltered = q !== '' || status.length > 0;

  const toolbar = (
    <>
      <View className="px-4 pb-1">
        <SearchField
          label={t('merchants.search')}
          value={q}
          onSearch={(text) => navigation.setParams({ q: text || undefined })}
        />
      </View>
      <ChipRow>
        {MerchantStatus.options.map((option) => (
          <Chip
            key={option}
            label={t(`merchants.status.${option}`)}
            selected={status.includes(option)}
            onPress={() => navigation.setParams({ status: toListParam(xor(status, [option])) })}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen title={t('merchants.title')} toolbar={toolbar}>
      <PagedList
        list={merchants}
        renderItem={(merchant) => (
          <RowCard
            leading={<Avatar name={merchant.tradingName} />}
            title={merchant.tradingName}
            badge={<MerchantStatusPill status={merchant.status} />}
            meta={dotted(countryName(merchant.country), merchant.planName)}
            selected={merchant.id === selectedId}
            onPress={() => select(merchant.id)}
          />
        )}
        empty={
          isFiltered ? (
            <EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('kit.noMatchesHint')} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('merchants.empty')}
              hint={t('merchants.emptyHint')}
              action={<Button writes icon="add" label={t('merchants.add')} onPress={() => setAdding(true)} />}
            />
          )
        }
      />
      {Boolean(merchants.data?.length) && (
        <AddButton label={t('merchants.add')} onPress={() => setAdding(true)} />
      )}
      {isAdding && <AddMerchantSheet onClose={() => setAdding(false)} onAdded={select} />}
    </Screen>
  );
}
