import type { PaymentSlice } from '@payments-admin/contract';

export const sliceKey = ({ country, region, source, merchantId }: PaymentSlice): string =>
  `${merchantId ?? ''}\t${source ?? ''}\t${country ?? ''}\t${region ?? ''}`;

export const contains = (slice: PaymentSlice, { slice: inner }: { slice: PaymentSlice }): boolean =>
  (slice.country ?? inner.country) === inner.country &&
  (slice.region ?? inner.region) === inner.region &&
  (slice.source ?? inner.source) === inner.source &&
  (slice.merchantId ?? inner.merchantId) === inner.merchantId;

/** Every slice that a stream is part of, broadest first. */
export function slicesOf({ country, region, source, merchantId }: PaymentSlice): PaymentSlice[] {
  const slices: PaymentSlice[] = [];
  for (const only of [null, source]) {
    slices.push({ country: null, region: null, source: only, merchantId: null });
    if (country) slices.push({ country, region: null, source: only, merchantId: null });
    if (country && region) slices.push({ country, region, source: only, merchantId: null });
  }
  if (merchantId) slices.push({ country: null, region: null, source: null, merchantId });
  return slices;
}
