import { findOxygenDips } from '@evenkeel/domain/oxygenDips';
import { buildSleepSessions } from '@evenkeel/domain/sleepMerging';
import { listValidSamples, unpackRecordings } from '@evenkeel/domain/sleepSamples';
import { getSleepScore } from '@evenkeel/domain/sleepScoring';
import { downsampleSeries } from '@evenkeel/domain/sleepSeries';
import { formatDipDuration } from '@evenkeel/domain/sleepText';
import { addMilliseconds, HOUR_MS } from '@evenkeel/domain/time';
import { TEST_NOW } from '../support/builders';

/** `runs` are pairs of an SpO₂ value and how many 4-second samples have it. */
function buildRecording(runs, overrides = {}) {
  const packedSamples = Uint8Array.from(
    runs.flatMap(([spo2, count]) => Array(count).fill([spo2, 60, 0]).flat()),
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
  [
    '3 points for 12 s',
    [
      [96, 30],
      [93, 3],
      [96, 5],
    ],
    ['12 sec'],
  ],
  [
    '3 points for 8 s',
    [
      [96, 30],
      [93, 2],
      [96, 5],
    ],
    [],
  ],
  [
    '2 points for 40 s',
    [
      [96, 30],
      [94, 10],
      [96, 5],
    ],
    [],
  ],
  [
    'before 30 s of baseline',
    [
      [96, 7],
      [90, 1],
      [96, 5],
    ],
    [],
  ],
  [
    'after 32 s of baseline',
    [
      [96, 8],
      [90, 3],
    ],
    ['12 sec'],
  ],
  [
    'split by a gap of 12 s',
    [
      [96, 30],
      [90, 2],
      [255, 2],
      [90, 2],
      [96, 5],
    ],
    [],
  ],
  [
    'across one invalid sample',
    [
      [96, 30],
      [90, 1],
      [0, 1],
      [90, 1],
      [96, 5],
    ],
    ['12 sec'],
  ],
  [
    'for 10 minutes',
    [
      [96, 30],
      [90, 150],
    ],
    ['2 min or more'],
  ],
  [
    'twice in quick succession',
    [
      [96, 30],
      [92, 18],
      [96, 1],
      [92, 3],
      [96, 5],
    ],
    ['1 min 12 sec', '12 sec'],
  ],
  [
    'below the upper middle value',
    [
      [95, 15],
      [96, 15],
      [93, 3],
    ],
    ['12 sec'],
  ],
])('a drop %s', (_description, runs, expectedDurations) => {
  expect(
    findOxygenDips(buildSamples(runs)).map(({ durationSec }) => formatDipDuration(durationSec)),
  ).toEqual(expectedDurations);
});

test('only samples from 70 to 100 enter the metrics', () => {
  const [session] = buildSleepSessions('ring', [
    buildRecording([
      [0, 1],
      [69, 1],
      [70, 1],
      [100, 1],
      [101, 1],
      [255, 1],
    ]),
  ]);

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
  const laterRecording = buildRecording([[96, 900]], {
    fileName: '20270201090000',
    start: addMilliseconds(TEST_NOW, HOUR_MS + gapMs),
  });

  expect(buildSleepSessions('ring', [laterRecording, buildRecording([[96, 900]])])).toHaveLength(
    expectedCount,
  );
});

test('a session gives back the recordings that it was built from', () => {
  const recordings = [
    buildRecording([
      [96, 5],
      [255, 1],
    ]),
    buildRecording([[94, 3]], {
      fileName: '20270201080000',
      start: addMilliseconds(TEST_NOW, HOUR_MS),
    }),
  ];

  expect(unpackRecordings(buildSleepSessions('ring', recordings)[0])).toEqual(recordings);
});

test("downsampling keeps each dip's lowest point, also of two dips in one bucket", () => {
  const samples = buildSamples([
    [96, 4000],
    [88, 3],
    [96, 2],
    [91, 3],
    [96, 4000],
  ]);
  const lowestSamples = new Set(findOxygenDips(samples).map((dip) => dip.lowestSample));

  const values = downsampleSeries(samples, ({ spo2 }) => spo2, 3600, lowestSamples).map(
    ({ y }) => y,
  );

  expect(values).toEqual(expect.arrayContaining([88, 91]));
  expect(values.length).toBeLessThan(30);
});

test('downsampling breaks the line at a gap', () => {
  const points = downsampleSeries(
    buildSamples([
      [96, 10],
      [255, 10],
      [95, 10],
    ]),
    ({ spo2 }) => spo2,
    3600,
  );

  expect(points.map(({ y }) => y)).toEqual([96, 96, null, 95, 95]);
});
