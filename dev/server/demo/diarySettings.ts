import { randomUUID } from 'node:crypto';
import type { SyncedRow } from '@evenkeel/domain/fields';
import {
  addDays,
  toLocalDate,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '@evenkeel/domain/time';

export interface MedicationSettings {
  name: string;
  /** Empty for an as-needed medication. */
  times: LocalTime[];
  /** Oldest first. A version without a strength stops the medication. */
  versions: [{ daysAgo: number; strength: number }, ...{ daysAgo: number; strength?: number }[]];
}

/** The size and shape of a generated diary. */
export interface DiarySettings {
  seed: string;
  now: Timestamp;
  timeZone: string;
  dayCount: number;
  seizureCount: number;
  effectCount: number;
  memoCount: number;
  nightCount: number;
  medications: MedicationSettings[];
}

export function createDemoSettings(now: Timestamp, timeZone: string): DiarySettings {
  return {
    seed: 'demo',
    now,
    timeZone,
    dayCount: 365,
    seizureCount: 120,
    effectCount: 110,
    memoCount: 3,
    nightCount: 30,
    medications: [
      {
        name: 'Levetiracetam',
        times: ['08:00', '20:00'],
        versions: [
          { daysAgo: 365, strength: 500 },
          { daysAgo: 240, strength: 750 },
        ],
      },
      {
        name: 'Lamotrigine',
        times: ['08:00'],
        versions: [
          { daysAgo: 75, strength: 25 },
          { daysAgo: 61, strength: 50 },
          { daysAgo: 47, strength: 100 },
          { daysAgo: -10, strength: 150 },
        ],
      },
      {
        name: 'Topiramate',
        times: ['20:00'],
        versions: [{ daysAgo: 200, strength: 50 }, { daysAgo: 120 }],
      },
      { name: 'Nayzilam', times: [], versions: [{ daysAgo: 365, strength: 5 }] },
    ],
  };
}

export function getPastDate({ now, timeZone }: DiarySettings, daysAgo: number): LocalDate {
  return addDays(toLocalDate(now, timeZone), -daysAgo);
}

export function createRowBase({ now }: DiarySettings): SyncedRow {
  return { id: randomUUID(), updatedAt: now, deleted: false };
}
