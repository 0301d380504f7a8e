export interface Capacity {
  atOnce: number;
  bytes: number;
}

export interface Turn {
  begun: Promise<void>;
  /** Ends the turn, or leaves the line. It may be called again. */
  end(): void;
}

/** A line of batches, first come first served, of which as many run as there is capacity for. */
export class Turns {
  readonly waiting = new Set<{ bytes: number; begin(): void }>();
  readonly running = new Set<{ bytes: number }>();

  constructor(private readonly capacity: Capacity) {}

  take(bytes: number): Turn {
    const batch = { bytes, begin: (): void => undefined };
    const begun = new Promise<void>((resolve) => (batch.begin = resolve));
    this.waiting.add(batch);
    this.advance();
    return {
      begun,
      end: () => {
        this.waiting.delete(batch);
        this.running.delete(batch);
        this.advance();
      },
    };
  }

  private advance(): void {
    for (const batch of this.waiting) {
      const bytes = [...this.running, batch].reduce((sum, { bytes }) => sum + bytes, 0);
      if (this.running.size >= this.capacity.atOnce || bytes > this.capacity.bytes) return;
      this.waiting.delete(batch);
      this.running.add(batch);
      batch.begin();
    }
  }
}
