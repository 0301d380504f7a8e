interface Reread<Item> {
  /** The rows as they were drawn. */
  drawn: Item[];
  latest: Item[];
  /** How many drawn rows, from the top, must keep their places. */
  fixed: number;
  /** There are rows after `latest`, so one that is missing from its end may only have been pushed there. */
  hasMore: boolean;
  keyOf(item: Item): string;
}

/** The rows to draw after a reread. Each has its latest values, and none comes, goes or moves among the fixed ones. */
export function steadyRows<Item>({ drawn, latest, fixed, hasMore, keyOf }: Reread<Item>): Item[] {
  // A list that is emptied or forbidden goes at once.
  if (fixed <= 0 || latest.length === 0) return latest;
  if (drawn.every((item, place) => item === latest[place])) return latest;

  const placesIn = (items: Item[]) => new Map(items.map((item, place) => [keyOf(item), place]));
  const [oldPlaces, newPlaces] = [placesIn(drawn), placesIn(latest)];
  const nowAt = drawn.map((item) => newPlaces.get(keyOf(item)) ?? -1);
  const lastListed = nowAt.findLastIndex((place) => place >= 0);
  if (lastListed < 0) return hasMore ? drawn : latest;

  const head = drawn.slice(0, fixed).map((item, place) => latest[nowAt[place] ?? -1] ?? item);
  const endOfHead = nowAt.slice(0, fixed).reduce((last, place) => Math.max(last, place));
  const rest = latest.filter((item, place) => {
    const oldPlace = oldPlaces.get(keyOf(item));
    return oldPlace === undefined ? place > endOfHead : oldPlace >= fixed;
  });
  const isCutShort = hasMore && nowAt[lastListed] === latest.length - 1;
  return [...head, ...rest, ...(isCutShort ? drawn.slice(Math.max(fixed, lastListed + 1)) : [])];
}
