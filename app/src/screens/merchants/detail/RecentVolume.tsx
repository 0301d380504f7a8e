import { formatMoney } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { BlocksSkeleton, Fact, Labelled, MenuRow, QueryView, RowGroup } from '@/components';
import { useRecentVolume } from '@/hooks/useProfile';
import { formatCount } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';

/** A row for each currency that the merchant has taken lately. */
export function RecentVolume({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { open } = useLinks();
  return (
    <Labelled label={t('profile.volume.title')}>
      <QueryView quiet query={useRecentVolume(merchantId)} skeleton={<BlocksSkeleton heights={[110]} />}>
        {(volumes) => (
          <RowGroup>
            {volumes.length === 0 && <Fact label={t('profile.volume.none')} value={null} />}
            {volumes.map(({ currency, volumeMinor, txCount }) => (
              <Fact
                key={currency}
                label={t('profile.volume.count', { count: txCount, shown: formatCount(txCount) })}
                value={formatMoney(volumeMinor, currency)}
              />
            ))}
            <MenuRow
              icon="card-outline"
              title={t('profile.volume.transactions')}
              onPress={() => open('Transactions', { merchantId })}
            />
          </RowGroup>
        )}
      </QueryView>
    </Labelled>
  );
}
