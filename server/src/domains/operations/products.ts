import {
  ACCESS,
  groupThousands,
  MAX_STOCK,
  type Product,
  productEndpoints,
  ProductFields,
  RecordId,
  StockCount,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { containing } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import { serve } from '../../core/http/serve';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { recordHandlers } from '../../core/records/handlers';
import { keepingUnique, mergeKept } from '../../core/records/ingest';
import type { RecordKind } from '../../core/records/kind';
import { recordStore } from '../../core/records/store';
import { invalidField } from '../../core/refusal';

const SKU_TAKEN = 'Another product has this SKU';

const PRODUCTS: RecordKind<'products', Product> = {
  table: 'products',
  thing: 'product',
  audience: ACCESS.operations,
  select: (db) =>
    db.selectFrom('products').select(['id', 'sku', 'name', 'priceMinor', 'stock', 'reorderLevel', 'version']),
  tellsPlatform: true,
  constraints: { products_sku_key: ['sku', SKU_TAKEN] },
};

function stockAfter(stock: number, by: number): number {
  if (stock + by < 0) throw invalidField('by', `Only ${groupThousands(stock)} in stock`);
  if (stock + by > MAX_STOCK) throw invalidField('by', `Stock cannot pass ${groupThousands(MAX_STOCK)}`);
  return stock + by;
}

export const productRoutes = serve(
  productEndpoints,
  {
    ...recordHandlers(PRODUCTS),
    list: ({ context, query }) => {
      const found = recordStore(context, PRODUCTS)
        .all()
        .where(containing(query.q, 'name', 'sku'));
      return fetchPage(
        query.low === undefined
          ? found
          : found.where('stock', query.low ? '<=' : '>', sql.ref('reorderLevel')),
        { list: 'products', direction: 'asc', by: { name: 'text', id: 'text' } },
        query,
      );
    },
    adjustStock: ({ context, actor, params, body: { by, ...note } }) =>
      recordStore(context, PRODUCTS).change(
        actor,
        params.id,
        { verb: 'adjust', ...note },
        (_tx, { stock }) => ({ stock: stockAfter(stock, by) }),
      ),
  },
  { about: PRODUCTS },
);

export const productResource = defineResource({
  name: 'products',
  record: IngestRecord.extend({ id: RecordId, ...ProductFields.shape, stock: StockCount }),
  write: (tx, records, context) =>
    keepingUnique(tx, { table: 'products', field: 'sku', problem: SKU_TAKEN }, records, () =>
      mergeKept(context, tx, PRODUCTS, records, (record, current) => ({
        ...record,
        reorderLevel: record.reorderLevel ?? current?.reorderLevel ?? 0,
      })),
    ),
});
