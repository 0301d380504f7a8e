// Checked before folding, which would turn "N/A" into Namibia's code.
const PLACEHOLDER = /^(unknown|unspecified|not specified|none|null|undefined|n[/.]a\.?|[-–—?]*)$/i;

/** True for blank text, and for the words that systems write in place of a missing value. */
export const isPlaceholder = (text: string): boolean => PLACEHOLDER.test(text.trim());

/** What is left of a place's name without case, accents, spacing and punctuation. */
export const spellingKey = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/^\s*the\s+|[^\p{L}\p{N}]/gu, '');
