import { randomUUID } from 'node:crypto';
import { PRESET_EFFECT_NAMES } from '@evenkeel/domain/effects';
import { PRESET_SEIZURE_TYPES } from '@evenkeel/domain/seizureTypes';
import { EPOCH, resolveLocalTime } from '@evenkeel/domain/time';

export const NEW_YORK = 'America/New_York';
export const WEBHOOK_SECRET = 'test-webhook-secret';
export const OWNER_PHONE = '+12025550101';
export const ALEX_PHONE = '+12025550102';
export const JORDAN_PHONE = '+12025550103';

/** Parses "2027-02-01 08:00" as a wall-clock time in `timeZone`. */
export function parseLocalTime(dateTime, timeZone = NEW_YORK) {
  const [date, time] = dateTime.split(' ');
  return resolveLocalTime(date, time, timeZone);
}

/** Monday, February 1, 2027, 7:00 AM in New York. */
export const TEST_NOW = parseLocalTime('2027-02-01 07:00');

export function getSeizureTypeId(label) {
  return PRESET_SEIZURE_TYPES.find((type) => type.label === label).id;
}

export function getEffectNameId(label) {
  return PRESET_EFFECT_NAMES.find((name) => name.label === label).id;
}

function buildRow(fields) {
  return { id: randomUUID(), updatedAt: TEST_NOW, deleted: false, ...fields };
}

export function buildProfileInput(overrides = {}) {
  return {
    displayName: 'Sam Rivera',
    phone: OWNER_PHONE,
    stateCode: 'NY',
    timeZone: NEW_YORK,
    disclaimerAcceptedAt: TEST_NOW,
    helpMode: 'hold',
    reminderChannel: 'both',
    ...overrides,
  };
}

export function buildTimeZoneHistory(timeZone = NEW_YORK) {
  return [{ timeZone, effectiveAt: EPOCH }];
}

export function buildSeizure(overrides = {}) {
  return buildRow({
    startedAt: TEST_NOW,
    durationSec: 45,
    typeId: getSeizureTypeId('Focal'),
    severity: 3,
    triggers: [],
    notes: '',
    memoId: null,
    seizureCount: 1,
    fromSleep: false,
    ...overrides,
  });
}

export function buildEffectEntry(overrides = {}) {
  return buildRow({
    effectNameId: getEffectNameId('Dizziness'),
    severity: 2,
    at: TEST_NOW,
    medicationId: null,
    seizureId: null,
    notes: '',
    ...overrides,
  });
}

export function buildMedication(overrides = {}) {
  return buildRow({
    name: 'Levetiracetam',
    termCode: null,
    unit: 'mg',
    form: 'tablet',
    startDate: '2020-01-01',
    endDate: null,
    smsReminder: true,
    asNeeded: false,
    ...overrides,
  });
}

export function buildSchedule(medication, { times = ['08:00'], ...overrides } = {}) {
  return buildRow({
    medicationId: medication.id,
    effectiveAt: TEST_NOW,
    strength: 500,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    active: true,
    slots: times.map((time, index) => ({ id: String(index + 1), time, unitsPerDose: 1 })),
    ...overrides,
  });
}

export function buildMemo(overrides = {}) {
  return buildRow({
    title: 'Ask about dizziness',
    tag: 'question_for_doctor',
    durationSec: 42,
    fileUri: '',
    remotePath: null,
    includeInReport: false,
    remindAt: null,
    createdAt: TEST_NOW,
    ...overrides,
  });
}
