import type { KycStatus, MerchantStatus } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme';
import { StatusPill } from './StatusPill';

const MERCHANT_TONES: Record<MerchantStatus, Tone> = {
  draft: 'neutral',
  registered: 'info',
  active: 'success',
  suspended: 'warning',
  closed: 'danger',
};

const KYC_TONES: Record<KycStatus, Tone> = {
  not_started: 'neutral',
  submitted: 'info',
  in_review: 'warning',
  approved: 'success',
  rejected: 'danger',
};

export function MerchantStatusPill({ status }: { status: MerchantStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={MERCHANT_TONES[status]} label={t(`merchants.status.${status}`)} />;
}

export function KycPill({ status }: { status: KycStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={KYC_TONES[status]} label={t(`merchants.kyc.${status}`)} />;
}
