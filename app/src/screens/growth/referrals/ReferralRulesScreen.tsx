import {
  AmountMinor,
  type ReferralRule,
  ReferralRuleFields,
  RewardTrigger,
  RuleParams,
  typedAmount,
} from '@payments-admin/contract';
import { t } from 'i18next';
import { referralRulesApi } from '@/api/growth/growth.api';
import { AmountField, Fact, Hero, RowGroup, SelectField, TextField, useSchemaForm } from '@/components';
import {
  labelled,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  typedCount,
  useMoney,
} from '../../records';

type Trigger = ReferralRule['params']['trigger'];

const triggerName = (trigger: Trigger): string => t(`referrals.rules.triggers.${trigger}`);

function RuleFacts({ record: { name, params } }: RecordProps<ReferralRule>) {
  const { money } = useMoney();
  return (
    <>
      <Hero label={t('referrals.rules.reward')} figure={money(params.rewardMinor)} title={name} />
      <RowGroup>
        <Fact label={t('referrals.rules.trigger')} value={triggerName(params.trigger)} />
        <Fact label={t('referrals.rules.holdDays')} value={params.holdDays} />
      </RowGroup>
    </>
  );
}

function RuleForm(props: RecordFormProps<ReferralRule>) {
  const { name = '', params } = props.record ?? {};
  const { currency, asTyped } = useMoney();
  const schema = ReferralRuleFields.extend({
    params: RuleParams.extend({
      rewardMinor: typedAmount(currency).pipe(AmountMinor),
      holdDays: typedCount(RuleParams.shape.holdDays),
    }),
  });
  const form = useSchemaForm(schema, {
    name,
    params: {
      trigger: params?.trigger ?? 'first_payment',
      rewardMinor: asTyped(params?.rewardMinor),
      holdDays: String(params?.holdDays ?? 0),
    },
  });
  const { control } = form;
  return (
    <RecordForm thing="referral_rule" source={referralRulesApi} form={form} {...props}>
      <TextField control={control} name="name" label={t('records.name')} />
      <SelectField
        control={control}
        name="params.trigger"
        label={t('referrals.rules.trigger')}
        options={labelled(RewardTrigger.options, triggerName)}
      />
      <AmountField
        control={control}
        name="params.rewardMinor"
        label={t('referrals.rules.reward')}
        currency={currency}
      />
      <TextField
        control={control}
        name="params.holdDays"
        kind="integer"
        label={t('referrals.rules.holdDays')}
        hint={t('referrals.rules.holdHint')}
      />
    </RecordForm>
  );
}

export function ReferralRulesScreen() {
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="referral_rule"
      icon="git-branch-outline"
      source={referralRulesApi}
      row={({ name, params }) => ({
        title: name,
        value: money(params.rewardMinor),
        meta: triggerName(params.trigger),
      })}
      Facts={RuleFacts}
      Form={RuleForm}
      remove={referralRulesApi.remove}
      formatChange={(field, value) => (field === 'trigger' ? triggerName(value as Trigger) : undefined)}
    />
  );
}
