import type { Network } from '@evenkeel/mobile/platform/network';
import type { SecureStore } from '@evenkeel/mobile/platform/secureStore';
import type { FakeSharing } from '../fakes/FakeSharing';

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

/** A browser cannot print to a file, so the report opens in a tab and a ZIP is downloaded. */
export function connectBrowserSharing(sharing: FakeSharing): void {
  sharing.renderPdf = async (html) => {
    const blob = new Blob(
      [html, '<style>@media screen { body { width: 7.5in; margin: 0.5in auto; } }</style>'],
      { type: 'text/html' },
    );
    window.open(URL.createObjectURL(blob));
    return new Uint8Array(await blob.arrayBuffer());
  };
  sharing.onShare = ({ name, fileType, bytes }) => {
    if (fileType === 'zip') {
      Object.assign(document.createElement('a'), {
        download: name,
        href: URL.createObjectURL(new Blob([bytes])),
      }).click();
    }
  };
}
