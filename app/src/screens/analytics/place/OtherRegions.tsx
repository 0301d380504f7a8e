import { OTHER_REGIONS } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PagedList, SearchField, SectionLabel, Text } from '@/components';
import { useOtherRegions } from '@/hooks/useGeography';
import { refOf, regionsText } from '@/lib/geo/places';
import { LONGEST_PLACE_NAME } from '../geography/TableControls';
import { useGeographyView } from '../view';
import { ActivityRow } from './ActivityRow';

/** The regions that are folded into one row of a country. */
export function OtherRegions({ country }: { country: string }) {
  const { t } = useTranslation();
  const { scope, regionSearch, change, openPlace } = useGeographyView();
  const regions = useOtherRegions({ ...scope, country, q: regionSearch });
  const total = regions.firstPage?.total;

  return (
    <>
      <View className="px-4 pt-3">
        <SearchField
          label={t('geography.place.findRegion')}
          value={regionSearch}
          maxLength={LONGEST_PLACE_NAME}
          onSearch={(text) => change({ find: text || undefined })}
        />
      </View>
      <PagedList
        list={regions}
        keyOf={(row) => refOf(row).region}
        header={
          total ? (
            <View className="gap-1 pl-1">
              <SectionLabel>{regionsText(total)}</SectionLabel>
              <Text variant="caption">{t('geography.place.otherRegionsHint')}</Text>
            </View>
          ) : null
        }
        renderItem={(row) => (
          <ActivityRow
            title={refOf(row).region}
            activity={row}
            currency={row.currency}
            onPress={() => openPlace(refOf(row), { via: OTHER_REGIONS, find: regionSearch })}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('geography.noMatch')}
            hint={t('geography.noMatchHint', scope)}
          />
        }
      />
    </>
  );
}
