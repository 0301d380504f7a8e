import { useTranslation } from 'react-i18next';
import { QueryView, Screen, ScrollBody, shownData } from '@/components';
import { useCase } from '@/hooks/useCompliance';
import { UndeliveredBanner } from '../commands/UndeliveredBanner';
import { CaseDecision } from './CaseDecision';
import { CaseRecord } from './CaseRecord';
import { NewsActions } from './LaterArrivals';

export function CasePane({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useCase(id);
  const record = shownData(query);

  return (
    <Screen title={t('compliance.case')} subtitle={record?.merchantName}>
      <ScrollBody onRefresh={query.refetch}>
        <UndeliveredBanner targetType="case" targetId={id} />
        <QueryView query={query}>{(loaded) => <CaseRecord record={loaded} />}</QueryView>
      </ScrollBody>
      {record && <CaseDecision record={record} />}
      {record && <NewsActions record={record} />}
    </Screen>
  );
}
