import { type ColorName, PALETTES } from './tokens';

const FIRST_COLORS: ColorName[] = ['primary', 'success', 'warning', 'ink', 'danger'];
const VIOLET = 275;
// Each turn lands in the widest gap between the hues so far.
const GOLDEN_ANGLE = 137.5;
const LIGHTNESS = { light: 48, dark: 58 };

/** A colour for each of a chart's parts, however many. None is grey, which is kept for "none of these". */
export function seriesColor(index: number, scheme: keyof typeof PALETTES): string {
  const named = FIRST_COLORS[index];
  if (named) return PALETTES[scheme][named];
  const hue = Math.round(VIOLET + (index - FIRST_COLORS.length) * GOLDEN_ANGLE) % 360;
  return `hsl(${hue}, 70%, ${LIGHTNESS[scheme]}%)`;
}
