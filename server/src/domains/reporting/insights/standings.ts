import type { Context } from '../../../core/context';
import type { MerchantDocument } from '../../merchants/search/entries';
import { following } from '../../merchants/search/follower';

export type Standing = Pick<MerchantDocument, 'id' | 'status' | 'kycStatus' | 'planId' | 'createdAt'>;

const followerOf = following(() => {
  const byRow: (Standing | null)[] = [];
  return {
    byRow,
    set(row: number, merchant: MerchantDocument | null): void {
      byRow[row] = merchant && {
        id: merchant.id,
        status: merchant.status,
        kycStatus: merchant.kycStatus,
        planId: merchant.planId,
        createdAt: merchant.createdAt,
      };
    },
  };
});

/** Every merchant as it stands now, the last to arrive first. Only those that have changed are read again. */
export async function everyStanding(context: Context): Promise<Standing[]> {
  const follower = followerOf(context);
  for (;;) {
    const held = await follower.current();
    if (held) return held.byRow.filter((standing) => standing !== null).reverse();
    await follower.step();
  }
}
