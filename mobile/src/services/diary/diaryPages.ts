import type { Dose } from '@evenkeel/domain/doseEvents';
import type { EffectKind } from '@evenkeel/domain/effects';
import { compareTimestamps, type TimeRange, type Timestamp } from '@evenkeel/domain/time';
import type { QueryExecutor } from '../../data/database';
import {
  createPageQuery,
  PAGE_SIZE,
  toPage,
  type Page,
  type PageKey,
  type PageQuery,
} from '../../data/paging';
import { listCaregivers } from '../../data/repositories/caregivers';
import { listMarkedDoses, listMissedDoses } from '../../data/repositories/doses';
import { listEffectEntries } from '../../data/repositories/effectEntries';
import { listHelpRequests } from '../../data/repositories/helpRequests';
import { listMemos } from '../../data/repositories/memos';
import { listSeizures } from '../../data/repositories/seizures';
import type { DiaryEvent, DiaryEventKind } from './diaryEvents';

interface DiarySource {
  kind: DiaryEventKind;
  listEvents(db: QueryExecutor, query: PageQuery, now: Timestamp): Promise<DiaryEvent[]>;
}

function createEffectSource(kind: EffectKind): DiarySource {
  return {
    kind,
    async listEvents(db, query) {
      const entries = await listEffectEntries(db, { kind }, query);
      return entries.map((entry) => ({ kind, id: entry.id, time: entry.at, entry }));
    },
  };
}

function toDiaryEvent(dose: Dose): DiaryEvent {
  return { kind: 'dose', id: dose.id, time: dose.actedAt ?? dose.scheduledAt, dose };
}

/** The densest source comes first: once the page is full, later sources read only its time span. */
const DIARY_SOURCES: DiarySource[] = [
  {
    kind: 'dose',
    listEvents: async (db, query) => (await listMarkedDoses(db, query)).map(toDiaryEvent),
  },
  {
    kind: 'dose',
    listEvents: async (db, query, now) => (await listMissedDoses(db, query, now)).map(toDiaryEvent),
  },
  {
    kind: 'seizure',
    async listEvents(db, query) {
      const seizures = await listSeizures(db, query);
      return seizures.map((seizure) => ({
        kind: 'seizure',
        id: seizure.id,
        time: seizure.startedAt,
        seizure,
      }));
    },
  },
  createEffectSource('symptom'),
  createEffectSource('side_effect'),
  {
    kind: 'memo',
    async listEvents(db, query) {
      const memos = await listMemos(db, query);
      return memos.map((memo) => ({ kind: 'memo', id: memo.id, time: memo.createdAt, memo }));
    },
  },
  {
    kind: 'help',
    async listEvents(db, query) {
      const requests = await listHelpRequests(db, query);
      const caregivers = requests.length > 0 ? await listCaregivers(db) : [];
      return requests.map((request) => ({
        kind: 'help',
        id: request.id,
        time: request.sentAt,
        request,
        caregivers,
      }));
    },
  },
];

function compareNewestFirst(first: PageKey, second: PageKey): number {
  return compareTimestamps(second.time, first.time) || (second.id > first.id ? 1 : -1);
}

interface DiaryPageOptions {
  kind: DiaryEventKind | null;
  range: TimeRange;
  before: PageKey | null;
  now: Timestamp;
}

export async function loadDiaryPage(
  db: QueryExecutor,
  { kind, range, before, now }: DiaryPageOptions,
): Promise<Page<DiaryEvent>> {
  let events: DiaryEvent[] = [];
  for (const source of DIARY_SOURCES) {
    if (kind && source.kind !== kind) continue;
    const start = events[PAGE_SIZE - 1]?.time ?? range.start;
    const sourceEvents = await source.listEvents(
      db,
      createPageQuery({ start, end: range.end }, PAGE_SIZE, before),
      now,
    );
    events = [...events, ...sourceEvents].sort(compareNewestFirst).slice(0, PAGE_SIZE);
  }
  return toPage(events, ({ time, id }) => ({ time, id }));
}
