import { Email, formatBps, type Partner, PartnerFields } from '@payments-admin/contract';
import { t } from 'i18next';
import { partnersApi, payoutsApi, tiersApi } from '@/api/growth/growth.api';
import {
  Avatar,
  Banner,
  Button,
  Fact,
  Hero,
  RowGroup,
  StatusPill,
  TextField,
  useSchemaForm,
} from '@/components';
import { formatDate } from '@/lib/dates';
import { useLinks } from '@/navigation/useLinks';
import {
  blankAsNull,
  RecordActions,
  RecordField,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  Related,
  useMoney,
} from '../../records';
import { PayoutForm, payoutPill } from './PayoutsScreen';

function PartnerFacts({ record: partner }: RecordProps<Partner>) {
  const { money } = useMoney();
  const { open } = useLinks();
  return (
    <>
      {partner.openFlags > 0 && (
        <Banner
          tone="warning"
          message={t('referrals.partners.blocked', { count: partner.openFlags })}
          action={
            <Button
              compact
              variant="outlined"
              label={t('referrals.partners.review')}
              onPress={() => open('FraudFlags', { partnerId: partner.id })}
            />
          }
        />
      )}
      <Hero
        label={t('referrals.partners.balance')}
        figure={money(partner.balanceMinor)}
        title={partner.name}
      />
      <RowGroup>
        <Fact label={t('referrals.partners.tier')} value={partner.tierName} />
        <Fact label={t('referrals.partners.earned')} value={money(partner.earnedMinor)} />
        <Fact copyable label={t('records.email')} value={partner.email} />
      </RowGroup>
      <Related
        thing="payout"
        source={payoutsApi}
        filters={{ partnerId: partner.id }}
        row={(payout) => ({
          title: money(payout.amountMinor),
          meta: formatDate(payout.createdAt),
          badge: payoutPill(payout),
        })}
      />
    </>
  );
}

const PartnerActions = ({ record: partner }: RecordProps<Partner>) => (
  <RecordActions
    actions={[
      {
        label: t('referrals.payouts.record'),
        disabled: partner.openFlags > 0 || partner.balanceMinor <= 0,
        sheet: ({ onClose }) => <PayoutForm partner={partner} onClose={onClose} />,
      },
    ]}
  />
);

const PartnerSchema = PartnerFields.extend({ email: blankAsNull(Email) });

function PartnerForm(props: RecordFormProps<Partner>) {
  const { name = '', email, tierId = null, tierName } = props.record ?? {};
  const form = useSchemaForm(PartnerSchema, { name, email: email ?? '', tierId });
  const { control } = form;
  return (
    <RecordForm thing="partner" source={partnersApi} form={form} {...props}>
      <TextField control={control} name="name" kind="name" label={t('records.name')} />
      <TextField control={control} name="email" kind="email" optional label={t('records.email')} />
      <RecordField
        control={control}
        name="tierId"
        optional
        label={t('referrals.partners.tier')}
        thing="tier"
        source={tiersApi}
        initialName={tierName}
        describe={({ params }) => `${t('referrals.tiers.commission')} ${formatBps(params.commissionBps)}%`}
      />
    </RecordForm>
  );
}

export function PartnersScreen() {
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="partner"
      icon="people-outline"
      source={partnersApi}
      search={t('referrals.partners.search')}
      row={(partner) => ({
        leading: <Avatar name={partner.name} />,
        title: partner.name,
        value: money(partner.balanceMinor),
        meta: partner.tierName ?? t('referrals.partners.noTier'),
        badge: partner.openFlags > 0 && <StatusPill label={t('referrals.partners.flagged')} tone="danger" />,
      })}
      Facts={PartnerFacts}
      Actions={PartnerActions}
      Form={PartnerForm}
    />
  );
}
