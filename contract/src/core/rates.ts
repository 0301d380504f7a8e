/** `dividend ÷ divisor` for whole numbers, exact, with halves rounded away from zero. */
export function divideRounded(dividend: number | bigint, divisor: number): number {
  const [top, bottom] = [BigInt(dividend), BigInt(divisor)];
  return Number((2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom));
}

/** A percentage with one decimal, or null when there is nothing to divide by. */
export const percentOf = (part: number, whole: number): number | null =>
  whole === 0 ? null : divideRounded(BigInt(part) * 1000n, whole) / 10;

export const successRate = (captured: number, failed: number): number | null =>
  percentOf(captured, captured + failed);

/** Under this, a merchant is at risk and a place is marked. */
export const MIN_SUCCESS_PERCENT = 80;

/** The change as a percentage of the previous value, or null when that was not above zero. */
export const percentChange = (current: number, previous: number): number | null =>
  previous > 0 ? percentOf(current - previous, previous) : null;
