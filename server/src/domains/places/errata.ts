// Where the published lists are wrong or silent, by CLDR's codes.

/** Iran and Morocco dealt their numbers out anew, and CLDR still has the old name beside each. It swaps the two Chiayis. */
export const hasWrongEnglishName = (id: string): boolean => /^((ir|ma)\d\d|twcy[iq])$/.test(id);

/** Withdrawn codes that CLDR gives no successor, under the region that they lie in today. */
export const WITHDRAWN_CODES: Record<string, string> = {
  cnhk: 'cn91',
  cnmo: 'cn92',
  cnnm: 'cn15 cnmn',
  ee45: 'ee44',
  ee56: 'ee57',
  ee60: 'ee59',
  fr20r: 'frcor',
  fr971: 'frgp frgua',
  fr972: 'frmq',
  fr973: 'frgf',
  fr974: 'frre frlre',
  fr976: 'fryt frmay',
  gbeng: 'gbbmh gbnth gbpol',
  gbnir:
    'gbant gbard gbarm gbbla gbbly gbbnb gbcgv gbckf gbckt gbclr gbcsr gbdgn gbdow ' +
    'gbdry gbfer gblmv gblrn gblsb gbmft gbmyl gbndn gbnta gbnym gbomh gbstb',
  indh: 'indd indn',
  inod: 'inor',
  it23: 'itao',
  it88: 'itci itog itot itvs',
  mxcmx: 'mxdif',
  zagp: 'zagt',
  zakzn: 'zanl',
};

/** Names that the lists leave out or misspell. Without its own entry, Kiev would be read as the oblast. */
export const MISSING_NAMES: Record<string, string> = {
  bevlg: 'Vlaanderen',
  bewal: 'Wallonie',
  dk82: 'Midtjylland',
  esct: 'Cataluña',
  espv: 'Euskadi',
  lavt: 'Vientiane Prefecture',
  mxcmx: 'DF',
  pelma: 'Lima Province',
  rual: 'Altai Republic',
  ua30: 'Kiev',
  ua32: 'Kiev oblast',
};

/** `provinces` has these in the wrong nation, or in one though they lie in none. */
export const MISPLACED_COUNTIES = ['Armagh', 'Borders', 'Carmarthenshire', 'Channel Islands', 'Isle of Man'];

/** It has this one only as London. */
export const GREATER_LONDON = { name: 'Greater London', region: 'England' };
