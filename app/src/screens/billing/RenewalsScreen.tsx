import { type Renewal, RenewalDue } from '@payments-admin/contract';
import { t } from 'i18next';
import { renewalsApi } from '@/api/billing/billing.api';
import { ActionBar, Avatar, Button, Fact, Hero, RowGroup, StatusPill } from '@/components';
import { formatDate, formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { pathOfRecord } from '@/lib/record-paths';
import { useLinks } from '@/navigation/useLinks';
import { labelled, MerchantFact, type RecordProps, RecordsScreen, useMoney } from '../records';
import { ChargeBreakdown } from './ChargeBreakdown';

const overduePill = ({ overdue }: Renewal) =>
  overdue && <StatusPill label={t('billing.renewals.due.overdue')} tone="danger" />;

function RenewalFacts({ record: renewal }: RecordProps<Renewal>) {
  const { money } = useMoney();
  return (
    <>
      <Hero
        label={t('billing.renewals.dueOn', { date: formatDate(renewal.renewsAt) })}
        figure={money(renewal.amountMinor)}
        badge={overduePill(renewal)}
      />
      <RowGroup>
        <MerchantFact record={renewal} />
        <Fact
          label={t('billing.renewals.subscription')}
          value={t(`billing.renewals.status.${renewal.status}`)}
        />
      </RowGroup>
      <ChargeBreakdown {...renewal} />
    </>
  );
}

function OpenSubscription({ record }: RecordProps<Renewal>) {
  const open = useLinks().linkTo(`${pathOfRecord('merchant', record.merchantId)}?tab=subscription`);
  if (!open) return null;
  return (
    <ActionBar>
      <Button label={t('billing.renewals.open')} onPress={open} className="flex-1" />
    </ActionBar>
  );
}

export function RenewalsScreen() {
  const { money } = useMoney();
  return (
    <RecordsScreen
      readOnly
      thing="renewal"
      icon="repeat-outline"
      source={renewalsApi}
      chips={{
        param: 'due',
        options: labelled(RenewalDue.options, (due) => t(`billing.renewals.due.${due}`)),
      }}
      groupOf={(renewal) => formatDay(renewal.renewsAt)}
      row={(renewal) => ({
        leading: <Avatar name={renewal.merchantName} />,
        title: renewal.merchantName,
        value: money(renewal.amountMinor),
        meta: dotted(renewal.planName, renewal.couponCode),
        badge: overduePill(renewal),
      })}
      Facts={RenewalFacts}
      Actions={OpenSubscription}
    />
  );
}
