import zipWith from 'lodash/zipWith';

const numbersOf = (version: string): number[] => version.split('.', 3).map((part) => parseInt(part, 10));

export const isOlder = (version: string, other: string): boolean =>
  (zipWith(numbersOf(version), numbersOf(other), (ours, theirs) => ours - theirs).find(Boolean) ?? 0) < 0;
