interface Replacement {
  key: string;
  was: string;
  now: string;
}

// A duplicated tab starts with a copy of this one's storage, so each tells the other what it replaces.
const tabs = new BroadcastChannel('secure-store');

/** A browser has no keychain. The tab's storage survives a reload and ends with the tab. */
export const secureStore = {
  read: async (key: string) => sessionStorage.getItem(key),
  async write(key: string, now: string) {
    const was = sessionStorage.getItem(key);
    sessionStorage.setItem(key, now);
    if (was !== null) tabs.postMessage({ key, was, now } satisfies Replacement);
  },
  remove: async (key: string) => sessionStorage.removeItem(key),
  follow(key: string, onReplaced: (value: string) => void) {
    tabs.addEventListener('message', ({ data }: MessageEvent<Replacement>) => {
      if (data.key !== key || data.was !== sessionStorage.getItem(key)) return;
      sessionStorage.setItem(key, data.now);
      onReplaced(data.now);
    });
  }
};
