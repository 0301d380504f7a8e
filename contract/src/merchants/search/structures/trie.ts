import { withRoom } from './growing';

// A node is four numbers in a row. Node 0 is the root, and so also stands for "none". Siblings lie side by side.
const LETTER = 0;
const FIRST_CHILD = 1;
const END_OF_CHILDREN = 2;
const LAST_ID = 3;
const NODE_SIZE = 4;

const FIRST_EAST_ASIAN = 0x3000;

/** A key's letters, after a number for its script, so that a Latin word is never tried against thousands of kanji. */
function pathOf(key: string): number[] {
  const letters = [...key].map((letter) => letter.codePointAt(0) ?? 0);
  return [Math.min(letters[0] ?? 0, FIRST_EAST_ASIAN) >> 8, ...letters];
}

/** Finds positive ids by their keys. An id has one key; a key may have many ids. */
export class Trie {
  private nodes: Int32Array = new Int32Array(NODE_SIZE);
  private used = NODE_SIZE;
  /** For each id, the one that was added before it under the same key. */
  private earlierIds: Int32Array = new Int32Array(0);

  add(key: string, id: number): void {
    let node = 0;
    for (const letter of pathOf(key)) node = this.child(node, letter) || this.addChild(node, letter);
    this.earlierIds = withRoom(this.earlierIds, id + 1);
    this.earlierIds[id] = this.read(node, LAST_ID);
    this.nodes[node + LAST_ID] = id;
  }

  exactly(key: string): number[] {
    let node = 0;
    for (const letter of pathOf(key)) if (!(node = this.child(node, letter))) return [];
    return this.idsAt([node]);
  }

  /** The keys that have `minLength` letters or more and are within so many slips of this one. */
  near(key: string, slips: number, minLength = 0): number[] {
    return this.idsAt(this.nodesNear(key, slips, minLength));
  }

  startingWith(start: string, slips = 0): number[] {
    const nodes = this.nodesNear(start, slips);
    // The list grows as it is walked, until it has all their descendants.
    for (const node of nodes) {
      const end = this.read(node, END_OF_CHILDREN);
      for (let child = this.read(node, FIRST_CHILD); child < end; child += NODE_SIZE) nodes.push(child);
    }
    return this.idsAt(slips > 0 ? [...new Set(nodes)] : nodes);
  }

  private nodesNear(key: string, mostSlips: number, minLength = 0): number[] {
    const letters = pathOf(key);
    const found = new Set<number>();

    const walk = (node: number, depth: number, at: number, slips: number): void => {
      if (depth + letters.length - at + slips < minLength) return;
      const isOver = at === letters.length;
      if (isOver && depth >= minLength) found.add(node);
      const right = isOver ? 0 : this.child(node, letters[at]);
      if (right) walk(right, depth + 1, at + 1, slips);
      if (slips === 0) return;

      // The typed letter is one too many, or else another is missing before it, meant by it, or swapped with it.
      if (!isOver) walk(node, depth, at + 1, slips - 1);
      const end = this.read(node, END_OF_CHILDREN);
      for (let other = this.read(node, FIRST_CHILD); other < end; other += NODE_SIZE) {
        if (other === right) continue;
        walk(other, depth + 1, at, slips - 1);
        if (!isOver) walk(other, depth + 1, at + 1, slips - 1);
        const isNext = at + 1 < letters.length && this.read(other, LETTER) === letters[at + 1];
        const swapped = isNext && this.child(other, letters[at]);
        if (swapped) walk(swapped, depth + 2, at + 2, slips - 1);
      }
    };
    const script = this.child(0, letters[0]);
    if (script) walk(script, 0, 1, mostSlips);
    return [...found];
  }

  private idsAt(nodes: number[]): number[] {
    const ids = [];
    for (const node of nodes) {
      for (let id = this.read(node, LAST_ID); id; id = this.earlierIds[id] ?? 0) ids.push(id);
    }
    return ids;
  }

  private read(node: number, field: number): number {
    return this.nodes[node + field] ?? 0;
  }

  private child(node: number, letter = 0): number {
    const end = this.read(node, END_OF_CHILDREN);
    for (let child = this.read(node, FIRST_CHILD); child < end; child += NODE_SIZE)
      if (this.read(child, LETTER) === letter) return child;
    return 0;
  }

  private addChild(node: number, letter: number): number {
    const [first, end] = [this.read(node, FIRST_CHILD), this.read(node, END_OF_CHILDREN)];
    const count = (end - first) / NODE_SIZE;
    // Children have room up to a power of two, and then move to twice as much.
    if ((count & (count - 1)) === 0) {
      const moved = (this.nodes[node + FIRST_CHILD] = this.used);
      this.used += Math.max(2 * count, 1) * NODE_SIZE;
      this.nodes = withRoom(this.nodes, this.used).copyWithin(moved, first, end);
    }
    const child = this.read(node, FIRST_CHILD) + count * NODE_SIZE;
    this.nodes[child + LETTER] = letter;
    this.nodes[node + END_OF_CHILDREN] = child + NODE_SIZE;
    return child;
  }
}
