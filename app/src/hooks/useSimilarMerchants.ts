import type { NewMerchant, SimilarMerchant } from '@payments-admin/contract';
import { useState } from 'react';
import { searchApi } from '@/api/merchants/merchants.api';

/** The merchants that the one to be added as `id` may duplicate, as last looked for. */
export function useSimilarMerchants(id: string) {
  const [similar, setSimilar] = useState<SimilarMerchant[]>([]);

  async function lookFor({ planId: _plan, ...details }: NewMerchant): Promise<SimilarMerchant[]> {
    const { items } = await searchApi.listSimilar(details);
    // After a lost reply it is there itself, and too late to warn.
    const others = items.some((merchant) => merchant.id === id) ? [] : items;
    setSimilar(others);
    return others;
  }
  return { similar, lookFor };
}
