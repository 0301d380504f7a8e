import { formatPhone, type Lead, LeadFields, LeadSource, LeadStatus } from '@payments-admin/contract';
import { t } from 'i18next';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { leadsApi } from '@/api/growth/growth.api';
import {
  Avatar,
  Button,
  Fact,
  FormSheet,
  Hero,
  RowGroup,
  SegmentedControl,
  StatusPill,
  useSchemaForm,
} from '@/components';
import { useRecordWrite } from '@/hooks/useRecords';
import { useSeen } from '@/hooks/useSeen';
import { call, writeTo } from '@/lib/contact';
import { formatDateTime, formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { labelled, Passage, RecordActions, type RecordProps, RecordsScreen } from '../records';

const TONES = { new: 'info', contacted: 'warning', won: 'success', lost: 'neutral' } as const;

const statusName = (status: LeadStatus): string => t(`growth.leads.status.${status}`);
const sourceName = (source: Lead['source']): string => t(`growth.leads.source.${source}`);
const pill = ({ status }: Lead) => <StatusPill label={statusName(status)} tone={TONES[status]} />;

const LeadFacts = ({ record: lead }: RecordProps<Lead>) => (
  <>
    <Hero
      label={t('growth.leads.from', { source: sourceName(lead.source) })}
      title={lead.name}
      caption={lead.company ?? undefined}
      badge={pill(lead)}
    />
    <View className="flex-row gap-3">
      {lead.phone && (
        <Button
          variant="tonal"
          icon="call-outline"
          label={t('growth.leads.call')}
          onPress={() => call(lead.phone ?? '')}
          className="flex-1"
        />
      )}
      <Button
        variant="tonal"
        icon="mail-outline"
        label={t('growth.leads.write')}
        onPress={() => writeTo(lead.email)}
        className="flex-1"
      />
    </View>
    <RowGroup>
      <Fact copyable label={t('records.email')} value={lead.email} />
      <Fact copyable label={t('growth.leads.phone')} value={lead.phone && formatPhone(lead.phone)} />
      <Fact label={t('growth.leads.received')} value={formatDateTime(lead.createdAt)} />
    </RowGroup>
    <Passage label={t('growth.leads.message')} text={lead.message} />
  </>
);

function StatusSheet({ record: lead, onClose }: RecordProps<Lead> & { onClose(): void }) {
  const form = useSchemaForm(LeadFields, { status: lead.status });
  const { field } = useController({ control: form.control, name: 'status' });
  const seen = useSeen(lead, { targetType: 'lead', targetId: lead.id });
  const save = useRecordWrite(leadsApi, leadsApi.edit);
  return (
    <FormSheet
      form={form}
      title={t('growth.leads.changeStatus')}
      subtitle={lead.name}
      savedMessage={t('kit.saved')}
      seen={seen}
      onSubmit={(fields) => save.mutateAsync({ ...fields, id: lead.id, version: seen.record.version })}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('records.status')}
        options={labelled(LeadStatus.options, statusName)}
        value={field.value}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}

const LeadActions = ({ record }: RecordProps<Lead>) => (
  <RecordActions
    actions={[
      {
        label: t('growth.leads.changeStatus'),
        sheet: ({ onClose }) => <StatusSheet record={record} onClose={onClose} />,
      },
    ]}
  />
);

export const LeadsScreen = () => (
  <RecordsScreen
    thing="lead"
    icon="magnet-outline"
    source={leadsApi}
    search={t('growth.leads.search')}
    tabs={{ param: 'source', options: labelled(LeadSource.options, sourceName) }}
    chips={{ param: 'status', options: labelled(LeadStatus.options, statusName) }}
    groupOf={(lead) => formatDay(lead.createdAt)}
    row={(lead) => ({
      leading: <Avatar name={lead.name} />,
      title: lead.name,
      meta: dotted(sourceName(lead.source), lead.company ?? lead.email),
      badge: pill(lead),
    })}
    Facts={LeadFacts}
    Actions={LeadActions}
  />
);
