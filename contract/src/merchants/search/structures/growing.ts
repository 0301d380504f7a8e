/** The array itself if it has room for `length` numbers, or else a longer copy. */
export function withRoom(array: Int32Array, length: number): Int32Array {
  if (length <= array.length) return array;
  const longer = new Int32Array(Math.ceil(length * 1.125) + 64);
  longer.set(array);
  return longer;
}
