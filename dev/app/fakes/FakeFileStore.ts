import { concatBytes } from '@evenkeel/domain/collections';
import type { PlatformAdapters } from '@evenkeel/mobile/platform/adapters';
import type {
  Endpoint,
  FileDirectory,
  FileStore,
  LocalFile,
} from '@evenkeel/mobile/platform/fileStore';

type Bytes = Uint8Array<ArrayBuffer>;

/** Files in memory. A file's URI is "directory/name". */
export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Bytes>();

  constructor(private readonly fetch: PlatformAdapters['fetch']) {}

  /** For the fakes that produce a file. Returns its URI. */
  addTemporaryFile(name: string, bytes: Bytes): string {
    this.files.set(`temporary/${name}`, bytes);
    return `temporary/${name}`;
  }

  readUri(uri: string): Bytes {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`File not found: uri=${uri}`);
    return bytes;
  }

  getUri({ directory, name }: LocalFile): string {
    return `${directory}/${name}`;
  }

  hasFile(file: LocalFile): boolean {
    return this.files.has(this.getUri(file));
  }

  listFileNames(directory: FileDirectory): string[] {
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(`${directory}/`))
      .map((uri) => uri.slice(directory.length + 1));
  }

  async importFile(sourceUri: string, file: LocalFile): Promise<void> {
    this.files.set(this.getUri(file), this.readUri(sourceUri));
    this.files.delete(sourceUri);
  }

  async readBytes(file: LocalFile): Promise<Bytes> {
    return this.readUri(this.getUri(file));
  }

  appendBytes(file: LocalFile, bytes: Uint8Array): void {
    this.files.set(
      this.getUri(file),
      concatBytes([this.files.get(this.getUri(file)) ?? new Uint8Array(), bytes]),
    );
  }

  deleteFile(file: LocalFile): void {
    this.files.delete(this.getUri(file));
  }

  clearDirectory(directory: FileDirectory): void {
    for (const name of this.listFileNames(directory)) this.deleteFile({ directory, name });
  }

  async uploadFile(file: LocalFile, { url, headers }: Endpoint): Promise<number> {
    const response = await this.fetch(url, {
      method: 'PUT',
      headers: { ...headers, 'content-type': 'audio/mp4' },
      body: await this.readBytes(file),
    });
    return response.status;
  }

  async downloadFile(
    { url, headers }: Endpoint,
    file: LocalFile,
    onProgress?: (byteCount: number) => void,
  ): Promise<void> {
    const response = await this.fetch(url, { method: 'GET', headers });
    if (!response.ok) throw new Error(`Download refused: status=${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    onProgress?.(bytes.length);
    this.files.set(this.getUri(file), bytes);
  }
}
