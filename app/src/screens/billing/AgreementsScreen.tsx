import { type Agreement, AgreementFields, AgreementKind } from '@payments-admin/contract';
import { t } from 'i18next';
import { agreementsApi } from '@/api/billing/billing.api';
import { DateField, Hero, SelectField, StatusPill, TextField, useSchemaForm } from '@/components';
import { dayOf, formatDate } from '@/lib/dates';
import { dotted } from '@/lib/text';
import {
  chosenDay,
  labelled,
  Passage,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
} from '../records';

const TONES = { scheduled: 'info', current: 'success', superseded: 'neutral' } as const;

const kindName = (kind: Agreement['kind']): string => t(`billing.agreements.kind.${kind}`);
const versionName = ({ version }: Agreement): string => t('billing.agreements.version', { version });
const since = ({ effectiveAt }: Agreement): string =>
  t('billing.agreements.from', { date: formatDate(effectiveAt) });
const pill = ({ standing }: Agreement) => (
  <StatusPill label={t(`billing.agreements.standing.${standing}`)} tone={TONES[standing]} />
);

const AgreementFacts = ({ record }: RecordProps<Agreement>) => (
  <>
    <Hero
      label={kindName(record.kind)}
      title={versionName(record)}
      caption={since(record)}
      badge={pill(record)}
    />
    <Passage label={t('billing.agreements.body')} text={record.body} />
  </>
);

function AgreementForm(props: RecordFormProps<Agreement>) {
  const { record } = props;
  const form = useSchemaForm(AgreementFields.extend({ effectiveAt: chosenDay(record?.effectiveAt) }), {
    kind: record?.kind ?? 'agreement',
    version: record?.version ?? '',
    effectiveAt: record ? dayOf(record.effectiveAt) : null,
    body: record?.body ?? '',
  });
  const { control } = form;
  return (
    <RecordForm
      thing="agreement"
      source={agreementsApi}
      form={form}
      warn={({ effectiveAt }) =>
        new Date(effectiveAt) <= new Date() ? t('billing.agreements.atOnce') : undefined
      }
      {...props}
    >
      <SelectField
        control={control}
        name="kind"
        label={t('billing.agreements.document')}
        options={labelled(AgreementKind.options, kindName)}
      />
      <TextField control={control} name="version" label={t('records.version')} autoCorrect={false} />
      <DateField
        control={control}
        name="effectiveAt"
        label={t('billing.agreements.effectiveAt')}
        hint={t('billing.agreements.effectiveHint')}
      />
      <TextField control={control} name="body" label={t('billing.agreements.body')} multiline />
    </RecordForm>
  );
}

export const AgreementsScreen = () => (
  <RecordsScreen
    thing="agreement"
    icon="document-text-outline"
    source={agreementsApi}
    chips={{ param: 'kind', options: labelled(AgreementKind.options, kindName) }}
    row={(agreement) => ({
      title: versionName(agreement),
      meta: dotted(kindName(agreement.kind), formatDate(agreement.effectiveAt)),
      badge: pill(agreement),
    })}
    Facts={AgreementFacts}
    Form={AgreementForm}
    remove={agreementsApi.remove}
    isFinal={({ standing }) => standing !== 'scheduled'}
    formatChange={(field, value) =>
      field === 'body' ? t('billing.agreements.length', { count: String(value).length }) : undefined
    }
  />
);
