import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type SharedFileType = 'pdf' | 'zip';

export interface Sharing {
  /** Resolves to the URI of a US Letter PDF. */
  printToPdf(html: string): Promise<string>;
  /** The share sheet takes one file, and does not report whether the user cancelled. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}

// In points. iOS reads this option, and Android reads the @page rule in the HTML.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const expoSharing: Sharing = {
  printToPdf: async (html) => (await printToFileAsync({ html, margins: PAGE_MARGINS })).uri,
  shareFile: (uri, fileType) => shareAsync(uri, SHARE_OPTIONS[fileType]),
};
