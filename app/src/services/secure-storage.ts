import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// iOS keeps the keychain when an app is deleted, but not its settings. Without this mark, installing the app
// again would bring the session back with its lock turned off.
const markOf = (key: string): string => `keychain|${key}`;

export const secureStorage = {
  getItem: async (key: string): Promise<string | null> =>
    (await AsyncStorage.getItem(markOf(key))) ? SecureStore.getItemAsync(key) : null,
  async setItem(key: string, value: string): Promise<void> {
    await Promise.all([
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }),
      AsyncStorage.setItem(markOf(key), 'set'),
    ]);
  },
  async removeItem(key: string): Promise<void> {
    await Promise.all([SecureStore.deleteItemAsync(key), AsyncStorage.removeItem(markOf(key))]);
  },
};
