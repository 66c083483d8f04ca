/** Per tab, like the refresh token, so that two tabs can hold two people. */
export const sessionCache = {
  getItem: async (key: string) => sessionStorage.getItem(key),
  setItem: async (key: string, value: string) => sessionStorage.setItem(key, value),
  removeItem: async (key: string) => sessionStorage.removeItem(key)
};
