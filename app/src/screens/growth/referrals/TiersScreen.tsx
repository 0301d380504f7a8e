import { formatBps, type Tier, TierFields, TierParams, TypedPercent } from '@payments-admin/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { partnersApi, tiersApi } from '@/api/growth/growth.api';
import { Hero, TextField, useSchemaForm } from '@/components';
import {
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  Related,
  typedCount,
  useMoney,
} from '../../records';

const percent = (bps: number): string => `${formatBps(bps)}%`;

const entry = ({ params: { minReferrals } }: Tier): string =>
  minReferrals === 0 ? t('referrals.tiers.open') : t('referrals.tiers.from', { count: minReferrals });

function TierFacts({ record: tier }: RecordProps<Tier>) {
  const { money } = useMoney();
  return (
    <>
      <Hero
        label={t('referrals.tiers.commission')}
        figure={percent(tier.params.commissionBps)}
        title={tier.name}
        caption={entry(tier)}
      />
      <Related
        thing="partner"
        source={partnersApi}
        filters={{ tierId: tier.id }}
        row={({ name, balanceMinor }) => ({ title: name, value: money(balanceMinor) })}
      />
    </>
  );
}

const TierSchema = TierFields.extend({
  params: z.object({ commissionBps: TypedPercent, minReferrals: typedCount(TierParams.shape.minReferrals) }),
});

function TierForm(props: RecordFormProps<Tier>) {
  const { name = '', params } = props.record ?? {};
  const form = useSchemaForm(TierSchema, {
    name,
    params: {
      commissionBps: params ? formatBps(params.commissionBps) : '',
      minReferrals: String(params?.minReferrals ?? 0),
    },
  });
  const { control } = form;
  return (
    <RecordForm thing="tier" source={tiersApi} form={form} {...props}>
      <TextField control={control} name="name" label={t('records.name')} />
      <TextField
        control={control}
        name="params.commissionBps"
        kind="decimal"
        label={t('referrals.tiers.commissionField')}
      />
      <TextField
        control={control}
        name="params.minReferrals"
        kind="integer"
        label={t('referrals.tiers.minReferrals')}
      />
    </RecordForm>
  );
}

export const TiersScreen = () => (
  <RecordsScreen
    thing="tier"
    icon="podium-outline"
    source={tiersApi}
    row={(tier) => ({ title: tier.name, value: percent(tier.params.commissionBps), meta: entry(tier) })}
    Facts={TierFacts}
    Form={TierForm}
    remove={tiersApi.remove}
  />
);
