import { useTranslation } from 'react-i18next';
import { ListDetail } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { CasePane } from './CasePane';
import { CaseQueues } from './CaseQueues';

export function ComplianceScreen(props: ScreenProps<'Compliance'>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<CaseQueues {...props} />}
      detail={(id) => <CasePane id={id} />}
      placeholder={{
        icon: 'shield-checkmark-outline',
        title: t('compliance.choose'),
        hint: t('compliance.chooseHint'),
      }}
    />
  );
}
