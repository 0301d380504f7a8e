import type { Chore } from '../../../core/domain';
import { followerOf } from './follower';

/** A server that is closing waits for the run that is under way. */
const RUN_MS = 2000;

/** Loads the index after a start, and then keeps it so nearly current that a search has little to wait for. */
const followMerchants: Chore = {
  name: 'search index',
  pauseMs: 200,
  async run(context) {
    const follower = followerOf(context);
    const until = performance.now() + RUN_MS;
    while (await follower.step()) {
      if (performance.now() > until)
        return context.log.info(follower.progress, 'indexing merchants for search');
    }
  },
};

const MOST_UNUSED_WORDS = 100_000;

/** An index never forgets a word, so one that holds many of former names is made anew. */
const dropUnusedWords: Chore = {
  name: 'search vocabulary',
  pauseMs: 24 * 3_600_000,
  async run(context) {
    const follower = followerOf(context);
    if (follower.index.countUnusedWords() > MOST_UNUSED_WORDS) await follower.startAgain();
  },
};

export const searchChores = [followMerchants, dropUnusedWords];
