import { findOxygenDips } from '@evenkeel/domain/oxygenDips';
import { buildSleepSessions } from '@evenkeel/domain/sleepMerging';
import { listValidSamples, unpackRecordings } from '@evenkeel/domain/sleepSamples';
import { getSleepScore } from '@evenkeel/domain/sleepScoring';
import { downsampleSeries } from '@evenkeel/domain/sleepSeries';
import { formatDipDuration } from '@evenkeel/domain/sleepText';
import { addMilliseconds, HOUR_MS } from '@evenkeel/domain/time';
import { TEST_NOW } from '../support/builders';

/** `runs` is run-length encoded: "96x30 93x3" is 30 samples of SpO₂ 96, then 3 of 93. */
function buildRecording(runs, overrides = {}) {
  const packedSamples = Uint8Array.from(
    runs.split(' ').flatMap((run) => {
      const [spo2, count] = run.split('x').map(Number);
      return Array(count).fill([spo2, 60, 0]).flat();
    }),
  );
  return {
    fileName: '20270201070000',
    start: TEST_NOW,
    intervalSec: 4,
    downloadedAt: TEST_NOW,
    packedSamples,
    ...overrides,
  };
}

function buildSamples(runs) {
  return listValidSamples([buildRecording(runs)]);
}

test.each([
  ['3 points for 12 s', '96x30 93x3 96x5', ['12 sec']],
  ['3 points for 8 s', '96x30 93x2 96x5', []],
  ['2 points for 40 s', '96x30 94x10 96x5', []],
  ['before 30 s of baseline', '96x4 90x3 96x5', []],
  ['after 32 s of baseline', '96x8 90x3', ['12 sec']],
  ['split by a gap of 12 s', '96x30 90x2 255x2 90x2 96x5', []],
  ['across one invalid sample', '96x30 90x1 0x1 90x1 96x5', ['12 sec']],
  ['for 10 minutes', '96x30 90x150', ['2 min or more']],
  ['twice in quick succession', '96x30 92x18 96x1 92x3 96x5', ['1 min 12 sec', '12 sec']],
  ['below the upper middle value', '95x15 96x15 93x3', ['12 sec']],
])('a drop %s', (_description, runs, expectedDurations) => {
  expect(
    findOxygenDips(buildSamples(runs)).map(({ durationSec }) => formatDipDuration(durationSec)),
  ).toEqual(expectedDurations);
});

test('a drop of exactly 10 s is a dip', () => {
  const samples = listValidSamples([buildRecording('96x60 93x5 96x5', { intervalSec: 2 })]);

  expect(findOxygenDips(samples)).toMatchObject([{ durationSec: 10 }]);
});

test('only samples from 70 to 100 enter the metrics', () => {
  const [session] = buildSleepSessions('ring', [buildRecording('0x1 69x1 70x1 100x1 101x1 255x1')]);

  expect(session).toMatchObject({ validSec: 8, minSpo2: 70, avgSpo2: 85 });
});

test.each([
  [7, 14, 90],
  [9, 0, 100],
  [5, 0, 84],
  [2, 0, 60],
  [2, 100, 0],
  [1.99, 0, null],
])('%s hours with %i dips score %s', (hours, dipCount, expectedScore) => {
  expect(getSleepScore(hours * 3600, dipCount)).toBe(expectedScore);
});

test.each([
  [HOUR_MS, 1],
  [HOUR_MS + 1000, 2],
])('recordings %i ms apart form %i sessions', (gapMs, expectedCount) => {
  const laterRecording = buildRecording('96x900', {
    fileName: '20270201090000',
    start: addMilliseconds(TEST_NOW, HOUR_MS + gapMs),
  });

  expect(buildSleepSessions('ring', [laterRecording, buildRecording('96x900')])).toHaveLength(
    expectedCount,
  );
});

test('a session gives back the recordings that it was built from', () => {
  const recordings = [
    buildRecording('96x5 255x1'),
    buildRecording('94x3', {
      fileName: '20270201080000',
      start: addMilliseconds(TEST_NOW, HOUR_MS),
    }),
  ];

  expect(unpackRecordings(buildSleepSessions('ring', recordings)[0])).toEqual(recordings);
});

test('a session keeps its released id and sample encoding', () => {
  expect(buildSleepSessions('ring', [buildRecording('96x1 93x1')])).toMatchObject([
    { id: 'ebf35ff0-60f0-5557-b75a-94d6e019a142', samples: 'YDwAXTwA' },
  ]);
});

test("downsampling keeps each dip's lowest point, also of two dips in one bucket", () => {
  const samples = buildSamples('96x4000 88x3 96x2 91x3 96x4000');
  const lowestSamples = new Set(findOxygenDips(samples).map((dip) => dip.lowestSample));

  const values = downsampleSeries(samples, ({ spo2 }) => spo2, 3600, lowestSamples).map(
    ({ y }) => y,
  );

  expect(values).toEqual(expect.arrayContaining([88, 91]));
  expect(values.length).toBeLessThan(30);
});

test('downsampling breaks the line at a gap', () => {
  const points = downsampleSeries(buildSamples('96x10 255x10 95x10'), ({ spo2 }) => spo2, 3600);

  expect(points.map(({ y }) => y)).toEqual([96, 96, null, 95, 95]);
});
