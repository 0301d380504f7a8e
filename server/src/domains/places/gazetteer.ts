import { customaryRegions, postalCounties, postalRegions } from './form-lists';
import { NameIndex } from './name-index';
import { currentSubdivisions, formerSubdivisions, type Subdivision } from './subdivisions';

type Area = Subdivision & { top: string };

export interface ListedRegion {
  name: string;
  /** The name of the top-level region that it is or lies in. */
  top: string;
}

/** One country's regions. Each name that it gives finds the same top-level region again. */
export interface Gazetteer {
  find: (text: string) => ListedRegion | undefined;
  tops: ReadonlySet<string>;
}

/** Namesakes within one top-level region amount to the widest of them, and otherwise to nothing. */
function widest(areas: (Area | undefined)[]): Area | undefined {
  const [first] = areas;
  if (areas.some((area) => area?.top !== first?.top)) return undefined;
  return areas.find((area) => area?.code === area?.top) ?? first;
}

const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** ISO has "Madrid, Comunidad de" and "Wales; Cymru", and some keyboards have no umlauts. */
const respellings = (name = ''): string[] => [
  name.replace(/^(.+), (.+)$/, '$2 $1'),
  name.replace(/( [([]|, ).*/, ''),
  ...name.split(/; | \/ /),
  name.replace(/[äöü]/g, (letter) => UMLAUTS[letter] ?? letter),
];

function compile(country: string): Gazetteer {
  const areas = currentSubdivisions(country);
  const former = formerSubdivisions(country);
  const postal = postalRegions(country);

  const codeKey = (code: string): string => code.toUpperCase().replace(/^0+(?=\d)/, '');
  const byCode = new Map(areas.map((area) => [codeKey(area.code), area]));
  const withCode = (code = ''): Area | undefined => byCode.get(codeKey(code));
  const names = new NameIndex<Area>(
    [
      ...areas.flatMap(({ english = '', official = '' }) => [english, official]),
      ...postal.flatMap((region) => region.names),
    ],
    widest,
  );

  // ISO's names go first: its Buenos Aires is the province, and CLDR's the city.
  names.add(areas.map((area) => [area.official, area]));
  names.add(areas.map((area) => [area.english, area]));
  names.add(
    areas.flatMap((area) => [area.other, ...respellings(area.official)].map((name) => [name, area] as const)),
  );

  names.add(
    former.flatMap(({ successors, ...old }) => {
      const oldNames = [old.official, old.english].flatMap((name) => name ?? []);
      const today =
        widest(successors.map(withCode)) ?? oldNames.map((name) => names.find(name)).find(Boolean);
      if (!today && oldNames.length === 0) return [];
      const area = { ...old, top: today?.top ?? old.code };
      areas.push(area);
      if (!withCode(old.code)) byCode.set(codeKey(old.code), area);
      return oldNames.map((name) => [name, area] as const);
    }),
  );

  // Some countries have since dealt their codes out anew, so a code counts only where nearly all fit their names.
  const named = postal.map((region) => region.names.map((name) => names.find(name)).find(Boolean));
  const coded = postal.map(({ code }) => withCode(code));
  const clashes = coded.filter((area, row) => area && named[row] && area.top !== named[row].top).length;
  const meant = clashes * 10 > postal.length ? named : named.map((area, row) => area ?? coded[row]);
  names.add(
    meant.flatMap((area, row) => (area && postal[row]?.names.map((name) => [name, area] as const)) ?? []),
  );

  for (const { name, region = '' } of postalCounties(country)) {
    const nation = names.find(region);
    if (!nation || names.find(name)) continue;
    const area = { code: name, english: name, top: nation.top };
    areas.push(area);
    names.add([[name, area]]);
  }

  // These lists have slips, so a row counts only where all that is already known of it means one place.
  const customary = customaryRegions(country).flatMap((region) => {
    const known = region.names.flatMap((name) => names.find(name) ?? withCode(name) ?? []);
    const area = known[0] && widest([...known, withCode(region.code) ?? known[0]]);
    return area ? { ...region, area } : [];
  });
  for (const { code = '', area } of customary) {
    if (/^[A-Z]{2,3}$/.test(code) && !withCode(code)) byCode.set(code, area);
  }
  names.add(customary.flatMap((region) => region.names.map((name) => [name, region.area] as const)));

  // One letter needs its hyphen: ESP is Spain, and ES-P is Palencia.
  const fullCode = new RegExp(`^${country}(?![a-z]$)\\p{P}?([a-z\\d]{1,3})$`, 'iu');
  function locate(text: string): Area | undefined {
    // Without letters only a plain number is a code: `1.1` is not France's department 11.
    const plain = /\p{L}/u.test(text) ? text.normalize('NFKC').replace(/[\s.()]/g, '') : text;
    return names.find(text) ?? withCode(plain) ?? withCode(fullCode.exec(plain)?.[1]);
  }

  /** Its English name, unless that would be read as another place. English drops the macron of Ōsaka. */
  function nameOf(area: Area): string | undefined {
    const english = area.english?.normalize('NFD').replaceAll('\u0304', '').normalize();
    return [english, area.official].find((name) => name && locate(name)?.top === area.top);
  }
  const tops = new Map<string, string>();
  for (const area of areas.filter(({ code, top }) => code === top)) {
    const name = nameOf(area) ?? `${area.english ?? area.official} (${country}-${area.code})`;
    names.add([[name, area]]);
    tops.set(area.code, name);
  }
  const listed = new Map(
    areas.map((area) => {
      const top = tops.get(area.top) ?? area.top;
      return [area, { name: nameOf(area) ?? top, top }];
    }),
  );

  return {
    find(text) {
      // "Araba/Álava" and "Bayern (Bavaria)" count where every part says the same.
      const area = locate(text) ?? widest(text.match(/[^/()[\],\s][^/()[\],]*/g)?.map(locate) ?? []);
      return area && listed.get(area);
    },
    tops: new Set(tops.values()),
  };
}

const compiled = new Map<string, Gazetteer>();

export function gazetteerOf(country: string): Gazetteer {
  const gazetteer = compiled.get(country) ?? compile(country);
  compiled.set(country, gazetteer);
  return gazetteer;
}
