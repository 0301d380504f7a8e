import { type Technician, TechnicianFields } from '@payments-admin/contract';
import { t } from 'i18next';
import { installationsApi, techniciansApi } from '@/api/operations/operations.api';
import { Avatar, Hero, TextField, useSchemaForm } from '@/components';
import { formatDateTime } from '@/lib/dates';
import { RecordForm, type RecordFormProps, type RecordProps, RecordsScreen, Related } from '../records';
import { installationPill } from './InstallationsScreen';

const TechnicianFacts = ({ record: { id, name, region } }: RecordProps<Technician>) => (
  <>
    <Hero label={region} title={name} />
    <Related
      thing="installation"
      source={installationsApi}
      filters={{ technicianId: id }}
      row={(visit) => ({
        title: visit.merchantName,
        meta: formatDateTime(visit.scheduledAt),
        badge: installationPill(visit),
      })}
    />
  </>
);

function TechnicianForm(props: RecordFormProps<Technician>) {
  const { name = '', region = '' } = props.record ?? {};
  const form = useSchemaForm(TechnicianFields, { name, region });
  return (
    <RecordForm thing="technician" source={techniciansApi} form={form} {...props}>
      <TextField control={form.control} name="name" kind="name" label={t('records.name')} />
      <TextField
        control={form.control}
        name="region"
        kind="name"
        label={t('operations.technicians.region')}
      />
    </RecordForm>
  );
}

export const TechniciansScreen = () => (
  <RecordsScreen
    thing="technician"
    icon="construct-outline"
    source={techniciansApi}
    search={t('operations.technicians.search')}
    groupOf={({ region }) => region.toUpperCase()}
    row={({ name }) => ({ leading: <Avatar name={name} />, title: name })}
    Facts={TechnicianFacts}
    Form={TechnicianForm}
    remove={techniciansApi.remove}
  />
);
