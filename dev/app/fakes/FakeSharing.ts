import type { SharedFileType, Sharing } from '@evenkeel/mobile/platform/sharing';
import type { FakeFileStore } from './FakeFileStore';

export interface SharedFile {
  name: string;
  fileType: SharedFileType;
  bytes: Uint8Array<ArrayBuffer>;
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];
  onShare?: (file: SharedFile) => void;
  /** Without a real printer, the "PDF" holds the HTML. */
  renderPdf = async (html: string): Promise<Uint8Array<ArrayBuffer>> =>
    new TextEncoder().encode(html);

  constructor(private readonly fileStore: FakeFileStore) {}

  async printToPdf(html: string): Promise<string> {
    return this.fileStore.addTemporaryFile('print', await this.renderPdf(html));
  }

  async shareFile(uri: string, fileType: SharedFileType): Promise<void> {
    const file = {
      name: uri.slice(uri.indexOf('/') + 1),
      fileType,
      bytes: this.fileStore.readUri(uri),
    };
    this.sharedFiles.push(file);
    this.onShare?.(file);
  }
}
