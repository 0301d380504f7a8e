export const earnings = {
  title: 'Earnings',
  isv: 'ISV earnings',
  summary_one: 'on {{volume}} from {{payments}} payment',
  summary_other: 'on {{volume}} from {{payments}} payments',
  dates: '{{span}} ({{zone}})',
  noFee_one: '{{payments}} payment came with no ISV fee, and adds nothing to earnings.',
  noFee_other: '{{payments}} payments came with no ISV fee, and add nothing to earnings.',
  byMerchant: 'Volume by merchant',
  earned: '{{amount}} earned',
  empty: 'No {{currency}} payments in this period',
  emptyHint: 'Try a longer period or another currency.',
};
