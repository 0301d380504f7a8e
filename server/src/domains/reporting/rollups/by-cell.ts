import type { Figure } from './block';
import type { Cell } from './cells';
import type { Slice } from './read';
import { addUp, routeBy, type Sums } from './sums';

interface CellGroup {
  key: string;
  /** One of its cells. */
  cell: Cell;
  /** Where its sums are. They may be all zeros. */
  row: number;
}

/** Sums each slice of one reading over the cells that share a key, leaving out those with none. */
export function sumByCell<Wanted extends Figure>(
  slices: Slice[],
  figures: readonly Wanted[],
  keyOf: (cell: Cell) => string | undefined,
): { groups: CellGroup[]; sums: Sums<Wanted>[] } {
  const cells = slices[0]?.keys.cells;
  if (!cells) return { groups: [], sums: [] };
  const groups: CellGroup[] = [];
  const targetOfKey = new Map<string, number>();
  const targetOfCell = new Int32Array(cells.count);
  for (let number = 0; number < targetOfCell.length; number++) {
    const cell = cells.at(number);
    const key = keyOf(cell);
    if (key === undefined) continue;
    let target = targetOfKey.get(key);
    if (!target) targetOfKey.set(key, (target = groups.push({ key, cell, row: groups.length + 1 })));
    targetOfCell[number] = target;
  }

  const routed = slices.map(({ parts }) => parts.map((part) => routeBy(part, part.block.cell, targetOfCell)));
  return { groups, sums: routed.map((parts) => addUp(parts, groups.length, figures)) };
}
