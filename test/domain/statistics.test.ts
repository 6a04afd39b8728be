import { getCountTicks } from '@evenkeel/domain/chartScales';
import { listMedicationChanges } from '@evenkeel/domain/medicationChanges';
import { reserveMemoFileName } from '@evenkeel/domain/memos';
import { getPreviousRange } from '@evenkeel/domain/periods';
import { buildMedicationHistories } from '@evenkeel/domain/schedules';
import { formatFrequencyChange, summarizeSeizures } from '@evenkeel/domain/seizureStatistics';
import {
  buildMedication,
  buildMemo,
  buildSchedule,
  buildSeizure,
  NEW_YORK,
  parseLocalTime,
} from '../support/builders';

const RANGE = { startDate: '2027-02-01', endDate: '2027-02-14' };

function summarizeEntries(entries, overrides = {}) {
  const seizures = entries.map(({ time = '2027-02-05 12:00', ...fields }) =>
    buildSeizure({ typeLabel: 'Focal', startedAt: parseLocalTime(time), ...fields }),
  );
  return summarizeSeizures({
    seizures,
    previousTypeCounts: [],
    range: RANGE,
    timeZone: NEW_YORK,
    ...overrides,
  });
}

test.each([
  [26, 40, '35% fewer'],
  [15, 10, '50% more'],
  [4, 4, 'No change'],
  [3, 0, 'New'],
  [0, 0, 'No seizures in either period'],
  [0, 3, '100% fewer'],
  [1, 500, '99% fewer'],
])('%i seizures after %i read "%s"', (count, previousCount, expectedText) => {
  expect(formatFrequencyChange(count, previousCount)).toBe(expectedText);
});

test('the previous period has the same length and ends the day before', () => {
  expect(getPreviousRange(RANGE)).toEqual({ startDate: '2027-01-18', endDate: '2027-01-31' });
});

test('a cluster of 12 absences and one tonic-clonic are 13 seizures, listed by type', () => {
  const statistics = summarizeEntries([
    { typeLabel: 'Absence', seizureCount: 12 },
    { typeLabel: 'Tonic-clonic' },
  ]);

  expect(statistics).toMatchObject({
    count: 13,
    types: [
      { label: 'Absence', count: 12, ratePer28Days: 24 },
      { label: 'Tonic-clonic', count: 1 },
    ],
  });
});

test("weeks are 7-day blocks that end on the last day, in the profile's zone", () => {
  const { weeklyCounts } = summarizeEntries([
    { time: '2027-02-14 23:59' },
    { time: '2027-02-08 00:00' },
    { time: '2027-02-07 23:59' },
  ]);

  expect(weeklyCounts).toEqual([1, 2]);
});

test('the bars of a range that starts mid-week add up to its count', () => {
  const range = { ...RANGE, startDate: '2027-02-06' };

  expect(
    summarizeEntries([{ time: '2027-02-06 12:00' }, { time: '2027-02-05 12:00' }], { range }),
  ).toMatchObject({ count: 1, weeklyCounts: [1, 0] });
});

test('the moving average reads the three weeks before the range', () => {
  const statistics = summarizeEntries([
    { time: '2027-01-11 00:00', seizureCount: 8 },
    { time: '2027-01-10 23:59', seizureCount: 100 },
  ]);

  expect(statistics).toMatchObject({ count: 0, movingAverages: [2, 0] });
});

test('the median duration leaves out unknown ones and weighs a cluster by its count', () => {
  const { types } = summarizeEntries([
    { durationSec: null },
    { durationSec: 10, seizureCount: 2 },
    { durationSec: 20 },
    { durationSec: 300 },
  ]);

  expect(types).toMatchObject([{ medianDurationSec: 15, longestDurationSec: 300 }]);
});

test('a seizure counts as prolonged from 5 minutes on', () => {
  expect(summarizeEntries([{ durationSec: 299 }, { durationSec: 300 }]).prolongedCount).toBe(1);
});

test('a type that occurred only in the previous period is still listed', () => {
  const { types } = summarizeEntries([], { previousTypeCounts: [{ label: 'Tonic', count: 3 }] });

  expect(types).toMatchObject([{ label: 'Tonic', count: 0, previousCount: 3 }]);
});

test('the time of day is local', () => {
  const { timesOfDay } = summarizeEntries([
    { time: '2027-02-05 05:59' },
    { time: '2027-02-05 23:00' },
  ]);

  expect(timesOfDay.map(({ count }) => count)).toEqual([1, 0, 0, 1]);
});

test.each([
  [0, [0, 1, 2]],
  [1, [0, 1, 2]],
  [5, [0, 2, 4, 6]],
  [500, [0, 200, 400, 600]],
])('a count axis up to %i has whole-number ticks', (maxValue, expectedTicks) => {
  expect(getCountTicks(maxValue)).toEqual(expectedTicks);
});

test('medication changes cover start, dose, stop, resume and end, but not a moved time', () => {
  const medication = buildMedication({ endDate: '2027-02-20' });
  const schedules = [{}, { times: ['09:00'] }, { strength: 750 }, { active: false }, {}].map(
    (version, index) =>
      buildSchedule(medication, {
        ...version,
        effectiveAt: parseLocalTime(`2027-02-0${index + 1} 07:00`),
      }),
  );
  const [history] = buildMedicationHistories([medication], schedules);

  const changes = listMedicationChanges(history, parseLocalTime('2027-03-01 07:00'), NEW_YORK);

  expect(changes.map(({ kind }) => kind)).toEqual([
    'started',
    'changed',
    'stopped',
    'resumed',
    'stopped',
  ]);
});

test('memo file names are readable, safe and distinct', () => {
  const usedNames = new Set();

  const names = ['../Zoë: dose?', 'ZOË dose', '???'].map((title) =>
    reserveMemoFileName(buildMemo({ title }), NEW_YORK, usedNames),
  );

  expect(names).toEqual([
    '2027-02-01 Zoë dose.m4a',
    '2027-02-01 ZOË dose (2).m4a',
    '2027-02-01 Memo.m4a',
  ]);
});
