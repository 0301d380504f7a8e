import { type Installation, InstallationStatus, isOverdue, NewInstallation } from '@payments-admin/contract';
import { t } from 'i18next';
import { installationsApi, techniciansApi } from '@/api/operations/operations.api';
import {
  Avatar,
  DateField,
  Fact,
  Hero,
  MerchantField,
  RowGroup,
  StatusPill,
  TextField,
  useSchemaForm,
} from '@/components';
import { dayOf, formatDateTime, formatDay, formatTime, instantOf } from '@/lib/dates';
import { useSignedIn } from '@/stores/session';
import {
  chosen,
  DecisionSheet,
  labelled,
  MerchantFact,
  Passage,
  type RecordAction,
  RecordActions,
  RecordField,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  typedTime,
} from '../records';

type Status = Installation['status'];

const TONES = { scheduled: 'info', done: 'success', cancelled: 'neutral' } as const;

const statusName = (status: Status): string => t(`operations.installations.status.${status}`);
const technicianOf = ({ technicianName }: Installation): string =>
  technicianName ?? t('operations.installations.unassigned');
export const installationPill = (visit: Installation) =>
  isOverdue(visit, new Date()) ? (
    <StatusPill label={t('operations.installations.overdue')} tone="danger" />
  ) : (
    <StatusPill label={statusName(visit.status)} tone={TONES[visit.status]} />
  );

const InstallationFacts = ({ record: visit }: RecordProps<Installation>) => (
  <>
    <Hero
      label={formatDateTime(visit.scheduledAt)}
      title={visit.merchantName}
      badge={installationPill(visit)}
    />
    <RowGroup>
      <MerchantFact record={visit} />
      <Fact label={t('operations.installations.technician')} value={technicianOf(visit)} />
    </RowGroup>
    <Passage label={t('records.notes')} text={visit.notes} />
  </>
);

function InstallationActions({ record: visit }: RecordProps<Installation>) {
  const action = (verb: 'complete' | 'cancel', status: Status): RecordAction => ({
    label: t(`operations.installations.${verb}`),
    destructive: verb === 'cancel',
    sheet: (sheet) => (
      <DecisionSheet
        thing="installation"
        source={installationsApi}
        record={visit}
        write={installationsApi.edit}
        outcome={{ status }}
        message={t(`operations.installations.${verb}Message`, { merchant: visit.merchantName })}
        confirmLabel={t('records.confirm')}
        savedMessage={statusName(status)}
        {...sheet}
      />
    ),
  });
  return (
    <RecordActions
      when={visit.status === 'scheduled'}
      actions={[action('cancel', 'cancelled'), action('complete', 'done')]}
    />
  );
}

const InstallationSchema = NewInstallation.extend({
  merchantId: chosen(),
  scheduledAt: chosen(),
  time: typedTime,
}).transform(({ scheduledAt, time, ...fields }) => ({
  ...fields,
  scheduledAt: instantOf(scheduledAt, time),
}));

function InstallationForm(props: RecordFormProps<Installation>) {
  const { record } = props;
  const { timeZone } = useSignedIn().info;
  const form = useSchemaForm(InstallationSchema, {
    merchantId: record?.merchantId ?? null,
    technicianId: record?.technicianId ?? null,
    scheduledAt: record ? dayOf(record.scheduledAt) : null,
    time: record ? formatTime(record.scheduledAt) : '09:00',
    notes: record?.notes ?? '',
  });
  const { control } = form;
  return (
    <RecordForm thing="installation" source={installationsApi} form={form} {...props}>
      <MerchantField
        control={control}
        name="merchantId"
        label={t('kit.merchant')}
        initialName={record?.merchantName}
      />
      <RecordField
        control={control}
        name="technicianId"
        optional
        label={t('operations.installations.technician')}
        thing="technician"
        source={techniciansApi}
        initialName={record?.technicianName}
        describe={({ region }) => region}
      />
      <DateField control={control} name="scheduledAt" label={t('operations.installations.date')} />
      <TextField
        control={control}
        name="time"
        kind="decimal"
        selectTextOnFocus
        label={t('operations.installations.time')}
        hint={t('operations.installations.timeHint', { timeZone })}
      />
      <TextField control={control} name="notes" optional multiline label={t('records.notes')} />
    </RecordForm>
  );
}

export const InstallationsScreen = () => (
  <RecordsScreen
    thing="installation"
    icon="calendar-outline"
    source={installationsApi}
    chips={{
      param: 'status',
      initial: 'scheduled',
      options: labelled(InstallationStatus.options, statusName),
    }}
    groupOf={(visit) => formatDay(visit.scheduledAt)}
    row={(visit) => ({
      leading: <Avatar name={visit.merchantName} />,
      title: visit.merchantName,
      value: formatTime(visit.scheduledAt),
      meta: technicianOf(visit),
      badge: installationPill(visit),
    })}
    Facts={InstallationFacts}
    Actions={InstallationActions}
    Form={InstallationForm}
    isFinal={({ status }) => status !== 'scheduled'}
    formatChange={(field, value) => (field === 'scheduledAt' ? formatDateTime(String(value)) : undefined)}
  />
);
