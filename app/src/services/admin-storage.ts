import AsyncStorage from '@react-native-async-storage/async-storage';
import { type DeviceSession, useSession } from '@/stores/session';

/** `cache` goes whenever a session ends. `unsent` waits out an expiry for the same admin. */
export type Shelf = 'cache' | 'unsent';

export interface AdminStorage {
  getItem(key: string): Promise<string | null>;
  /** The values of every key that starts this way. */
  getItemsUnder(keyStart: string): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const prefixOf = (shelf: Shelf, { server, user }: DeviceSession): string => `${shelf}|${server}|${user.id}|`;

/** One admin's share of AsyncStorage. It drops writes once the session is over, so none outlives the wipe. */
export function adminStorage(shelf: Shelf, session: DeviceSession): AdminStorage {
  const prefix = prefixOf(shelf, session);
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async getItemsUnder(keyStart) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + keyStart));
      const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
      return values.filter((value) => value !== null);
    },
    async setItem(key, value) {
      if (useSession.getState().session?.accessToken !== session.accessToken) return;
      await AsyncStorage.setItem(prefix + key, value);
    },
  };
}

export async function wipeShelf(shelf: Shelf, sparing?: DeviceSession): Promise<void> {
  const isSpared = (key: string): boolean =>
    sparing !== undefined && key.startsWith(prefixOf(shelf, sparing));
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(`${shelf}|`) && !isSpared(key),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
