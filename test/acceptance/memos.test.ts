import { SECOND_MS } from '@evenkeel/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMemo } from '../support/builders';
import {
  enterText,
  expectText,
  goBack,
  openTab,
  pressButton,
  pressDialogButton,
  pressLabel,
  pressText,
  selectOption,
} from '../support/interactions';
import { killApp, renderSignedInApp, setUpRealServer } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const server = setUpRealServer();
let phone;
let user;

beforeEach(async () => {
  ({ phone, user } = await renderSignedInApp(server));
});

async function recordFor(durationSec) {
  await pressLabel('Add memo');
  await expectText('Recording');
  server.clock.advanceBy(durationSec * SECOND_MS);
}

async function waitForUploadedMemo() {
  return waitUntil(async () => (await user.pullRows('memos')).find(({ remotePath }) => remotePath));
}

test('a denied microphone is explained with a way to the settings, and makes no memo', async () => {
  phone.microphone.permission = 'denied';
  await openTab('More');
  await pressText('Voice memos');

  await pressButton('Record');
  await expectText(/Evenkeel needs the microphone/);
  await pressButton('Open settings');

  expect(phone.links.settingsOpenCount).toBe(1);
  expect(await phone.sqlite.executeQuery('select id from memos')).toHaveLength(0);
});

test('a titled and tagged memo appears in the Diary, without its paused time', async () => {
  await recordFor(10);
  await pressButton('Pause');
  server.clock.advanceBy(60 * SECOND_MS);
  await pressButton('Resume');
  server.clock.advanceBy(5 * SECOND_MS);

  await pressButton('Done');
  await enterText('Title', 'Ask about driving');
  await selectOption('Tag', 'Question for doctor');
  await pressButton('Save memo');
  await openTab('Diary');

  await expectText('Ask about driving');
  await expectText('Question for doctor · 0:15');
});

test.each([
  ['the limit of 5 minutes', () => server.clock.advanceBy(290 * SECOND_MS), 300],
  ['leaving the app', () => phone.lifecycle.setValue('background'), 10],
  ['leaving the screen', goBack, 10],
])('%s ends the recording and keeps it', async (_cause, endRecording, durationSec) => {
  await recordFor(10);

  endRecording();

  expect(await waitForUploadedMemo()).toMatchObject({ durationSec });
});

test('a recording stays paused when the system resumes it after an interruption', async () => {
  await recordFor(10);
  const recording = phone.microphone.latestRecording;
  recording.pause();
  await expectText('Paused');

  recording.resume();

  await waitUntil(() => !recording.getStatus().isRecording);
  await expectText('Paused');
});

test('a failed upload is retried until remotePath is set', async () => {
  const uploadFile = jest.spyOn(phone.fileStore, 'uploadFile').mockResolvedValueOnce(503);
  await recordFor(10);

  await pressButton('Done');
  await waitForUploadedMemo();

  expect(uploadFile).toHaveBeenCalledTimes(2);
});

test('a second phone downloads the audio on Play, and can seek in it', async () => {
  await recordFor(10);
  await pressButton('Done');
  const { title } = await waitForUploadedMemo();
  await killApp();
  const { phone: secondPhone } = await renderSignedInApp(server, { user });
  await openTab('Diary');
  await pressText(title);

  await pressButton('Play');
  await expectText('Pause');
  fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 7);

  const [{ source, status }] = secondPhone.audioPlayer.playbacks;
  expect(secondPhone.fileStore.readUri(source.uri)).toHaveLength(
    phone.fileStore.readUri(source.uri).length,
  );
  expect(status.positionSec).toBe(7);
});

test('deleting a memo removes its audio from the phone', async () => {
  await recordFor(10);
  await pressButton('Done');

  await pressButton('Delete memo');
  await pressDialogButton('Delete');

  await waitFor(() => expect(phone.fileStore.files.size).toBe(0));
});

test('a seizure can be linked to a memo', async () => {
  const memo = buildMemo();
  await user.pushRows('memos', [memo]);
  phone.lifecycle.setValue('active');
  await pressLabel('Add seizure');
  await pressLabel('2 · Mild');
  await pressText('Notes and more');

  await selectOption('Linked memo', memo.title);
  await pressButton('Save seizure');

  expect(await waitUntil(async () => (await user.pullRows('seizures'))[0])).toMatchObject({
    memoId: memo.id,
  });
});
