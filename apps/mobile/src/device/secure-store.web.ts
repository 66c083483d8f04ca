/** A browser has no keychain. The tab's storage survives a reload and ends with the tab. */
export const secureStore = {
  read: async (key: string) => sessionStorage.getItem(key),
  write: async (key: string, value: string) => sessionStorage.setItem(key, value),
  remove: async (key: string) => sessionStorage.removeItem(key)
};
