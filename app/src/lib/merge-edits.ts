import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import union from 'lodash/union';

type Fields = Record<string, unknown> | undefined;

/** Lays what I changed in `base` over what someone else made of it. A list is a set of choices. */
export function mergeEdits(base: unknown, mine: unknown, theirs: unknown): unknown {
  if (isEqual(base, mine)) return theirs;
  if (Array.isArray(base) && Array.isArray(mine) && Array.isArray(theirs))
    return union(difference(theirs, difference(base, mine)), difference(mine, base));
  if (!isPlainObject(mine)) return mine;
  return mapValues(mine as Fields, (value, name) =>
    mergeEdits((base as Fields)?.[name], value, (theirs as Fields)?.[name]),
  );
}
