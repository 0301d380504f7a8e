import type { SubscriberQuery } from '@payments-admin/contract';
import { t } from 'i18next';
import { subscribersApi } from '@/api/billing/billing.api';
import type { Identified } from '@/api/records/records.api';
import { formatCount } from '@/lib/numbers';

const PRICE_FIELDS = ['priceMinor', 'interval', 'percentOff', 'amountOffMinor'] as const;

type Priced = Partial<Record<(typeof PRICE_FIELDS)[number], unknown>>;

/** A form's `warn`: says whose charge an edit of this offer would change. */
export const priceWarning =
  (holding: keyof SubscriberQuery, offer: (Identified & Priced) | undefined) =>
  async (edited: Priced): Promise<string | undefined> => {
    if (!offer || PRICE_FIELDS.every((field) => edited[field] === offer[field])) return undefined;
    const { count, names } = await subscribersApi.count({ [holding]: offer.id });
    if (count === 0) return undefined;
    const others =
      count > names.length ? [t('billing.others', { others: formatCount(count - names.length) })] : [];
    return t(edited.interval === offer.interval ? 'billing.changesPrice' : 'billing.changesInterval', {
      count,
      merchants: formatCount(count),
      names: [names.join(', '), ...others].join(' '),
    });
  };
