import type { Context } from '../../../core/context';
import type { MerchantDocument } from '../../merchants/search/entries';
import { following } from '../../merchants/search/follower';

export type Standing = Pick<MerchantDocument, 'status' | 'kycStatus' | 'planId'>;

/** Every merchant in columns, where each keeps its seat. Many share a standing, so those are listed once. */
export class Standings {
  /** The first is for a seat that has no merchant. */
  readonly distinct: (Standing | null)[] = [null];
  /** Positions in `distinct`. */
  readonly standingAt: number[] = [];
  readonly idAt: string[] = [];
  readonly createdAt: number[] = [];

  private readonly positions = new Map<string, number>();
  private readonly seats = new Map<string, number>();
  private readonly seatOfEntry: number[] = [];

  readonly seatOf = (id: string): number => {
    const held = this.seats.get(id);
    if (held !== undefined) return held;
    this.seats.set(id, this.idAt.length);
    this.standingAt.push(0);
    this.createdAt.push(0);
    return this.idAt.push(id) - 1;
  };

  set(entry: number, merchant: MerchantDocument | null): void {
    const seat = merchant ? (this.seatOfEntry[entry] = this.seatOf(merchant.id)) : this.seatOfEntry[entry];
    if (seat === undefined) return;
    this.standingAt[seat] = merchant ? this.positionOf(merchant) : 0;
    this.createdAt[seat] = merchant?.createdAt ?? 0;
  }

  private positionOf({ status, kycStatus, planId }: Standing): number {
    const key = JSON.stringify([status, kycStatus, planId]);
    const position = this.positions.get(key) ?? this.distinct.push({ status, kycStatus, planId }) - 1;
    this.positions.set(key, position);
    return position;
  }
}

const followerOf = following(() => new Standings());

/** Only the merchants that have changed are read again. They go on changing whenever the caller awaits. */
export async function currentStandings(context: Context): Promise<Standings> {
  const follower = followerOf(context);
  for (;;) {
    const standings = await follower.current();
    if (standings) return standings;
    await follower.step();
  }
}
