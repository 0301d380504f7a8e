import { CURRENCIES, currencyExponent, readAmount } from '@payments-admin/contract';

/** An amount in minor units, with the currencies in which the typed number means that. */
export interface SoughtAmount {
  minor: number;
  currencies: string[];
}

const NAMES = {
  '£': ['pound', 'pounds', 'quid'],
  '€': ['euro', 'euros'],
  $: ['dollar', 'dollars'],
  '¥': ['yen'],
};

export const CURRENCY_NAMES = Object.values(NAMES).flat();

/** Its code, its signs (`$` and `us$`) and their names. */
function unitsOf(currency: string): string[] {
  const signs = (['narrowSymbol', 'symbol'] as const).flatMap((currencyDisplay) => {
    const one = new Intl.NumberFormat('en-GB', { style: 'currency', currency, currencyDisplay }).format(1);
    return /^[a-z]{0,2}\p{Sc}(?=\d)/u.exec(one.toLowerCase()) ?? [];
  });
  const names = signs.flatMap((sign) => NAMES[sign as keyof typeof NAMES] ?? []);
  return [...new Set([currency.toLowerCase(), ...signs, ...names])];
}

/** The currencies that each code, sign or name may stand for. A caller's `$` is any dollar. */
export const UNITS = new Map<string, string[]>();
for (const currency of CURRENCIES) {
  for (const unit of unitsOf(currency)) UNITS.set(unit, [...(UNITS.get(unit) ?? []), currency]);
}

/** A form refuses `2,500`, which may be thousands or decimals. A search looks for both. */
const spellingsOf = (number: string): string[] =>
  /^[1-9]\d{0,2}[.,]\d{3}$/.test(number) ? [number.replace(/\D/, ''), number.replace(',', '.')] : [number];

export function amountsMeantBy(number: string, among: string[] = CURRENCIES): SoughtAmount[] {
  return [...new Set(among.map(currencyExponent))].flatMap((exponent) => {
    const currencies = among.filter((currency) => currencyExponent(currency) === exponent);
    return spellingsOf(number).flatMap((spelling) => {
      const { minor } = readAmount(spelling, currencies[0] ?? '');
      return minor ? { minor, currencies } : [];
    });
  });
}
