import { formatAdherence } from '@evenkeel/domain/adherence';
import { getDoseId, getPlanEndDate } from '@evenkeel/domain/dosePlanning';
import { getDailyTotal } from '@evenkeel/domain/schedules';
import { buildTimeZoneHistory, NEW_YORK, parseLocalTime } from '../support/builders';
import { planVersions } from '../support/medications';

const PACIFIC = 'America/Los_Angeles';

function planTimes(...planArguments) {
  return planVersions(...planArguments).map((dose) => dose.scheduledAt);
}

function parseLocalTimes(...dateTimes) {
  return dateTimes.map((dateTime) => parseLocalTime(dateTime));
}

test('a daily dose keeps its wall-clock time when daylight saving starts', () => {
  expect(planTimes([{ times: ['08:00'] }], '2027-03-13', '2027-03-14')).toEqual([
    '2027-03-13T13:00:00.000Z',
    '2027-03-14T12:00:00.000Z',
  ]);
});

test.each([
  ['skipped', '02:30', '2027-03-14', '2027-03-14T07:30:00.000Z'],
  ['repeated', '01:30', '2027-11-07', '2027-11-07T05:30:00.000Z'],
])('a time that daylight saving has %s gives one dose', (_change, time, date, expectedTime) => {
  expect(planTimes([{ times: [time] }], date)).toEqual([expectedTime]);
});

test('a plan covers 7 local days, today included', () => {
  expect(getPlanEndDate(parseLocalTime('2027-02-01 23:00'), NEW_YORK)).toBe('2027-02-07');
});

test('no dose exists for a time before the medication was entered', () => {
  const versions = [{ times: ['08:00', '20:00'], effectiveAt: parseLocalTime('2027-02-01 15:00') }];

  expect(planTimes(versions, '2027-01-01', '2027-02-01')).toEqual(
    parseLocalTimes('2027-02-01 20:00'),
  );
});

test('doses fall on the chosen weekdays, from the start date to the end date', () => {
  const doses = planVersions([{ weekdays: [0, 3] }], '2027-02-01', '2027-02-28', {
    startDate: '2027-02-04',
    endDate: '2027-02-14',
  });

  expect(doses.map((dose) => dose.localDate)).toEqual(['2027-02-07', '2027-02-10', '2027-02-14']);
});

test.each([
  ['15:00', '16:00', '17:50', '17:50'],
  ['19:00', '20:00', '18:00', '20:00'],
  ['08:30', '08:00', '09:00', '08:00'],
])(
  'at %s, moving %s to %s leaves one dose today, at %s',
  (editTime, oldTime, newTime, expectedTime) => {
    const versions = [
      { times: [oldTime] },
      { times: [newTime], effectiveAt: parseLocalTime(`2027-02-01 ${editTime}`) },
    ];

    expect(planTimes(versions, '2027-02-01', '2027-02-02')).toEqual(
      parseLocalTimes(`2027-02-01 ${expectedTime}`, `2027-02-02 ${newTime}`),
    );
  },
);

test("a change of zone that would put today's dose in the past leaves it at its old time", () => {
  const timeZoneHistory = [
    ...buildTimeZoneHistory(PACIFIC),
    { timeZone: NEW_YORK, effectiveAt: parseLocalTime('2027-02-01 18:30', PACIFIC) },
  ];

  expect(
    planTimes([{ times: ['20:00'] }], '2027-02-01', '2027-02-02', { timeZoneHistory }),
  ).toEqual([parseLocalTime('2027-02-01 20:00', PACIFIC), parseLocalTime('2027-02-02 20:00')]);
});

test('a change of strength leaves earlier doses as they were', () => {
  const versions = [
    { strength: 500 },
    { strength: 750, effectiveAt: parseLocalTime('2027-02-11 00:00') },
  ];

  const amounts = planVersions(versions, '2027-02-01', '2027-02-11').map((dose) => dose.doseAmount);

  expect(amounts).toEqual([...Array(10).fill(500), 750]);
});

test.each([
  ['2027-02-14', 25],
  ['2027-02-15', 50],
  ['2027-03-01', 100],
])('a titration gives the dose of %s as %i mg', (date, doseAmount) => {
  const versions = [
    { strength: 25 },
    { strength: 50, effectiveAt: parseLocalTime('2027-02-15 00:00') },
    { strength: 100, effectiveAt: parseLocalTime('2027-03-01 00:00') },
  ];

  expect(planVersions(versions, date)).toMatchObject([{ doseAmount }]);
});

test('each time has its own quantity', () => {
  const regimen = {
    strength: 500,
    slots: [
      { id: '1', time: '08:00', unitsPerDose: 1 },
      { id: '2', time: '20:00', unitsPerDose: 1.5 },
    ],
  };

  expect(planVersions([regimen], '2027-02-01')).toMatchObject([
    { doseAmount: 500 },
    { doseAmount: 750 },
  ]);
  expect(getDailyTotal(regimen)).toBe(1250);
});

test('the id of a dose never changes between releases', () => {
  expect(
    getDoseId({
      medicationId: '00000000-0000-4000-8000-000000000001',
      localDate: '2027-02-01',
      slotId: '1',
    }),
  ).toBe('dc663ea5-57bd-5f6a-8b09-e88a27f6a3a9');
});

test.each([
  [{ taken: 2, skipped: 1, missed: 1 }, '50%'],
  [{ taken: 359, skipped: 0, missed: 1 }, '99%'],
  [{ taken: 14, skipped: 0, missed: 0 }, '100%'],
  [{ taken: 0, skipped: 0, missed: 0 }, '–'],
])('adherence for %j is %s', (counts, expectedText) => {
  expect(formatAdherence(counts)).toBe(expectedText);
});

test('a dose that keeps its old time is not doubled by a new slot at that time', () => {
  const versions = [
    { times: ['20:00'] },
    { times: ['14:00', '20:00'], effectiveAt: parseLocalTime('2027-02-01 15:00') },
  ];

  expect(planTimes(versions, '2027-02-01')).toEqual(parseLocalTimes('2027-02-01 20:00'));
});
