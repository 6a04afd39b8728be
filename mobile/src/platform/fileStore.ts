import { SECOND_MS } from '@evenkeel/domain/time';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** `memos` is permanent. `exports` holds what is being shared, and the system may purge it. */
export type FileDirectory = 'memos' | 'exports';

/** Files are addressed by name, because their absolute paths change across iOS updates. */
export interface LocalFile {
  directory: FileDirectory;
  name: string;
}

export interface Endpoint {
  url: string;
  headers: Record<string, string>;
}

export interface FileStore {
  getUri(file: LocalFile): string;
  hasFile(file: LocalFile): boolean;
  listFileNames(directory: FileDirectory): string[];
  /** Moves a file that another adapter has produced. */
  importFile(sourceUri: string, file: LocalFile): Promise<void>;
  readBytes(file: LocalFile): Promise<Uint8Array>;
  appendBytes(file: LocalFile, bytes: Uint8Array): void;
  deleteFile(file: LocalFile): void;
  clearDirectory(directory: FileDirectory): void;
  /** Resolves to the HTTP status, also for a refusal. */
  uploadFile(file: LocalFile, endpoint: Endpoint): Promise<number>;
  /** Rejects on a refusal, and leaves no partial file. */
  downloadFile(
    endpoint: Endpoint,
    file: LocalFile,
    onProgress?: (byteCount: number) => void,
  ): Promise<void>;
}

const TRANSFER_IDLE_TIMEOUT_MS = 30 * SECOND_MS;

function openDirectory(name: FileDirectory): Directory {
  const directory = new Directory(name === 'memos' ? Paths.document : Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

function toExpoFile({ directory, name }: LocalFile): File {
  return new File(openDirectory(directory), name);
}

/** Aborts `transfer` when it has made no progress for a while, however long it takes in all. */
async function runTransfer<Result>(
  transfer: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function resetTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), TRANSFER_IDLE_TIMEOUT_MS);
  }
  resetTimeout();
  return transfer(abortController.signal, resetTimeout).finally(() => clearTimeout(timer));
}

export const expoFileStore: FileStore = {
  getUri: (file) => toExpoFile(file).uri,
  hasFile: (file) => toExpoFile(file).exists,
  listFileNames: (directory) =>
    openDirectory(directory)
      .list()
      .map((entry) => entry.name),
  importFile: (sourceUri, file) => new File(sourceUri).move(toExpoFile(file), { overwrite: true }),
  readBytes: (file) => toExpoFile(file).bytes(),
  appendBytes: (file, bytes) => toExpoFile(file).write(bytes, { append: true }),
  deleteFile: (file) => toExpoFile(file).delete(),
  clearDirectory: (directory) => openDirectory(directory).delete(),

  async uploadFile(file, { url, headers }) {
    const { status } = await runTransfer((signal, onProgress) =>
      toExpoFile(file).upload(url, {
        httpMethod: 'PUT',
        headers: { ...headers, 'Content-Type': 'audio/mp4' },
        signal,
        onProgress,
      }),
    );
    return status;
  },

  async downloadFile({ url, headers }, file, onProgress) {
    // Android writes to the destination as the bytes arrive.
    const partialFile = toExpoFile({ directory: 'exports', name: randomUUID() });
    await runTransfer((signal, resetTimeout) =>
      File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress({ bytesWritten }) {
          resetTimeout();
          onProgress?.(bytesWritten);
        },
      }),
    );
    await partialFile.move(toExpoFile(file), { overwrite: true });
  },
};
