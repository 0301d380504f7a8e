import { countryName, formatPhone } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Fact,
  Hero,
  KycPill,
  Labelled,
  MerchantStatusPill,
  Notes,
  RowGroup,
  StatusPill,
  Stepper,
} from '@/components';
import { call, writeTo } from '@/lib/contact';
import { formatDate } from '@/lib/dates';
import { describeStep, LAST_STEP, REGISTRATION_STEPS, stepReached } from '@/lib/registration';
import { dotted } from '@/lib/text';
import { LatestPayments } from './LatestPayments';
import { RecentVolume } from './RecentVolume';
import { type OverviewProps, Situation } from './Situation';

export function OverviewTab({ merchant, onTabChange }: OverviewProps) {
  const { t } = useTranslation();
  const { email, phone } = merchant;
  const step = stepReached(merchant.status, merchant.registrationStep);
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
      <Situation merchant={merchant} onTabChange={onTabChange} />
      <RecentVolume merchantId={merchant.id} />
      <LatestPayments merchantId={merchant.id} />
      <Notes on="merchant" id={merchant.id} />
      <Labelled label={t('merchants.contact')}>
        <RowGroup>
          <Fact copyable label={t('merchants.fields.email')} value={email} onPress={() => writeTo(email)} />
          <Fact
            copyable
            label={t('merchants.fields.phone')}
            value={phone && formatPhone(phone)}
            onPress={phone ? () => call(phone) : undefined}
          />
          <Fact label={t('merchants.fields.region')} value={merchant.region} />
        </RowGroup>
      </Labelled>
      <Labelled label={t('profile.registration.title')}>
        <Card className="px-1 pb-3">
          <Stepper
            aria-label={describeStep(step)}
            labels={REGISTRATION_STEPS.map((name) => t(`profile.registration.steps.${name}`))}
            done={step === LAST_STEP ? REGISTRATION_STEPS.length : step}
          />
        </Card>
      </Labelled>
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
    </>
  );
}
