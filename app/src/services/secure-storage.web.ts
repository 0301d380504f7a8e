// A browser has no keychain. Session storage at least ends with the tab.
export const secureStorage = {
  getItem: async (key: string): Promise<string | null> => sessionStorage.getItem(key),
  setItem: async (key: string, value: string): Promise<void> => sessionStorage.setItem(key, value),
  removeItem: async (key: string): Promise<void> => sessionStorage.removeItem(key),
};
