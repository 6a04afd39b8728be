import { buildNightFile, SIMULATED_SERIAL_NUMBER } from '@evenkeel/dev-app/fakes/ringFiles';
import { PRESET_EFFECT_NAMES } from '@evenkeel/domain/effects';
import type { SyncedRow } from '@evenkeel/domain/fields';
import { resolveRingTime } from '@evenkeel/domain/ringClock';
import { parseRingRecording } from '@evenkeel/domain/ringRecording';
import { PRESET_SEIZURE_TYPES } from '@evenkeel/domain/seizureTypes';
import { buildSleepSessions } from '@evenkeel/domain/sleepMerging';
import type { SleepSession } from '@evenkeel/domain/sleepSessions';
import type { PushTableName } from '@evenkeel/domain/sync';
import { createRowBase, getPastDate, type DiarySettings } from './diarySettings';
import { generateEffectEntries, generateMemos, generateSeizures } from './generateEntries';
import {
  generateMedications,
  generateRescueDoses,
  generateScheduledDoses,
} from './generateMedications';
import { SeededRandom } from './SeededRandom';

/** Ends before last night, which the simulated ring supplies. */
function generateSleepSessions(settings: DiarySettings, random: SeededRandom): SleepSession[] {
  return Array.from({ length: settings.nightCount }).flatMap((_, index) => {
    const startTime = `${getPastDate(settings, index + 2)}T22:45:00`;
    const { name, bytes } = buildNightFile(
      startTime,
      random.drawInteger(55, 85) / 10,
      random.drawInteger(4, 26),
    );
    const recording = {
      ...parseRingRecording(bytes),
      fileName: name,
      start: resolveRingTime(startTime, settings.timeZone),
      downloadedAt: settings.now,
    };
    return buildSleepSessions(SIMULATED_SERIAL_NUMBER, [recording]).map((session) => ({
      ...createRowBase(settings),
      ...session,
    }));
  });
}

export function generateDiary(settings: DiarySettings): Record<PushTableName, SyncedRow[]> {
  const random = new SeededRandom(settings.seed);
  const seizures = generateSeizures(settings, random);
  const medications = generateMedications(settings);
  const ring = {
    ...createRowBase(settings),
    id: SIMULATED_SERIAL_NUMBER,
    pairedAt: settings.now,
    battery: 80,
    lastSyncAt: null,
  };
  return {
    seizureTypes: PRESET_SEIZURE_TYPES,
    seizures,
    effectNames: PRESET_EFFECT_NAMES,
    effectEntries: generateEffectEntries(settings, random, medications),
    doseEvents: medications.flatMap((medication) =>
      medication.asNeeded
        ? generateRescueDoses(settings, medication, seizures)
        : generateScheduledDoses(settings, random, medication),
    ),
    medications,
    medicationSchedules: medications.flatMap(({ schedules }) => schedules),
    memos: generateMemos(settings, random),
    rings: settings.nightCount > 0 ? [ring] : [],
    sleepSessions: generateSleepSessions(settings, random),
  };
}
