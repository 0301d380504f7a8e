/** The array itself if it has room for `length` numbers, or else a longer copy. */
export function withRoom<Numbers extends Int32Array | Uint16Array | Float64Array>(
  array: Numbers,
  length: number,
): Numbers {
  if (length <= array.length) return array;
  const longer = new (array.constructor as new (length: number) => Numbers)(Math.ceil(length * 1.125) + 64);
  longer.set(array);
  return longer;
}
