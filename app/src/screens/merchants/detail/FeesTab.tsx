import {
  formatBps,
  formatDecimal,
  formatMoney,
  type Merchant,
  typedAmount,
  TypedPercent,
} from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AmountField,
  BlocksSkeleton,
  Button,
  EmptyState,
  Fact,
  FormSheet,
  Labelled,
  QueryView,
  RowGroup,
  Text,
  TextField,
  touchedFields,
  useSchemaForm,
} from '@/components';
import { useSeenOfMerchant } from '@/hooks/useMerchant';
import { useFees, useSetFees } from '@/hooks/useProfile';
import { useSignedIn } from '@/stores/session';

function FeeSheet({ merchant, onClose }: { merchant: Merchant; onClose(): void }) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const seen = useSeenOfMerchant(merchant.id, useFees(merchant.id).data ?? null);
  const fees = seen.record;
  const save = useSetFees();
  const form = useSchemaForm(z.object({ percentBps: TypedPercent, fixedMinor: typedAmount(currency) }), {
    percentBps: fees ? formatBps(fees.percentBps) : '',
    fixedMinor: formatDecimal(fees?.fixedMinor ?? 0, currency),
  });

  return (
    <FormSheet
      form={form}
      title={t('profile.fees.title')}
      subtitle={merchant.tradingName}
      savedMessage={t('kit.saved')}
      seen={seen}
      onSubmit={(values) =>
        save.mutateAsync({
          ...touchedFields(form, values, fees),
          id: merchant.id,
          version: fees?.version ?? null,
        })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="percentBps"
        kind="decimal"
        selectTextOnFocus
        label={t('profile.fees.percent')}
        leading={
          <Text variant="strong" color="muted">
            %
          </Text>
        }
      />
      <AmountField
        control={form.control}
        name="fixedMinor"
        label={t('profile.fees.fixed')}
        currency={currency}
      />
    </FormSheet>
  );
}

export function FeesTab({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const query = useFees(merchant.id);
  const [isEditing, setEditing] = useState(false);
  const editButton = (
    <Button
      writes
      variant="tonal"
      label={t(query.data ? 'profile.fees.edit' : 'profile.fees.set')}
      onPress={() => setEditing(true)}
    />
  );

  return (
    <>
      <QueryView query={query} skeleton={<BlocksSkeleton heights={[120]} />}>
        {(fees) =>
          fees ? (
            <>
              <Labelled label={t('profile.fees.title')}>
                <RowGroup>
                  <Fact label={t('profile.fees.percent')} value={`${formatBps(fees.percentBps)}%`} />
                  <Fact label={t('profile.fees.fixed')} value={formatMoney(fees.fixedMinor, currency)} />
                </RowGroup>
              </Labelled>
              {editButton}
            </>
          ) : (
            <EmptyState
              icon="pricetag-outline"
              title={t('profile.fees.empty')}
              hint={t('profile.fees.emptyHint')}
              action={editButton}
            />
          )
        }
      </QueryView>
      {isEditing && <FeeSheet merchant={merchant} onClose={() => setEditing(false)} />}
    </>
  );
}
