import { reserveMemoFileName } from '@evenkeel/domain/memos';
import { and, eq } from 'drizzle-orm';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { effectNames, memos, seizureTypes } from '../../db/schema/diary';
import { medications } from '../../db/schema/medications';
import { findProfileRow } from '../profile/queries';
import { encodeCsv, encodeJson } from './exportFormats';
import { EXPORT_TABLES, readExportBatches } from './exportTables';

// The fastest level, because deflating runs on the event loop.
const DEFLATE_OPTIONS = { level: 1 } as const;

interface ArchiveFile {
  entry: ZipDeflate | ZipPassThrough;
  content: AsyncIterable<string | Buffer> | string[];
}

async function loadNamesById(db: Database, userId: string): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: seizureTypes.id, name: seizureTypes.label })
    .from(seizureTypes)
    .where(eq(seizureTypes.userId, userId))
    .unionAll(
      db
        .select({ id: effectNames.id, name: effectNames.label })
        .from(effectNames)
        .where(eq(effectNames.userId, userId)),
    )
    .unionAll(
      db
        .select({ id: medications.id, name: medications.name })
        .from(medications)
        .where(eq(medications.userId, userId)),
    );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

async function* listArchiveFiles(
  { db, fileStorage }: ServerContext,
  userId: string,
): AsyncGenerator<ArchiveFile> {
  const namesById = await loadNamesById(db, userId);
  for (const table of EXPORT_TABLES) {
    yield {
      entry: new ZipDeflate(`json/${table.name}.json`, DEFLATE_OPTIONS),
      content: encodeJson(readExportBatches(db, userId, table)),
    };
    // Packed samples exceed the size of a spreadsheet cell.
    const { samples, ...columns } = table.columns;
    yield {
      entry: new ZipDeflate(`csv/${table.name}.csv`, DEFLATE_OPTIONS),
      content: encodeCsv(
        readExportBatches(db, userId, { ...table, columns }),
        Object.keys(columns),
        namesById,
      ),
    };
  }

  const timeZone = (await findProfileRow(db, userId))?.timeZone ?? 'UTC';
  const { title, createdAt, remotePath } = memos;
  const usedNames = new Set<string>();
  const memoRows = await db
    .select({ title, createdAt, remotePath })
    .from(memos)
    .where(and(eq(memos.userId, userId), eq(memos.deleted, false)))
    .orderBy(createdAt, memos.id);
  for (const memo of memoRows) {
    if (!memo.remotePath) continue;
    const name = `memos/${reserveMemoFileName(memo, timeZone, usedNames)}`;
    const file = await fileStorage.openFile(memo.remotePath);
    if (file) {
      yield { entry: new ZipPassThrough(name), content: file.stream };
    } else {
      yield {
        entry: new ZipPassThrough(`${name}.missing.txt`),
        content: ["The server doesn't have this memo's audio."],
      };
    }
  }
}

/** Yields the ZIP as it is read, so memory holds one batch of rows at most. */
export async function* generateExportArchive(
  context: ServerContext,
  userId: string,
): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  for await (const { entry, content } of listArchiveFiles(context, userId)) {
    zip.add(entry);
    for await (const chunk of content) {
      entry.push(Buffer.from(chunk));
      yield* outputChunks.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* outputChunks;
}
