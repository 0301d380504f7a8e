import { withRoom } from '@payments-admin/contract';
import type { Context } from '../../../core/context';
import type { MerchantDocument } from '../../merchants/search/entries';
import { following } from '../../merchants/search/follower';
import { IdList } from './id-list';

export type Standing = Pick<MerchantDocument, 'status' | 'kycStatus' | 'planId'>;

/** Every merchant in columns, where each keeps its seat. Many share a standing, so those are listed once. */
export class Standings {
  /** The first is for a seat that has no merchant. */
  readonly distinct: (Standing | null)[] = [null];
  /** Positions in `distinct`. */
  standingAt: Int32Array = new Int32Array(0);
  createdAt: Float64Array = new Float64Array(0);
  readonly idAt = new IdList();

  private readonly positions = new Map<string, number>();
  /** One more than each entry's seat, so that zero is none. */
  private seatAfterEntry: Int32Array = new Int32Array(0);

  readonly seatOf = (id: string): number => this.idAt.positionOf(id);

  set(entry: number, merchant: MerchantDocument | null): void {
    const seat = merchant ? this.seatOf(merchant.id) : (this.seatAfterEntry[entry] ?? 0) - 1;
    if (seat < 0) return;
    this.seatAfterEntry = withRoom(this.seatAfterEntry, entry + 1);
    this.standingAt = withRoom(this.standingAt, seat + 1);
    this.createdAt = withRoom(this.createdAt, seat + 1);
    this.seatAfterEntry[entry] = seat + 1;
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
