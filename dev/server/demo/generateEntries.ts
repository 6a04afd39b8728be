import { PRESET_EFFECT_NAMES, type EffectEntry } from '@evenkeel/domain/effects';
import type { Memo } from '@evenkeel/domain/memos';
import type { MedicationHistory } from '@evenkeel/domain/schedules';
import { PRESET_TRIGGERS, type Seizure } from '@evenkeel/domain/seizures';
import { PRESET_SEIZURE_TYPES } from '@evenkeel/domain/seizureTypes';
import { addMilliseconds, getStartOfDay, MINUTE_MS, type Timestamp } from '@evenkeel/domain/time';
import { createRowBase, getPastDate, type DiarySettings } from './diarySettings';
import type { SeededRandom } from './SeededRandom';

const SEIZURE_FREE_DAY_COUNT = 12;
const SEIZURE_PATTERNS = [
  { label: 'Focal, aware', maxDurationSec: 60, minSeverity: 1 },
  { label: 'Focal, not fully aware', maxDurationSec: 150, minSeverity: 2 },
  { label: 'Focal, aware', maxDurationSec: 30, minSeverity: 1 },
  { label: 'Focal to tonic-clonic', maxDurationSec: 360, minSeverity: 4 },
];
const EFFECT_LABELS = ['Dizziness', 'Tiredness', 'Headache', 'Irritability', 'Aura', 'Nausea'];
const NOTES = ['', '', 'At my desk. Alex noticed before I did.', 'Slept for two hours afterward.'];
const MEMO_CONTENTS: Pick<Memo, 'title' | 'tag'>[] = [
  { title: 'Could the dizziness be from lamotrigine?', tag: 'question_for_doctor' },
  { title: 'How the last one started', tag: 'symptom' },
  { title: 'What the pharmacist said', tag: 'treatment' },
];

function getPresetId(presets: { id: string; label: string }[], label: string): string {
  const preset = presets.find((candidate) => candidate.label === label);
  if (!preset) throw new Error(`Preset not found: label=${label}`);
  return preset.id;
}

/** Somewhat more likely in the past, so that the diary shows an improvement. */
function drawTime(
  settings: DiarySettings,
  random: SeededRandom,
  minDaysAgo: number,
  maxDaysAgo = settings.dayCount - 1,
): Timestamp {
  const daysAgo = minDaysAgo + Math.floor(random.drawFraction() ** 0.9 * (maxDaysAgo - minDaysAgo));
  return addMilliseconds(
    getStartOfDay(getPastDate(settings, daysAgo), settings.timeZone),
    random.drawInteger(200, 1350) * MINUTE_MS,
  );
}

export function generateSeizures(settings: DiarySettings, random: SeededRandom): Seizure[] {
  return Array.from({ length: settings.seizureCount }, () => {
    const { label, maxDurationSec, minSeverity } = random.drawItem(SEIZURE_PATTERNS);
    return {
      ...createRowBase(settings),
      startedAt: drawTime(settings, random, SEIZURE_FREE_DAY_COUNT),
      durationSec:
        random.drawFraction() < 0.1
          ? null
          : 5 * random.drawInteger(maxDurationSec / 15, maxDurationSec / 5),
      typeId: getPresetId(PRESET_SEIZURE_TYPES, label),
      severity: Math.min(5, minSeverity + random.drawInteger(0, 2)),
      triggers: random.drawFraction() < 0.6 ? [random.drawItem(PRESET_TRIGGERS.slice(0, 4))] : [],
      notes: random.drawItem(NOTES),
      memoId: null,
      seizureCount: minSeverity === 1 && random.drawFraction() < 0.08 ? 3 : 1,
      fromSleep: random.drawFraction() < 0.15,
    };
  });
}

export function generateEffectEntries(
  settings: DiarySettings,
  random: SeededRandom,
  medications: MedicationHistory[],
): EffectEntry[] {
  return Array.from({ length: settings.effectCount }, () => {
    const label = random.drawItem(EFFECT_LABELS);
    const at = drawTime(settings, random, 1);
    const medication = medications.slice(0, 2).findLast(({ startDate }) => startDate <= at);
    return {
      ...createRowBase(settings),
      at,
      effectNameId: getPresetId(PRESET_EFFECT_NAMES, label),
      severity: random.drawInteger(1, 3),
      medicationId: label === 'Dizziness' && medication ? medication.id : null,
      seizureId: null,
      notes: '',
    };
  });
}

export function generateMemos(settings: DiarySettings, random: SeededRandom): Memo[] {
  return Array.from({ length: settings.memoCount }, (_, index) => ({
    ...createRowBase(settings),
    ...(MEMO_CONTENTS[index] ?? random.drawItem(MEMO_CONTENTS)),
    createdAt: drawTime(settings, random, 1 + 7 * index, 7 + 7 * index),
    durationSec: random.drawInteger(15, 60),
    fileUri: '',
    remotePath: null,
    includeInReport: index === 0,
    remindAt: null,
  }));
}
