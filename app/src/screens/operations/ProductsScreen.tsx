import { NewProduct, type Product, StockCount, typedAmount } from '@payments-admin/contract';
import { t } from 'i18next';
import { productsApi } from '@/api/operations/operations.api';
import { AmountField, Fact, Hero, RowGroup, StatusPill, TextField, useSchemaForm } from '@/components';
import { formatCount } from '@/lib/numbers';
import {
  RecordActions,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
  typedCount,
  useMoney,
} from '../records';
import { StockSheet } from './StockSheet';

function pill({ stock, reorderLevel }: Product) {
  const count = { stock: formatCount(stock) };
  if (stock === 0) return <StatusPill label={t('operations.products.out')} tone="danger" />;
  if (stock <= reorderLevel)
    return <StatusPill label={t('operations.products.left', count)} tone="warning" />;
  return <StatusPill label={t('operations.products.inStock', count)} tone="success" />;
}

function ProductFacts({ record: product }: RecordProps<Product>) {
  const { money } = useMoney();
  return (
    <>
      <Hero
        label={t('records.price')}
        figure={money(product.priceMinor)}
        title={product.name}
        badge={pill(product)}
      />
      <RowGroup>
        <Fact copyable label={t('operations.products.sku')} value={product.sku} />
        <Fact label={t('operations.products.stock')} value={formatCount(product.stock)} />
        <Fact label={t('operations.products.reorderLevel')} value={formatCount(product.reorderLevel)} />
      </RowGroup>
    </>
  );
}

const ProductActions = ({ record }: RecordProps<Product>) => (
  <RecordActions
    actions={[
      {
        label: t('operations.products.adjust'),
        sheet: ({ onClose }) => <StockSheet product={record} onClose={onClose} />,
      },
    ]}
  />
);

function ProductForm(props: RecordFormProps<Product>) {
  const { name = '', sku = '', priceMinor, reorderLevel = 0 } = props.record ?? {};
  const isNew = !props.record;
  const { currency, asTyped } = useMoney();
  const schema = NewProduct.extend({
    priceMinor: typedAmount(currency),
    reorderLevel: typedCount(StockCount),
    stock: typedCount(StockCount).optional(),
  });
  const form = useSchemaForm(schema, {
    name,
    sku,
    priceMinor: asTyped(priceMinor),
    reorderLevel: String(reorderLevel),
    ...(isNew && { stock: '0' }),
  });
  const { control } = form;
  return (
    <RecordForm thing="product" source={productsApi} form={form} {...props}>
      <TextField control={control} name="name" label={t('records.name')} />
      <TextField control={control} name="sku" kind="code" label={t('operations.products.sku')} />
      <AmountField control={control} name="priceMinor" label={t('records.price')} currency={currency} />
      {isNew && (
        <TextField
          control={control}
          name="stock"
          kind="integer"
          selectTextOnFocus
          label={t('operations.products.openingStock')}
        />
      )}
      <TextField
        control={control}
        name="reorderLevel"
        kind="integer"
        selectTextOnFocus
        label={t('operations.products.reorderLevel')}
        hint={t('operations.products.reorderHint')}
      />
    </RecordForm>
  );
}

export function ProductsScreen() {
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="product"
      icon="cube-outline"
      source={productsApi}
      search={t('operations.products.search')}
      chips={{ param: 'low', options: [{ value: 'true', label: t('operations.products.low') }] }}
      row={(product) => ({
        title: product.name,
        value: money(product.priceMinor),
        meta: product.sku,
        badge: pill(product),
      })}
      Facts={ProductFacts}
      Actions={ProductActions}
      Form={ProductForm}
      remove={productsApi.remove}
    />
  );
}
