import { formatList } from '@evenkeel/domain/format';
import { reserveMemoFileName, type Memo } from '@evenkeel/domain/memos';
import type { Profile } from '@evenkeel/domain/profile';
import type { DateRange } from '@evenkeel/domain/time';
import { Zip, ZipPassThrough } from 'fflate';
import type { FileStore, LocalFile } from '../../platform/fileStore';
import { ensureMemoFile } from '../memos/memoFiles';
import type { ServiceContext } from '../serviceContext';
import { loadReportData } from './reportData';
import { renderReportHtml } from './reportHtml';

interface ReportOptions {
  profile: Profile;
  range: DateRange;
  includesAudio: boolean;
  onProgress(text: string): void;
}

interface ArchiveEntry {
  name: string;
  file: LocalFile;
}

/** Holds one file in memory at a time. PDF and AAC are compressed already, so nothing is deflated. */
async function writeZip(
  fileStore: FileStore,
  zipFile: LocalFile,
  entries: ArchiveEntry[],
): Promise<void> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    fileStore.appendBytes(zipFile, chunk);
  });
  for (const { name, file } of entries) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(await fileStore.readBytes(file), true);
  }
  zip.end();
}

/** Resolves to null if some audio is missing and the user chooses not to share without it. */
async function collectAudio(
  context: ServiceContext,
  memos: Memo[],
  { profile, onProgress }: ReportOptions,
): Promise<ArchiveEntry[] | null> {
  const entries: ArchiveEntry[] = [];
  const missingTitles: string[] = [];
  const usedNames = new Set<string>();
  for (const [index, memo] of memos.entries()) {
    onProgress(`Adding memo ${index + 1} of ${memos.length}`);
    try {
      entries.push({
        file: await ensureMemoFile(context, memo),
        name: reserveMemoFileName(memo, profile.timeZone, usedNames),
      });
    } catch {
      missingTitles.push(`"${memo.title}"`);
    }
  }
  if (missingTitles.length === 0) return entries;
  const choice = await context.dialogs.chooseAction({
    title: 'Some audio is missing',
    message: `We couldn't get ${formatList(missingTitles)}. Audio from another phone needs a connection, and must have been uploaded.`,
    actions: [{ label: 'Share without it' }],
  });
  return choice ? entries : null;
}

/** The share sheet takes one file, so a report with audio is one ZIP. */
export async function shareReport(context: ServiceContext, options: ReportOptions): Promise<void> {
  const { fileStore, sharing, clock } = context.platform;
  const { profile, range, includesAudio, onProgress } = options;
  const baseName = `Evenkeel report ${range.startDate} to ${range.endDate}`;
  const pdfFile: LocalFile = { directory: 'exports', name: `${baseName}.pdf` };
  const zipFile: LocalFile = { directory: 'exports', name: `${baseName}.zip` };

  onProgress('Making the PDF');
  fileStore.clearDirectory('exports');
  const data = await context.database.read((db) =>
    loadReportData(db, range, profile, clock.getNow()),
  );
  await fileStore.importFile(await sharing.printToPdf(renderReportHtml(data)), pdfFile);

  const audioEntries = includesAudio ? await collectAudio(context, data.memos, options) : [];
  if (!audioEntries) return;
  if (audioEntries.length === 0) return sharing.shareFile(fileStore.getUri(pdfFile), 'pdf');
  onProgress('Packing the files');
  await writeZip(fileStore, zipFile, [{ name: pdfFile.name, file: pdfFile }, ...audioEntries]);
  await sharing.shareFile(fileStore.getUri(zipFile), 'zip');
}
