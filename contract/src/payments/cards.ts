import { cardNumber } from 'card-validator/dist/card-number.js';
import { withoutInvisibles } from '../core/pasted-text';

/** Each brand, with a pattern for how platforms and people spell it. PostgreSQL reads the patterns too. */
export const CARD_BRANDS = [
  { name: 'Visa', spelling: 'visa' },
  { name: 'Mastercard', spelling: 'master[ _-]?card|mc' },
  { name: 'Amex', spelling: 'amex|american[ _-]?express' },
  { name: 'Maestro', spelling: 'maestro' },
  { name: 'Discover', spelling: 'discover' },
  { name: 'Diners Club', spelling: 'diners(?:[ _-]?club)?' },
  { name: 'JCB', spelling: 'jcb' },
  { name: 'UnionPay', spelling: 'union[ _-]?pay' },
] as const;
export type CardBrand = (typeof CARD_BRANDS)[number]['name'];

const STARTS = CARD_BRANDS.map(({ name, spelling }) => ({
  name,
  start: new RegExp(`^(?:${spelling})`, 'i'),
}));

/** The brand that a platform's word stands for: `visa_debit` is Visa. */
export const readCardBrand = (sent: string): CardBrand | undefined =>
  STARTS.find(({ start }) => start.test(sent))?.name;

const LONG_NUMBERS = [
  // Eight digits or more that are neither the end of a code nor the start of an amount.
  /(?:^|[^\w-])\d(?:[\s-]{0,3}\d){7,}(?!\w|[.,]\d)/g,
  // Twelve in a card's groups, whatever stands beside them.
  /\d{4}(?:[\s./_-]{0,3}\d{4}){2,}/g,
];

/** True of a card number that is half typed or mistyped, which no check digit can yet tell from an order number. */
export const mayHoldCardNumber = (text: string): boolean =>
  LONG_NUMBERS.flatMap((pattern) => withoutInvisibles(text).normalize('NFKC').match(pattern) ?? []).some(
    (number) => cardNumber(number.replace(/\D/g, '').slice(0, 8)).isPotentiallyValid,
  );
