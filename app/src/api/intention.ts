import { t } from 'i18next';
import { newId } from '@/lib/ids';
import { isRefusal, Refusal } from './refusal';

export type Write<Input, Reply> = (input: Input, options: { key: string }) => Promise<Reply>;

/** Given what an earlier try turned out to have saved, the write that brings it up to a corrected input. */
export type Amend<Input, Reply> = (saved: Reply) => Write<Input, Reply>;

/** One thing that an admin means to do. However often it is tried, it has one key, and so one effect. */
export class Intention<Input, Reply> {
  private key = newId('key');
  private unanswered: Input[] = [];
  private saved: Reply | undefined;

  async try(input: Input, first: Write<Input, Reply>, amend?: Amend<Input, Reply>): Promise<Reply> {
    const write = amend && this.saved ? amend(this.saved) : first;
    try {
      return await write(input, { key: this.key });
    } catch (error) {
      if (isRefusal(error, 'unreachable', 'unavailable', 'internal')) this.unanswered.push(input);
      if (!isRefusal(error, 'idempotency_mismatch')) throw error;
    }

    // A try whose reply was lost did get through, and the input has been changed since.
    const saved = amend && (await this.outcomeOfLostTry(write));
    this.key = newId('key');
    this.unanswered = [];
    if (!saved) throw new Refusal('conflict', t('kit.savedEarlier'));
    this.saved = saved;
    return this.try(input, first, amend);
  }

  /** The key is used up, so sending these again can have no effect. */
  private async outcomeOfLostTry(write: Write<Input, Reply>): Promise<Reply | undefined> {
    for (const input of this.unanswered) {
      try {
        return await write(input, { key: this.key });
      } catch (error) {
        if (!isRefusal(error, 'idempotency_mismatch', 'invalid')) throw error;
      }
    }
    return undefined;
  }
}
