import { AuditFilters } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { auditApi } from '@/api/audit/audit.api';
import { EmptyState, ExportButton, IconTile, PagedList, RowCard, Screen, Text } from '@/components';
import { useAuditLog } from '@/hooks/useAudit';
import { amountOf, authorOf, headlineOf } from '@/lib/audit-words';
import { formatDay, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { ListDetail, useSelection } from '@/navigation/ListDetail';
import { useSignedIn } from '@/stores/session';
import { useLinkParams } from '../records/useLinkParams';
import { AuditFilterBar } from './AuditFilterBar';
import { AuditPane, targetOf } from './AuditPane';

function AuditList() {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const { selectedId, select } = useSelection();
  const [params, setParams] = useLinkParams();
  const filters = AuditFilters.safeParse(params).data ?? {};
  const log = useAuditLog(filters);

  return (
    <Screen
      title={t('audit.title')}
      actions={<ExportButton call={auditApi.exportCsv} input={filters} disabled={!log.data?.length} />}
      toolbar={<AuditFilterBar filters={filters} onChange={setParams} />}
    >
      <PagedList
        list={log}
        groupOf={({ at }) => formatDay(at)}
        renderItem={(entry) => {
          const { icon, tone, title } = headlineOf(entry.action);
          return (
            <RowCard
              leading={<IconTile name={icon} tone={tone} />}
              title={title}
              value={amountOf(entry, currency)}
              meta={entry.targetId !== entry.adminId && targetOf(entry)}
              selected={String(entry.id) === selectedId}
              onPress={() => select(String(entry.id))}
            >
              <Text variant="caption">{dotted(authorOf(entry), formatTime(entry.at))}</Text>
            </RowCard>
          );
        }}
        empty={
          Object.values(filters).some(Boolean) ? (
            <EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('audit.noMatchesHint')} />
          ) : (
            <EmptyState icon="reader-outline" title={t('audit.empty')} hint={t('audit.about')} />
          )
        }
      />
    </Screen>
  );
}

export function AuditScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<AuditList />}
      detail={(id) => <AuditPane id={id} />}
      placeholder={{ icon: 'reader-outline', title: t('records.choose'), hint: t('audit.about') }}
    />
  );
}
