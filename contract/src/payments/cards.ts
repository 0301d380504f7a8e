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
