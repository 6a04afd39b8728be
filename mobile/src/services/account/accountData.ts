import { formatCount, formatRate } from '@evenkeel/domain/format';
import type { LocalDate } from '@evenkeel/domain/time';
import type { LocalFile } from '../../platform/fileStore';
import type { Services } from '../createServices';
import { NetworkError } from '../errors';
import { countUnsyncedEntries } from '../sync/unsyncedEntries';
import { clearPhone } from './session';

async function confirmIncompleteExport({
  database,
  dialogs,
  platform,
}: Services): Promise<boolean> {
  const { totalCount } = await database.read((db) => countUnsyncedEntries(db, platform.fileStore));
  if (totalCount === 0) return true;
  const choice = await dialogs.chooseAction({
    title: 'Export without everything?',
    message: `${formatCount(totalCount, 'entry', 'entries')} could not sync and won't be in the export.`,
    actions: [{ label: 'Export anyway' }],
  });
  return choice !== null;
}

export async function exportAccountData(
  services: Services,
  today: LocalDate,
  onProgress: (text: string) => void,
): Promise<void> {
  const { api, memoFiles, sync } = services;
  const { fileStore, sharing } = services.platform;
  onProgress('Syncing your latest entries');
  if (!(await sync.requestSync())) throw new NetworkError('Sync before the export failed');
  await memoFiles.requestRun();
  if (!(await confirmIncompleteExport(services))) return;

  const file: LocalFile = { directory: 'exports', name: `Evenkeel export ${today}.zip` };
  onProgress('Downloading');
  fileStore.clearDirectory('exports');
  await fileStore.downloadFile(api.getEndpoint('/export'), file, (byteCount) =>
    onProgress(`Downloading: ${formatRate(byteCount / 1e6)} MB`),
  );
  await sharing.shareFile(fileStore.getUri(file), 'zip');
}

/** The phone is cleared only after the server has acknowledged. */
export async function deleteAccount(services: Services): Promise<void> {
  await services.api.sendRequest('DELETE', '/account');
  await clearPhone(services);
  services.toastStore.showToast('Your account has been deleted');
}
