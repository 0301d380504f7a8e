import { processColor } from 'react-native';
import { seriesColor } from './series';
import { PALETTES } from './tokens';

test.each(['light', 'dark'])('in %s, fifty plans and "no plan" each have a colour of their own', (scheme) => {
  const plans = Array.from({ length: 50 }, (_, index) => seriesColor(index, scheme));
  const drawn = [...plans, PALETTES[scheme].muted].map((color) => processColor(color));
  expect(drawn).not.toContain(undefined);
  expect(new Set(drawn).size).toBe(51);
});
