import { divideRounded } from '../core/rates';
import type { Coupon } from './offers';

export interface Pricing extends Partial<Pick<Coupon, 'percentOff' | 'amountOffMinor'>> {
  /** The plan's, and each add-on's. */
  pricesMinor: number[];
}

/** What a subscription costs at each renewal: its plan and add-ons, less its coupon. */
export function chargeFor({ pricesMinor, percentOff, amountOffMinor }: Pricing): number {
  const listedMinor = pricesMinor.reduce((sum, price) => sum + price, 0);
  return Math.max(0, listedMinor - (amountOffMinor ?? divideRounded(listedMinor * (percentOff ?? 0), 100)));
}
