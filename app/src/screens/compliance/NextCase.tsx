import type { CaseDetail } from '@payments-admin/contract';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '@/components';
import { useCases } from '@/hooks/useCompliance';
import { dotted } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';

/** Offers a case of the officer's own, or else one that nobody holds, from the same queue while that has any. */
export function NextCase({ decided: { id, kind } }: { decided: CaseDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Compliance'>['navigation']>();
  const lists = [
    useCases({ assignee: 'me' }).data,
    useCases({ assignee: 'none', kind: [kind] }).data,
    useCases({ assignee: 'none' }).data,
  ];
  const others = lists.flatMap((cases) => cases ?? []).filter((other) => other.id !== id);
  const [next] = sortBy(others, (other) => other.kind !== kind);
  if (!next || lists.includes(undefined)) return null;

  return (
    <ActionBar>
      <Button
        variant="tonal"
        label={t('compliance.next')}
        note={dotted(next.merchantName, next.kind !== kind && t(`compliance.tabs.${next.kind}`))}
        onPress={() => navigation.setParams({ id: next.id, kind: next.kind })}
        className="flex-1"
      />
    </ActionBar>
  );
}
