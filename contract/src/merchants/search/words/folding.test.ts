import { expect, test } from 'vitest';
import { readSearch } from '../query';
import { searcherOf } from '../search';
import { wordsOf } from './folding';

const SPELLINGS = [
  ['Crêperie Noël', 'creperie noel'],
  ['Straße & Søn', 'strasse and son'],
  ['İSTANBUL Işık', 'istanbul isik'],
  ['Łódź™ Nia’s', 'lodz nias'],
  ['Phở Đặng', 'pho dang'],
  ['ΚΑΦΈΣ', 'καφες'],
  ['Ёлка', 'елка'],
  ['ＣＡＦＥ ２４', 'cafe 24'],
  ['ﾗｰﾒﾝ', 'らーめん'],
  ['مَكتبة ٢٤', 'مكتبه 24'],
  ['서울 식당'.normalize('NFD'), '서울 식당'],
];

test.each(SPELLINGS)('%s folds as %s does', (name, typed) => expect(wordsOf(name)).toEqual(wordsOf(typed)));

const search = searcherOf(
  SPELLINGS.map(([name], index) => ({
    id: `mer_${index}`,
    tradingName: name,
    legalName: name,
    email: `shop${index}@example.com`,
    phone: index === 1 ? '+442079460958' : null,
    country: 'GB',
    region: null,
    status: 'active',
    planId: null,
    kycStatus: 'approved',
  })),
);

test.each([...SPELLINGS, ['Crêperie Noël', 'crepreie'], ['Straße & Søn', '020 7946 0958']])(
  'a phone that is offline finds %s by %s',
  (name, typed) => expect(search(readSearch(typed))[0]?.tradingName).toBe(name),
);
