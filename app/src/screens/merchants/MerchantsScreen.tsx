import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useRememberMerchant } from '@/hooks/useRecents';
import { ListDetail } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { MerchantProfile } from './detail/MerchantProfile';
import { MerchantList } from './list/MerchantList';

function RememberedProfile(props: ComponentProps<typeof MerchantProfile>) {
  useRememberMerchant(props.id);
  return <MerchantProfile {...props} />;
}

export function MerchantsScreen({ navigation, route }: ScreenProps<'Merchants'>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<MerchantList navigation={navigation} route={route} />}
      detail={(id) => (
        <RememberedProfile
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
