import {
  type Page,
  type RankName,
  readPhone,
  type SharedDetail,
  type SimilarMerchant,
  type SimilarQuery,
  trimFillers,
  wordsOf,
} from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import { searchMerchants } from './search';

const MOST_OFFERED = 3;

const SAME_NAME: RankName[] = ['wholeTradingName', 'wholeLegalName', 'wholeNameRespelt'];
const NEAR_NAME: RankName[] = [
  ...SAME_NAME,
  'wordsAndNoOthers',
  'slipsAndNoOthers',
  'respeltAndNoOthers',
  'wholeTradingNameWithSlip',
  'wholeLegalNameWithSlip',
  'soundsAndNoOthers',
];

interface Comparison {
  detail: SharedDetail;
  q: string | undefined;
  onlyRanks: RankName[];
}

function nameComparisons(name = ''): Comparison[] {
  const words = trimFillers(wordsOf(name));
  const by = (sought: string[], onlyRanks: RankName[]): Comparison => ({
    detail: 'name',
    q: sought.join(' '),
    onlyRanks,
  });
  const withoutLast = trimFillers(words.slice(0, -1));
  return [
    by(wordsOf(name), SAME_NAME),
    by(words, NEAR_NAME),
    // Either name may go on past the other, if they have more than one word in common.
    ...(words.length > 1 ? [by(words, ['wordsThatBeginName'])] : []),
    ...(withoutLast.length > 1 ? [by(withoutLast, SAME_NAME)] : []),
  ];
}

/** The few merchants that have most in common with one that is about to be added. */
export async function findSimilar(context: Context, form: SimilarQuery): Promise<Page<SimilarMerchant>> {
  const comparisons: Comparison[] = [
    { detail: 'email', q: form.email, onlyRanks: ['wholeContact'] },
    { detail: 'phone', q: readPhone(form.phone ?? '', form.country ?? ''), onlyRanks: ['wholePhone'] },
    ...nameComparisons(form.tradingName),
    ...nameComparisons(form.legalName),
  ];

  const found = new Map<string, SimilarMerchant>();
  for (const { detail, q, onlyRanks } of comparisons) {
    if (!q) continue;
    const { items } = await searchMerchants(context, { q, onlyRanks, scope: 'everything', limit: 25 });
    for (const merchant of items) {
      const shares = new Set(found.get(merchant.id)?.shares).add(detail);
      found.set(merchant.id, { ...merchant, shares: [...shares] });
    }
  }
  const items = [...found.values()].sort((a, b) => b.shares.length - a.shares.length).slice(0, MOST_OFFERED);
  return { items, nextCursor: null };
}
