interface Replacement {
  key: string;
  was: string;
  now: string;
}

// A duplicated tab starts with a copy of this one's storage, so each tells the other what it replaces.
const tabs = new BroadcastChannel('secure-store');
// A tab that was reloading has missed a replacement, and may make its own. The later one stands.
const lastReplaced = new Map<string, string>();

/** A browser has no keychain. The tab's storage survives a reload and ends with the tab. */
export const secureStore = {
  read: async (key: string) => sessionStorage.getItem(key),
  async write(key: string, now: string) {
    const was = sessionStorage.getItem(key);
    sessionStorage.setItem(key, now);
    if (was === null || was === now) return;
    lastReplaced.set(key, was);
    tabs.postMessage({ key, was, now } satisfies Replacement);
  },
  async remove(key: string) {
    lastReplaced.delete(key);
    sessionStorage.removeItem(key);
  },
  follow(key: string, onReplaced: (value: string) => void) {
    tabs.addEventListener('message', ({ data }: MessageEvent<Replacement>) => {
      const ours = [sessionStorage.getItem(key), lastReplaced.get(key)];
      if (data.key !== key || !ours.includes(data.was)) return;
      sessionStorage.setItem(key, data.now);
      onReplaced(data.now);
    });
  }
};
