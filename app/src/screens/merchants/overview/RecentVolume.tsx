import { formatMoney } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { BlocksSkeleton, Fact, Labelled, QueryView, RowGroup } from '@/components';
import { useRecentVolume } from '@/hooks/useProfile';
import { formatCount, formatPercent } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';

/** A row for each currency that the merchant has taken lately, and how many of its payments succeed. */
export function RecentVolume({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const payments = `/transactions?merchantId=${merchantId}&period=30d`;
  return (
    <Labelled label={t('profile.volume.title')}>
      <QueryView quiet query={useRecentVolume(merchantId)} skeleton={<BlocksSkeleton heights={[98]} />}>
        {({ items, successRate, failedCount }) => (
          <RowGroup>
            {items.length === 0 && <Fact label={t('profile.volume.none')} value={null} />}
            {items.map(({ currency, volumeMinor, txCount }) => (
              <Fact
                key={currency}
                label={t('profile.volume.count', { count: txCount, shown: formatCount(txCount) })}
                value={formatMoney(volumeMinor, currency)}
                onPress={linkTo(`${payments}&currency=${currency}`)}
              />
            ))}
            {successRate !== null && (
              <Fact
                label={t('profile.volume.successRate')}
                value={dotted(
                  formatPercent(successRate),
                  failedCount > 0 && t('profile.volume.failed', { shown: formatCount(failedCount) }),
                )}
                onPress={linkTo(failedCount > 0 ? `${payments}&status=failed` : payments)}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Labelled>
  );
}
