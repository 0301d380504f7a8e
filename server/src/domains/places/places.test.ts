import { COUNTRY_NAMES } from '@payments-admin/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { placeTest } from './filter';
import { addressOf, placeOfSale, readTerritory } from './place';
import { isListedRegion, listedRegions, readLocalRegion, readRegion } from './regions';
import { currentSubdivisions } from './subdivisions';

describe('a region', () => {
  test.each([
    ['DE', 'Bavaria', 'Bayern|BY|DE-BY|bavaria'],
    ['DE', 'Thuringia', 'Thüringen|Thueringen|THURINGEN'],
    ['IT', 'Lombardy', 'Lombardia|MI|Milano|Milan|Provincia di Milano'],
    ['IT', 'Aosta Valley', "Valle d'Aosta|AO"],
    ['ES', 'Catalonia', 'Cataluña|Catalunya|Barcelona|ES-B'],
    ['ES', 'Basque Country', 'Araba/Álava|Bizkaia|País Vasco'],
    ['GB', 'Wales', 'Cymru|WLS|Carmarthenshire|Cardiff|Wales (Cymru)'],
    ['GB', 'England', 'Kent|GB-KEN|London|County Durham|Northamptonshire|Bristol|St Helens'],
    ['GB', 'England', 'Greater London|Greater Manchester|West Midlands|Merseyside|Tyne & Wear|Middlesex'],
    ['GB', 'Scotland', 'Glasgow City|Glasgow|City of Edinburgh|Western Isles'],
    ['GB', 'Northern Ireland', 'Belfast|Co. Antrim|County Down|Co Tyrone|Armagh'],
    ['IE', 'Munster', 'Co. Cork|County Cork|Cork|CO'],
    ['JP', 'Osaka', 'Osaka Prefecture|Ōsaka|Osaka-fu|大阪府|大阪|27'],
    ['JP', 'Hokkaido', '北海道|01|1|JP-01'],
    ['CN', 'Shanxi', '山西省|SX|CN-14'],
    ['CN', 'Shaanxi', '陕西省|Shaanxi Province'],
    ['GR', 'Attica', 'Αττική|Attiki'],
    ['FR', 'Grand-Est', 'Alsace|67|Grand Est'],
    ['MX', 'Ciudad de Mexico', 'Mexico City|CDMX|D.F.|DIF|CMX'],
    ['MY', 'Selangor', 'SGR|MY-10'],
    ['CH', 'Geneva', 'Genève|Genf'],
    ['QA', 'Doha', 'الدوحة'],
    ['CA', 'British Columbia', 'B.C.|Colombie-Britannique'],
    ['GB', 'Yorkshire', 'yorkshire| YORKSHIRE '],
    [null, 'Grosse Strasse', 'große  straße|GROSSE STRASSE'],
  ])('in %s is %s however it is sent', (country, name, spellings) => {
    for (const text of [name, ...spellings.split('|')]) expect(readRegion(country, text), text).toBe(name);
  });

  test.each([
    ['US', 'Washington', 'Washington, D.C.'],
    ['US', 'Washington', 'Washington County'],
    ['US', 'Kansas', 'Kansas City'],
    ['US', 'Virginia', 'West Virginia'],
    ['MX', 'Mexico City', 'Estado de México'],
    ['AR', 'AR-C', 'Provincia de Buenos Aires'],
    ['RU', 'Moscow', 'Moscow Oblast'],
    ['RU', 'Republic of Altai', 'Altai Krai'],
    ['PE', 'Provincia de Lima', 'Región Lima'],
    ['LA', 'Vientiane Prefecture', 'Vientiane Province'],
    ['KG', 'City of Osh', 'Osh Region'],
    ['GB', 'Isle of Man', 'England'],
    ['GB', 'Borders', 'England'],
    ['UA', 'Kyiv', 'Kyiv Oblast'],
    ['UA', 'Kiev', 'Київська область'],
    ['TW', '新竹', '新竹市'],
    ['TW', '新竹', '新竹縣'],
    ['TW', 'Chiayi City', 'Chiayi County'],
    ['TW', '嘉義市', 'Chiayi County'],
    ['JP', '京都', '東京都'],
    ['IR', 'Tehran', 'Fars'],
    ['MA', 'Oriental', 'MA-04'],
    ['IE', 'Co. Cork', 'Connacht'],
    ['ES', 'ESP', 'ES-P'],
    ['FR', '=1+1', '11'],
    ['GB', 'England/Wales', 'England'],
  ])('in %s, %s is not %s', (country, one, other) => {
    expect(readRegion(country, one)).not.toBe(readRegion(country, other));
  });

  test.each([...COUNTRY_NAMES.keys()].filter((country) => currentSubdivisions(country).length > 0))(
    'of %s counts in its own top-level region, by code and by every name that is stored',
    (country) => {
      const areas = currentSubdivisions(country);
      const byCode = (code) => readRegion(country, `${country}-${code}`);
      const tops = areas.filter(({ code, top }) => code === top).map(({ code }) => byCode(code));
      expect(new Set(tops).size).toBe(tops.length);
      expect(listedRegions(country)).toEqual(expect.arrayContaining(tops));
      for (const name of tops) expect(readRegion(country, name.toUpperCase())).toBe(name);

      for (const { code, top, official } of areas) {
        expect(readRegion(country, readLocalRegion(country, `${country}-${code}`)), code).toBe(byCode(top));
        const byName = readRegion(country, official);
        if (isListedRegion(country, byName)) expect(byName, official).toBe(byCode(top));
      }
    },
  );

  test('reads the same in any case, and as it is stored', () => {
    const text = fc.string({
      unit: fc.oneof(fc.constantFrom(..."aeikntßİıςǆŉ -'."), fc.string({ unit: 'grapheme', maxLength: 1 })),
    });
    const isOne = fc.property(fc.constantFrom('GB', 'TR', null), text, (country, sent) => {
      const stored = readRegion(country, sent);
      for (const form of [stored, sent.toUpperCase(), sent.toLowerCase()]) {
        expect(readRegion(country, form)).toBe(stored);
      }
    });
    fc.assert(isOne, { seed: 15, numRuns: 2000 });
  });
});

test.each(
  [
    ['Deutschland', 'DE'],
    ['Holland', 'NL'],
    ['826', 'GB'],
    ['036', 'AU'],
    ['EL', 'GR'],
    ['España', 'ES'],
    ['Tanzania, United Republic of', 'TZ'],
    ['Republic of Ireland', 'IE'],
    ['Netherlands, The', 'NL'],
    ['Republic of China', 'TW'],
    ['日本', 'JP'],
    ['Georgia', 'GE'],
    ['UK', 'GB'],
    ['england', 'GB', 'England'],
    ['GB-SCT', 'GB', 'Scotland'],
    ['Cymru', 'GB', 'Wales'],
    ['Northern Ireland', 'GB', 'Northern Ireland'],
    ['Kent'],
    ['ANT'],
    ['999'],
    ['Atlantis'],
  ].map(([text, country, nation]) => ({ text, country, nation })),
)('the country $text is $country', ({ text, country, nation }) => {
  expect(readTerritory(text)).toEqual(country && { country, nation });
});

test.each([
  ['Scotland', null, 'Scotland'],
  ['Scotland', 'Strathclyde', 'Scotland'],
  ['England', 'Cardiff', 'Wales'],
  ['GB', null, 'England'],
])('a Kent merchant’s payment in %s, %s counts in %s', (country, region, counted) => {
  const place = placeOfSale({ country, region }, { country: 'GB', region: 'Kent' });
  expect(place).toMatchObject({ country: 'GB', region: counted, sentRegion: region });
});

test('a merchant keeps its county until it moves to another nation', () => {
  const held = { country: 'GB', region: 'Kent' };
  const after = (country, region) => addressOf({ country, region }, held).region;
  expect(['GB', 'England', 'Wales', 'FR'].map((country) => after(country))).toEqual([
    'Kent',
    'Kent',
    'Wales',
    null,
  ]);
  expect(after('GB', null)).toBeNull();
});

test('a filter without a country reads its region in each country apart', () => {
  const isCork = placeTest({ region: 'Cork' });
  expect(isCork({ country: 'IE', region: 'Munster' })).toBe(true);
  expect(isCork({ country: 'DE', region: 'Munster' })).toBe(false);
  expect(isCork({ country: null, region: 'Cork' })).toBe(true);
});
