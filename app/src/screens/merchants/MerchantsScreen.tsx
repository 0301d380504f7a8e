import { useTranslation } from 'react-i18next';
import { ListDetail } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { MerchantProfile } from './detail/MerchantProfile';
import { MerchantList } from './list/MerchantList';

export function MerchantsScreen({ navigation, route }: ScreenProps<'Merchants'>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<MerchantList navigation={navigation} route={route} />}
      detail={(id) => (
        <MerchantProfile
          id={id}
          tab={route.params?.tab}
          onTabChange={(tab) => navigation.setParams({ tab })}
        />
      )}
      placeholder={{
        icon: 'storefront-outline',
        title: t('merchants.choose'),
        hint: t('merchants.chooseHint'),
      }}
    />
  );
}
