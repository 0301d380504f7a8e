import type { MerchantDetail } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/refusal';
import { Labelled, MenuRow, RowGroup, shownData, Spinner } from '@/components';
import { useSituation } from '@/hooks/useSituation';
import { useLinks } from '@/navigation/useLinks';
import { findingsOf } from './findings';

export interface OverviewProps {
  merchant: MerchantDetail;
  onTabChange(tab: string): void;
}

/** Why the merchant may not be working. Each line opens its record. */
export function Situation({ merchant, onTabChange }: OverviewProps) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const reads = useSituation(merchant.id);
  const findings = findingsOf(merchant, {
    subscription: shownData(reads.subscription),
    devices: shownData(reads.devices),
    cases: shownData(reads.cases),
    chat: shownData(reads.chat),
  });
  const names = Object.keys(reads) as (keyof typeof reads)[];
  // Silence about these would pass for good news.
  const unchecked = names.filter((name) => {
    const { data, error } = reads[name];
    return data === undefined && error && !isRefusal(error, 'not_found', 'no_access');
  });
  const isChecking = names.some((name) => reads[name].isLoading && !reads[name].isFetched);

  return (
    <Labelled label={t('situation.title')} action={isChecking ? <Spinner /> : undefined}>
      <RowGroup>
        {findings.map(({ tab, path, ...line }) => (
          <MenuRow
            key={path ?? line.title}
            {...line}
            hintLines={2}
            onPress={path ? linkTo(path) : tab && (() => onTabChange(tab))}
          />
        ))}
        {unchecked.map((name) => (
          <MenuRow
            key={name}
            icon="refresh"
            tone="neutral"
            title={t(`situation.unchecked.${name}`)}
            onPress={reads[name].refetch}
          />
        ))}
      </RowGroup>
    </Labelled>
  );
}
