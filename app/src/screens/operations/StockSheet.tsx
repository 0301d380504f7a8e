import { MAX_STOCK, type Product, Reason, wholeNumber } from '@payments-admin/contract';
import { t } from 'i18next';
import { useState } from 'react';
import { z } from 'zod';
import { productsApi } from '@/api/operations/operations.api';
import { FormSheet, SegmentedControl, TextField, useSchemaForm } from '@/components';
import { useRecordWrite } from '@/hooks/useRecords';
import { useSeen } from '@/hooks/useSeen';
import { formatCount } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { labelled, typedCount } from '../records';

// A phone's number pad has no minus sign, so the direction is chosen apart.
const DIRECTIONS = ['add', 'remove'] as const;
const Adjustment = z.object({ by: typedCount(wholeNumber(1, MAX_STOCK)), reason: Reason });

export function StockSheet({ product, onClose }: { product: Product; onClose(): void }) {
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('add');
  const form = useSchemaForm(Adjustment, { by: '', reason: '' });
  const seen = useSeen(product, { targetType: 'product', targetId: product.id });
  const { id, version, name, stock } = seen.record;
  const adjust = useRecordWrite(productsApi, productsApi.adjustStock);
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('operations.products.adjust')}
      subtitle={dotted(name, t('operations.products.inStock', { stock: formatCount(stock) }))}
      savedMessage={t('kit.saved')}
      seen={seen}
      onSubmit={({ by, reason }) =>
        adjust.mutateAsync({ id, version, reason, by: direction === 'add' ? by : -by })
      }
      onClose={onClose}
    >
      <SegmentedControl
        label={t('operations.products.adjust')}
        options={labelled(DIRECTIONS, (value) => t(`operations.products.direction.${value}`))}
        value={direction}
        onChange={(value) => setDirection(value)}
      />
      <TextField control={control} name="by" kind="integer" label={t('operations.products.quantity')} />
      <TextField control={control} name="reason" label={t('kit.reason')} hint={t('kit.reasonHint')} />
    </FormSheet>
  );
}
