import { getEntryTimeError } from '@evenkeel/domain/entryTime';
import { formatDayHeading, formatDuration, formatLocalTime } from '@evenkeel/domain/format';
import { countSeizureFreeDays } from '@evenkeel/domain/seizures';
import {
  addMilliseconds,
  getElapsedMs,
  HOUR_MS,
  toLocalTime,
  toTimeRange,
} from '@evenkeel/domain/time';
import { NEW_YORK, parseLocalTime, TEST_NOW } from '../support/builders';

test.each([
  ['2027-03-14T06:59:00.000Z', '01:59'],
  ['2027-03-14T07:00:00.000Z', '03:00'],
  ['2027-11-07T05:59:00.000Z', '01:59'],
  ['2027-11-07T06:00:00.000Z', '01:00'],
])('%s is %s in New York', (timestamp, expectedTime) => {
  expect(toLocalTime(timestamp, NEW_YORK)).toBe(expectedTime);
});

test.each([
  ['2027-03-14', 23],
  ['2027-03-15', 24],
  ['2027-11-07', 25],
])('%s lasts %i hours in New York', (date, expectedHours) => {
  const { start, end } = toTimeRange({ startDate: date, endDate: date }, NEW_YORK);

  expect(getElapsedMs(start, end)).toBe(expectedHours * HOUR_MS);
});

test.each([
  ['2027-02-01 00:01', '2027-02-01 23:59', 0],
  ['2027-02-01 23:59', '2027-02-02 00:00', 1],
  ['2027-03-13 12:00', '2027-03-16 08:00', 3],
  ['2027-02-03 12:00', '2027-02-01 12:00', 0],
])(
  'after a seizure at %s, %s counts %i seizure-free days',
  (seizureTime, now, expectedDayCount) => {
    expect(countSeizureFreeDays(parseLocalTime(seizureTime), parseLocalTime(now), NEW_YORK)).toBe(
      expectedDayCount,
    );
  },
);

describe('the time of an entry', () => {
  const FIVE_YEARS_AGO = parseLocalTime('2022-02-01 07:00');
  const EXPIRED_TIME = addMilliseconds(FIVE_YEARS_AGO, -1);

  test.each([TEST_NOW, FIVE_YEARS_AGO])('can be %s', (time) => {
    expect(getEntryTimeError(time, TEST_NOW)).toBeNull();
  });

  test('cannot be in the future', () => {
    expect(getEntryTimeError(addMilliseconds(TEST_NOW, 1), TEST_NOW)).toMatch(
      "hasn't happened yet",
    );
  });

  test('cannot be more than 5 years ago', () => {
    expect(getEntryTimeError(EXPIRED_TIME, TEST_NOW)).toMatch('last 5 years');
  });

  test('is not checked when it is unchanged', () => {
    expect(getEntryTimeError(EXPIRED_TIME, TEST_NOW, EXPIRED_TIME)).toBeNull();
  });
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['20:30', '8:30 PM'],
])('formats %s as %s', (time, expectedText) => {
  expect(formatLocalTime(time)).toBe(expectedText);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2026-12-27', 'Sunday, December 27'],
  ['2025-03-02', 'Sunday, March 2, 2025'],
])('on Jan 8, 2027 the heading for %s is "%s"', (date, expectedText) => {
  expect(formatDayHeading(date, '2027-01-08')).toBe(expectedText);
});

test.each([
  [0, '0 sec'],
  [120, '2 min'],
  [310, '5 min 10 sec'],
])('formats %i seconds as "%s"', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
