import type { LateIndex } from '../../../core/db/late-indexes';

// Each gives its matches newest first, and carries what a search most often adds, so that counting a thousand of
// them reads no payment.
export const SEARCH_INDEXES: LateIndex[] = [
  {
    name: 'refunds_by_status',
    table: 'refunds',
    definition: `(status, created_at, id) where status <> 'succeeded'`,
  },
  { name: 'refunds_by_merchant', table: 'refunds', definition: '(payment_merchant_id, created_at, id)' },
  {
    name: 'refunds_by_currency',
    table: 'refunds',
    definition: '(payment_currency, created_at, id) include (amount_minor)',
  },
  { name: 'refunds_by_lower_id', table: 'refunds', definition: '(lower(id))' },
  { name: 'refunds_by_lower_platform_id', table: 'refunds', definition: '(lower(platform_id))' },
  {
    name: 'transactions_by_reference',
    table: 'transactions',
    definition: '(reference_key, created_at, id) include (merchant_id) where reference_key is not null',
  },
  {
    name: 'transactions_by_lower_id',
    table: 'transactions',
    definition: '(lower(id)) include (id, created_at)',
  },
  {
    name: 'transactions_by_card',
    table: 'transactions',
    definition: `(card_last4, created_at, id) include (amount_minor, currency, merchant_id, card_brand)
      where card_last4 is not null`,
  },
  {
    name: 'transactions_by_amount',
    table: 'transactions',
    definition: '(amount_minor, created_at, id) include (currency, merchant_id)',
  },
  // These two are for a value that few payments have. Leaving out the date makes them a tenth of the size.
  { name: 'transactions_by_currency', table: 'transactions', definition: '(currency)' },
  { name: 'transactions_by_source', table: 'transactions', definition: '(source)' },
];
