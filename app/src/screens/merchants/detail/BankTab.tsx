import type { Merchant } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import {
  BlocksSkeleton,
  EmptyState,
  Fact,
  Labelled,
  QueryView,
  RowGroup,
  StatusPill,
  Text,
} from '@/components';
import { useBankAccount } from '@/hooks/useProfile';

export function BankTab({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useBankAccount(merchant.id)} skeleton={<BlocksSkeleton heights={[220]} />}>
      {(account) =>
        account ? (
          <Labelled label={t('profile.bank.title')}>
            <RowGroup>
              <Fact label={t('profile.bank.holder')} value={account.holderName} />
              <Fact label={t('profile.bank.number')} value={account.maskedNumber} />
              <Fact label={t('profile.bank.code')} value={account.sortOrRouting} />
              <Fact
                label={t('profile.bank.status')}
                value={
                  <StatusPill
                    tone={account.verified ? 'success' : 'warning'}
                    label={t(account.verified ? 'profile.bank.verified' : 'profile.bank.unverified')}
                  />
                }
              />
            </RowGroup>
            <Text variant="caption" className="px-1">
              {t('profile.bank.note')}
            </Text>
          </Labelled>
        ) : (
          <EmptyState
            icon="business-outline"
            title={t('profile.bank.empty')}
            hint={t('profile.bank.emptyHint')}
          />
        )
      }
    </QueryView>
  );
}
