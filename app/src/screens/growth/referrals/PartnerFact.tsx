import { t } from 'i18next';
import { Fact } from '@/components';
import { useLinks } from '@/navigation/useLinks';
import type { RecordProps } from '../../records';

export function PartnerFact({ record }: RecordProps<{ partnerId: string; partnerName: string }>) {
  const { open } = useLinks();
  return (
    <Fact
      label={t('referrals.partner')}
      value={record.partnerName}
      onPress={() => open('Partners', { id: record.partnerId })}
    />
  );
}
