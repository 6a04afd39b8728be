import { WELLNESS_DISCLAIMER } from '@evenkeel/domain/disclaimer';
import { unzipSync } from 'fflate';
import { buildMemo, buildSeizure, getSeizureTypeId, parseLocalTime } from '../support/builders';
import {
  expectText,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
} from '../support/interactions';
import { addMedication, buildDoseEvent } from '../support/medications';
import { renderSignedInApp, setUpRealServer } from '../support/renderApp';
import { createTestUser } from '../support/testUser';
import { waitUntil } from '../support/waitUntil';

const { printHtmlToPdf, readPdf } = globalThis.nodeUtilities;
const server = setUpRealServer();
const NOTES = '<b>Fell</b> & <script>alert(1)</script>';
const PDF_NAME = 'Evenkeel report 2027-01-03 to 2027-02-01.pdf';
let phone;

beforeEach(async () => {
  const user = await createTestUser(server);
  const memos = [buildMemo({ includeInReport: true }), buildMemo({ title: 'Private thoughts' })];
  await user.pushRows('memos', memos);
  for (const { id, title } of memos) {
    await user.sendRequest('PUT', `/memos/${id}/file`, Buffer.from(`audio of ${title}`));
  }
  const medication = await addMedication(user, {
    times: ['08:00', '20:00'],
    schedule: { effectiveAt: parseLocalTime('2027-01-31 07:00') },
  });
  const seizures = [
    buildSeizure({
      typeId: getSeizureTypeId('Absence'),
      seizureCount: 12,
      durationSec: 10,
      notes: NOTES,
    }),
    buildSeizure({
      typeId: getSeizureTypeId('Absence'),
      seizureCount: 6,
      startedAt: parseLocalTime('2027-01-02 23:59'),
    }),
  ];
  ({ phone } = await renderSignedInApp(server, {
    user,
    rows: { seizures, doseEvents: [buildDoseEvent(medication, '2027-01-31 08:00')] },
  }));
  phone.sharing.renderPdf = async (html) => new Uint8Array(await printHtmlToPdf(html));
  await openTab('More');
  await pressText('Report for your doctor');
  await pressLabel('30 days');
});

function waitForSharedFile() {
  return waitUntil(() => phone.sharing.sharedFiles[0], 50_000);
}

async function sharePdfOffline() {
  phone.network.setValue(false);
  await pressButton('Share PDF only');
  return readPdf((await waitForSharedFile()).bytes);
}

test('shares one ZIP of the PDF, which has the disclaimer, and the marked audio', async () => {
  await pressButton('Share PDF and 1 memo');

  const files = unzipSync((await waitForSharedFile()).bytes);

  expect(Object.keys(files)).toEqual([PDF_NAME, '2027-02-01 Ask about dizziness.m4a']);
  expect(Buffer.from(files['2027-02-01 Ask about dizziness.m4a']).toString()).toBe(
    'audio of Ask about dizziness',
  );
  expect((await readPdf(files[PDF_NAME])).pageTexts[0]).toContain(WELLNESS_DISCLAIMER);
});

test('page 1 is a US Letter summary that stands alone', async () => {
  const { width, height, pageTexts } = await sharePdfOffline();

  expect([width, height]).toEqual([612, 792]);
  expect(pageTexts[0]).toContain('Sam Rivera Jan 3, 2027 to Feb 1, 2027 · 30 days · Eastern Time');
  expect(pageTexts[0]).toContain('Absence 12 11.2 6 100% more Feb 1, 2027 10 sec 10 sec');
  expect(pageTexts[0]).toContain('Levetiracetam 500 mg at 8:00 AM and 8:00 PM 1,000 mg 1 0 1 50%');
  expect(pageTexts[0]).toContain('Questions for the doctor Ask about dizziness');
});

test('markup in a note stays text', async () => {
  expect((await sharePdfOffline()).pageTexts[1]).toContain(NOTES);
});

test('names a memo whose audio it cannot get, and shares the rest', async () => {
  phone.network.setValue(false);

  await pressButton('Share PDF and 1 memo');
  await expectText(/We couldn't get "Ask about dizziness"/);
  await pressDialogButton('Share without it');

  expect((await waitForSharedFile()).name).toBe(PDF_NAME);
});

test('says when the diary begins if a comparison reaches further back', async () => {
  expect((await sharePdfOffline()).pageTexts[0]).toContain('The diary begins on Jan 2, 2027.');
});
