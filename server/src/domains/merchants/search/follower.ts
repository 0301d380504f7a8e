import { type IndexingProgress, MerchantIndex } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import type { Db } from '../../../core/db/tables';
import {
  type Bookmark,
  changesSince,
  isEarlier,
  type MerchantDocument,
  readDocument,
  readEntries,
} from './entries';

/** Other requests wait while a batch is indexed. */
const BATCH_SIZE = 1000;

interface Indexing {
  set(row: number, merchant: MerchantDocument | null): void;
  /** Called when it has caught up. */
  settle?(): void;
}

/** An instance's index of the merchants, which follows `search_entries`. */
export class Follower<Index extends Indexing> {
  /** It may be behind, or have only some of the merchants. */
  index: Index;
  /** A request waits for this many entries to be read, which takes a few seconds. */
  mostAwaited = 30_000;
  private bookmark: Bookmark | undefined;
  /** The rows that are known to have changed, of which `done` have been read again. */
  private backlog: number[] = [];
  private done = 0;

  private lastTurn: Promise<unknown> = Promise.resolve();
  private nextCatchUp: Promise<Index | undefined> | undefined;

  constructor(
    private readonly db: Db,
    private readonly emptyIndex: () => Index,
  ) {
    this.index = emptyIndex();
  }

  get progress(): IndexingProgress {
    return { done: this.done, total: this.backlog.length };
  }

  get isFarBehind(): boolean {
    return this.backlog.length - this.done > this.mostAwaited;
  }

  /** The index with every change that was committed before this call, unless it is too far behind to wait for. */
  current(): Promise<Index | undefined> {
    // Callers share a catch-up only if it has not begun, as one that has may have missed their change.
    return (this.nextCatchUp ??= this.inTurn(async () => {
      this.nextCatchUp = undefined;
      await this.askWhatChanged();
      if (this.isFarBehind) return undefined;
      while (this.backlog.length > 0) await this.readBatch();
      return this.index;
    }));
  }

  /** Catches up by one batch, and says whether there is more. */
  step(): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.backlog.length === 0) await this.askWhatChanged();
      if (this.backlog.length > 0) await this.readBatch();
      return this.backlog.length > 0;
    });
  }

  startAgain(): Promise<void> {
    return this.inTurn(async () => this.forget());
  }

  private forget(): void {
    [this.index, this.bookmark, this.backlog, this.done] = [this.emptyIndex(), undefined, [], 0];
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  private async askWhatChanged(): Promise<void> {
    const { rows, ...bookmark } = await changesSince(this.db, this.bookmark?.snapshot);
    if (this.bookmark && isEarlier(bookmark, this.bookmark)) {
      this.forget();
      return this.askWhatChanged();
    }
    this.bookmark = bookmark;
    if (rows.length > 0) this.backlog = this.backlog.concat(rows.sort((a, b) => a - b));
  }

  private async readBatch(): Promise<void> {
    const rows = this.backlog.slice(this.done, this.done + BATCH_SIZE);
    for (const { seq, document } of await readEntries(this.db, rows)) {
      this.index.set(seq, document === null ? null : readDocument(document));
    }
    this.done += rows.length;
    if (this.done < this.backlog.length) return;
    [this.backlog, this.done] = [[], 0];
    this.index.settle?.();
  }
}

/** Gives each server one follower of a kind of index. */
export function following<Index extends Indexing>(
  emptyIndex: () => Index,
): (context: Context) => Follower<Index> {
  // A server has many contexts, but one pool for each purpose.
  const followers = new WeakMap<Db, Follower<Index>>();
  return ({ poolFor }) => {
    const { db } = poolFor('staff');
    const follower = followers.get(db) ?? new Follower(db, emptyIndex);
    followers.set(db, follower);
    return follower;
  };
}

export const followerOf = following(() => new MerchantIndex());
