export const earnings = {
  title: 'Earnings',
  isv: 'ISV earnings',
  isvFound: 'ISV earnings · Merchants found',
  search: 'Find a merchant',
  noMatchHint: 'Only merchants with a {{currency}} payment or refund in this period are listed.',
  chooseHint: 'Its payments in this period appear here.',
  dates: '{{span}} ({{zone}})',
  noFee_one: '{{payments}} payment came with no ISV fee, and adds nothing to earnings.',
  noFee_other: '{{payments}} payments came with no ISV fee, and add nothing to earnings.',
  earned: '{{amount}} earned',
  empty: 'No {{currency}} payments in this period',
  emptyHint: 'Try a longer period or another currency.',
};
