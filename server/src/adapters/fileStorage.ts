import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { HOUR_MS } from '@evenkeel/domain/time';

export interface StoredFile {
  stream: Readable;
  byteCount: number;
}

/** Paths are relative, and built by the server from ids only. */
export interface FileStorage {
  /** Atomic: if `content` throws, nothing is stored and an earlier file stays. */
  writeFile(filePath: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** Null if the file does not exist. */
  openFile(filePath: string): Promise<StoredFile | null>;
  /** Removes a file or a whole directory, if it exists. */
  removePath(targetPath: string): Promise<void>;
  /** Removes what killed processes left of their uploads. */
  removePartialFiles(): Promise<void>;
}

const PARTIAL_FILE_MAX_AGE_MS = HOUR_MS;

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  const partialDirectory = path.join(rootDirectory, 'partial');
  return {
    async writeFile(filePath, content) {
      const targetPath = path.join(rootDirectory, filePath);
      const partialPath = path.join(partialDirectory, `${Date.now()}-${randomUUID()}`);
      await mkdir(partialDirectory, { recursive: true });
      try {
        await writeFile(partialPath, content, { mode: 0o600, flush: true });
        await mkdir(path.dirname(targetPath), { recursive: true });
        await rename(partialPath, targetPath);
      } finally {
        await rm(partialPath, { force: true });
      }
    },

    async openFile(filePath) {
      const handle = await open(path.join(rootDirectory, filePath)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
        },
      );
      if (!handle) return null;
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), byteCount: size };
    },

    async removePath(targetPath) {
      await rm(path.join(rootDirectory, targetPath), { recursive: true, force: true });
    },

    async removePartialFiles() {
      await mkdir(partialDirectory, { recursive: true });
      for (const fileName of await readdir(partialDirectory)) {
        const createdAtMs = Number.parseInt(fileName, 10);
        if (Date.now() - createdAtMs > PARTIAL_FILE_MAX_AGE_MS) {
          await rm(path.join(partialDirectory, fileName), { force: true });
        }
      }
    },
  };
}
