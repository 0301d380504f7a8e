import { countryName, formatPhone, type MerchantDetail } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Fact, Hero, KycPill, Labelled, MerchantStatusPill, RowGroup, StatusPill } from '@/components';
import { formatDate } from '@/lib/dates';
import { dotted } from '@/lib/text';

export function OverviewTab({ merchant }: { merchant: MerchantDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <Hero
        label={t('merchants.merchant')}
        badge={<MerchantStatusPill status={merchant.status} />}
        title={merchant.tradingName}
        caption={dotted(
          countryName(merchant.country),
          t('merchants.since', { date: formatDate(merchant.createdAt) }),
        )}
      />
      <Labelled label={t('merchants.account')}>
        <RowGroup>
          <Fact label={t('merchants.fields.legalName')} value={merchant.legalName} />
          <Fact
            label={t('merchants.fields.listing')}
            value={
              <StatusPill
                tone={merchant.published ? 'success' : 'neutral'}
                label={t(merchant.published ? 'merchants.published' : 'merchants.unpublished')}
              />
            }
          />
          <Fact label={t('merchants.fields.kyc')} value={<KycPill status={merchant.kycStatus} />} />
          <Fact label={t('merchants.fields.plan')} value={merchant.planName} />
          <Fact copyable label={t('merchants.fields.id')} value={merchant.id} />
        </RowGroup>
      </Labelled>
      <Labelled label={t('merchants.contact')}>
        <RowGroup>
          <Fact copyable label={t('merchants.fields.email')} value={merchant.email} />
          <Fact
            copyable
            label={t('merchants.fields.phone')}
            value={merchant.phone && formatPhone(merchant.phone)}
          />
          <Fact label={t('merchants.fields.region')} value={merchant.region} />
        </RowGroup>
      </Labelled>
    </>
  );
}
