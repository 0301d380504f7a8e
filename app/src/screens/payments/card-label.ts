import { readCardBrand, type Transaction } from '@payments-admin/contract';
import { humanize } from '@/lib/text';

/** "Visa •••• 4242", or as much of it as is known. */
export function cardLabel({ cardBrand, cardLast4 }: Transaction): string {
  const brand = cardBrand ? (readCardBrand(cardBrand) ?? humanize(cardBrand)) : '';
  return `${brand} ${cardLast4 ? `•••• ${cardLast4}` : ''}`.trim();
}
