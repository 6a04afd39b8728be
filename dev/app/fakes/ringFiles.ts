import {
  RECORD_LENGTH,
  RECORDING_HEADER_LENGTH,
  type RingTime,
} from '@evenkeel/domain/ringRecording';

export const SIMULATED_SERIAL_NUMBER = '20082C1234';
const INTERVAL_SEC = 4;
const DIP_RECORD_COUNT = 5;

export interface RingFile {
  name: string;
  bytes: Uint8Array;
}

export interface RingRecord {
  spo2: number;
  pulse: number;
  motion: number;
}

/** A file in the ring's format 3. */
export function buildRingFile(startTime: RingTime, records: RingRecord[]): RingFile {
  const bytes = new Uint8Array(RECORDING_HEADER_LENGTH + records.length * RECORD_LENGTH);
  const view = new DataView(bytes.buffer);
  const [year = 0, ...monthToSecond] = startTime.split(/\D/).map(Number);
  view.setUint8(0, 3);
  view.setUint16(2, year, true);
  bytes.set(monthToSecond, 4);
  view.setUint32(9, bytes.length, true);
  view.setUint16(13, records.length * INTERVAL_SEC, true);
  records.forEach(({ spo2, pulse, motion }, index) =>
    bytes.set(
      [spo2, pulse & 0xff, pulse >> 8, motion],
      RECORDING_HEADER_LENGTH + index * RECORD_LENGTH,
    ),
  );
  return { name: startTime.replace(/\D/g, ''), bytes };
}

/** A night whose values drift smoothly, with exactly `dipCount` dips of varying depth. */
export function buildNightFile(startTime: RingTime, hours: number, dipCount: number): RingFile {
  const records = Array.from({ length: Math.round((hours * 3600) / INTERVAL_SEC) }, (_, index) => ({
    spo2: Math.round(96 + 0.5 * Math.sin(index / 190) + 0.3 * Math.sin(index / 67)),
    pulse: Math.round(61 + 4 * Math.sin(index / 230) + 2 * Math.sin(index / 53)),
    motion: 0,
  }));
  for (let dipIndex = 0; dipIndex < dipCount; dipIndex++) {
    const firstIndex = Math.floor(
      ((dipIndex + 0.5 + 0.3 * Math.sin(dipIndex * 5)) * records.length) / dipCount,
    );
    records.fill(
      { spo2: 92 - (dipIndex % 3), pulse: 68 + (dipIndex % 4), motion: 8 + ((dipIndex * 7) % 20) },
      firstIndex,
      firstIndex + DIP_RECORD_COUNT + (dipIndex % 4),
    );
  }
  return buildRingFile(startTime, records);
}
