import {
  AmountMinor,
  type Campaign,
  CampaignFields,
  CampaignParams,
  endsAfterStart,
  typedAmount,
} from '@payments-admin/contract';
import { t } from 'i18next';
import { campaignsApi } from '@/api/growth/growth.api';
import {
  AmountField,
  DateField,
  Fact,
  Hero,
  RowGroup,
  StatusPill,
  TextField,
  useSchemaForm,
} from '@/components';
import { dayOf, formatDate } from '@/lib/dates';
import { RecordForm, type RecordFormProps, type RecordProps, RecordsScreen, useMoney } from '../../records';

const TONES = { upcoming: 'info', running: 'success', ended: 'neutral' } as const;

function standingOf({ params: { startsOn, endsOn } }: Campaign): keyof typeof TONES {
  if (dayOf() < startsOn) return 'upcoming';
  return endsOn !== null && endsOn < dayOf() ? 'ended' : 'running';
}

function pill(campaign: Campaign) {
  const standing = standingOf(campaign);
  return <StatusPill label={t(`referrals.campaigns.standing.${standing}`)} tone={TONES[standing]} />;
}

function timing(campaign: Campaign): string {
  const { startsOn, endsOn } = campaign.params;
  return endsOn === null || standingOf(campaign) === 'upcoming'
    ? t('referrals.campaigns.from', { date: formatDate(startsOn) })
    : t('referrals.campaigns.until', { date: formatDate(endsOn) });
}

function CampaignFacts({ record: campaign }: RecordProps<Campaign>) {
  const { money } = useMoney();
  const { bonusMinor, startsOn, endsOn } = campaign.params;
  return (
    <>
      <Hero
        label={t('referrals.campaigns.bonus')}
        figure={money(bonusMinor)}
        title={campaign.name}
        badge={pill(campaign)}
      />
      <RowGroup>
        <Fact label={t('referrals.campaigns.startsOn')} value={formatDate(startsOn)} />
        <Fact
          label={t('referrals.campaigns.endsOn')}
          value={endsOn ? formatDate(endsOn) : t('referrals.campaigns.noEnd')}
        />
      </RowGroup>
    </>
  );
}

function CampaignForm(props: RecordFormProps<Campaign>) {
  const { name = '', params } = props.record ?? {};
  const { currency, asTyped } = useMoney();
  const schema = CampaignFields.extend({
    params: CampaignParams.extend({ bonusMinor: typedAmount(currency).pipe(AmountMinor) }).check(
      endsAfterStart,
    ),
  });
  const form = useSchemaForm(schema, {
    name,
    params: { startsOn: dayOf(), endsOn: null, ...params, bonusMinor: asTyped(params?.bonusMinor) },
  });
  const { control } = form;
  return (
    <RecordForm thing="campaign" source={campaignsApi} form={form} {...props}>
      <TextField control={control} name="name" label={t('records.name')} />
      <AmountField
        control={control}
        name="params.bonusMinor"
        label={t('referrals.campaigns.bonus')}
        currency={currency}
      />
      <DateField control={control} name="params.startsOn" label={t('referrals.campaigns.startsOn')} />
      <DateField control={control} name="params.endsOn" optional label={t('referrals.campaigns.endsOn')} />
    </RecordForm>
  );
}

export function CampaignsScreen() {
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="campaign"
      icon="megaphone-outline"
      source={campaignsApi}
      search={t('records.searchNames')}
      row={(campaign) => ({
        title: campaign.name,
        value: money(campaign.params.bonusMinor),
        meta: timing(campaign),
        badge: pill(campaign),
      })}
      Facts={CampaignFacts}
      Form={CampaignForm}
      remove={campaignsApi.remove}
    />
  );
}
