import {
  ACCESS,
  groupThousands,
  MAX_STOCK,
  NewProduct,
  Product,
  ProductFields,
  ProductQuery,
  RecordId,
  StockAdjustment,
  StockCount,
} from '@payments-admin/contract';
import { sql } from 'kysely';
import { requireVersion } from '../../core/db/edits';
import { containing } from '../../core/db/expressions';
import { fetchPage } from '../../core/db/paging';
import type { Routes } from '../../core/http/routing';
import { defineResource, IngestRecord } from '../../core/ingest/resource';
import { keepingUnique, mergeKept } from '../../core/records/ingest';
import type { RecordKind } from '../../core/records/kind';
import { routeOptions } from '../../core/records/route-options';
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

export const productRoutes: Routes = (api, context) => {
  const products = recordStore(context, PRODUCTS);
  const route = routeOptions(context.db, PRODUCTS, Product);

  api.get('/products', route.list(ProductQuery), ({ query }) => {
    const found = products.all().where(containing(query.q, 'name', 'sku'));
    return fetchPage(
      query.low === undefined ? found : found.where('stock', query.low ? '<=' : '>', sql.ref('reorderLevel')),
      { list: 'products', direction: 'asc', by: { name: 'text', id: 'text' } },
      query,
    );
  });
  api.get('/products/:id', route.read, ({ params }) => products.read(params.id));
  api.post('/products', route.create(NewProduct), ({ actor, body }) => products.create(actor, body));
  api.patch('/products/:id', route.edit(ProductFields), ({ actor, params, body }) =>
    products.edit(actor, params.id, body),
  );
  api.delete('/products/:id', route.remove, ({ actor, params }) => products.remove(actor, params.id));
  api.post('/products/:id/adjustments', route.action(StockAdjustment), ({ actor, params, body }) =>
    products.change(actor, params.id, { verb: 'adjust', reason: body.reason }, (_tx, current) => {
      const stock = stockAfter(current.stock, body.by);
      requireVersion(current, body.version);
      return { stock };
    }),
  );
};

export const productResource = defineResource({
  name: 'products',
  record: IngestRecord.extend({ id: RecordId, ...ProductFields.shape, stock: StockCount }),
  write: (tx, records) =>
    keepingUnique(tx, { table: 'products', field: 'sku', problem: SKU_TAKEN }, records, () =>
      mergeKept(tx, PRODUCTS, records, (record, current) => ({
        ...record,
        reorderLevel: record.reorderLevel ?? current?.reorderLevel ?? 0,
      })),
    ),
});
