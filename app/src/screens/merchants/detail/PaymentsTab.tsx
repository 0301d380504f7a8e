import type { MerchantDetail } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState, Fact, Labelled, RowGroup, StatusPill } from '@/components';
import { PaymentLinks } from '../payment-links/PaymentLinks';

export function PaymentsTab({ merchant: { id, paymentSetup } }: { merchant: MerchantDetail }) {
  const { t } = useTranslation();
  const pill = (isEnabled: boolean) => (
    <StatusPill
      tone={isEnabled ? 'success' : 'warning'}
      label={t(isEnabled ? 'profile.setup.on' : 'profile.setup.off')}
    />
  );

  return (
    <>
      {paymentSetup ? (
        <Labelled label={t('profile.setup.title')}>
          <RowGroup>
            <Fact copyable label={t('profile.setup.account')} value={paymentSetup.processorAccountId} />
            <Fact label={t('profile.setup.charges')} value={pill(paymentSetup.chargesEnabled)} />
            <Fact label={t('profile.setup.payouts')} value={pill(paymentSetup.payoutsEnabled)} />
          </RowGroup>
        </Labelled>
      ) : (
        <EmptyState
          icon="card-outline"
          title={t('profile.setup.empty')}
          hint={t('profile.setup.emptyHint')}
        />
      )}
      <PaymentLinks merchantId={id} />
    </>
  );
}
