import type { Figure } from './block';
import type { Cell } from './cells';
import type { Part, Slice } from './read';
import { addUp, NOWHERE, type Routed, type Sums } from './sums';

function routeByCell({ block, sign }: Part, targetOfCell: Int32Array): Routed {
  const { cell } = block;
  const [rows, targets] = [new Int32Array(cell.length), new Int32Array(cell.length)];
  let count = 0;
  for (let row = 0; row < cell.length; row++) {
    const target = targetOfCell[cell[row] ?? 0] ?? NOWHERE;
    if (target === NOWHERE) continue;
    rows[count] = row;
    targets[count++] = target;
  }
  return { block, sign, rows: rows.subarray(0, count), targets };
}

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

  const routed = slices.map(({ parts }) => parts.map((part) => routeByCell(part, targetOfCell)));
  return { groups, sums: routed.map((parts) => addUp(parts, groups.length, figures)) };
}
