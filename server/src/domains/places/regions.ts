import { iso31662 } from 'iso-3166';
import { isPlaceholder, spellingKey } from './spelling';

/** ISO's names of each country's subdivisions, by the key of every spelling that is accepted. */
const REGIONS = new Map<string, Map<string, string>>();

const HEPBURN = { Hu: 'Fu', hu: 'fu', Si: 'Shi', si: 'shi', Ti: 'Chi', ti: 'chi', Ô: 'O', ô: 'o' };

/** ISO spells Japan's prefectures as few readers do: Tôkyô for Tokyo, Hukusima for Fukushima. */
const usualName = (code: string, name: string): string =>
  code.startsWith('JP-')
    ? Object.entries(HEPBURN).reduce((text, [iso, usual]) => text.replaceAll(iso, usual), name)
    : name;

// Codes go in first, so that where a code spells another region's name, the name wins.
const SPELLINGS: ((code: string, name: string) => string)[] = [
  (code) => code.slice('GB-'.length),
  (code) => code,
  (_, name) => name.replace(/^(.+), (.+)$/, '$2 $1'),
  (_, name) => name,
  usualName,
];
for (const spell of SPELLINGS) {
  for (const { code, name } of iso31662) {
    const country = code.slice(0, 2);
    const regions = REGIONS.get(country) ?? new Map<string, string>();
    REGIONS.set(country, regions.set(spellingKey(spell(code, name)), usualName(code, name)));
  }
}

/** A listed region's ISO 3166-2 name, an unlisted one's own text, or null for none. */
export function readRegion(country: string | null, text: string | null | undefined): string | null {
  if (!text || isPlaceholder(text)) return null;
  // Without letters only a plain number is a code: `=1+1` is not France's department 11.
  const key = /\p{L}/u.test(text) ? spellingKey(text) : text.trim();
  return REGIONS.get(country ?? '')?.get(key) ?? text.trim().normalize().replace(/\s+/g, ' ');
}

/** What the text would be stored as in each of the countries, or in any country. */
export const regionReadings = (
  text: string,
  countries: (string | null)[] = [null, ...REGIONS.keys()],
): (string | null)[] => [...new Set(countries.map((country) => readRegion(country, text)))];
