import { type Plan, PlanFields, PlanInterval, typedAmount } from '@payments-admin/contract';
import { t } from 'i18next';
import { AmountField, Hero, SelectField, SwitchField, TextField, useSchemaForm } from '@/components';
import { useSubscriptionService } from '@/services/subscriptions';
import {
  labelled,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  useMoney,
} from '../records';
import { activeChips, activePill } from './offer';
import { priceWarning } from './price-warning';

const intervalName = (interval: PlanInterval): string => t(`billing.interval.${interval}`);

function PlanFacts({ record: plan }: RecordProps<Plan>) {
  const { money } = useMoney();
  return (
    <Hero
      label={intervalName(plan.interval)}
      figure={money(plan.priceMinor)}
      title={plan.name}
      badge={activePill(plan)}
    />
  );
}

function PlanForm(props: RecordFormProps<Plan>) {
  const { name = '', priceMinor, interval = 'month', active = true } = props.record ?? {};
  const { currency, asTyped } = useMoney();
  const form = useSchemaForm(PlanFields.extend({ priceMinor: typedAmount(currency) }), {
    name,
    priceMinor: asTyped(priceMinor),
    interval,
    active,
  });
  const { control } = form;
  return (
    <RecordForm
      thing="plan"
      source={useSubscriptionService().plans}
      form={form}
      warn={priceWarning('planId', props.record)}
      {...props}
    >
      <TextField control={control} name="name" label={t('records.name')} />
      <AmountField control={control} name="priceMinor" label={t('records.price')} currency={currency} />
      <SelectField
        control={control}
        name="interval"
        label={t('billing.billing')}
        options={labelled(PlanInterval.options, intervalName)}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('billing.active')}
        hint={t('billing.activeHint')}
      />
    </RecordForm>
  );
}

export function PlansScreen() {
  const { plans } = useSubscriptionService();
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="plan"
      icon="layers-outline"
      source={plans}
      chips={activeChips()}
      row={(plan) => ({
        title: plan.name,
        value: money(plan.priceMinor),
        meta: intervalName(plan.interval),
        badge: activePill(plan),
      })}
      Facts={PlanFacts}
      Form={PlanForm}
      remove={plans.remove}
    />
  );
}
