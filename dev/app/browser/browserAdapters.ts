import type { Network } from '@evenkeel/mobile/platform/network';
import type { SecureStore } from '@evenkeel/mobile/platform/secureStore';

export const browserSecureStore: SecureStore = {
  getSecret: async (name) => localStorage.getItem(name),
  setSecret: async (name, value) => localStorage.setItem(name, value),
  deleteSecret: async (name) => localStorage.removeItem(name),
};

export const browserNetwork: Network = {
  subscribe(listener) {
    const abortController = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: abortController.signal,
      });
    }
    listener(navigator.onLine);
    return () => abortController.abort();
  },
};
