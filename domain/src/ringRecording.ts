import { RingDataError, toDataView } from './ringFrames';
import { PACKED_SAMPLE_LENGTH } from './sleepSamples';

export const RECORDING_HEADER_LENGTH = 40;
export const RECORD_LENGTH = 5;
const SUPPORTED_VERSIONS = [3, 5];
const SUPPORTED_INTERVALS_SEC = [2, 4];

/** The ring's own clock, which has no zone: `YYYY-MM-DDTHH:mm:ss`. */
export type RingTime = string;

export interface RingRecording {
  ringStartTime: RingTime;
  intervalSec: number;
  packedSamples: Uint8Array;
}

/** Reads the ring time as if it were UTC. NaN for a date that does not exist. */
export function parseRingTime(ringTime: RingTime): number {
  const timeMs = Date.parse(`${ringTime}Z`);
  return !Number.isNaN(timeMs) && new Date(timeMs).toISOString().startsWith(ringTime)
    ? timeMs
    : NaN;
}

function readStartTime(view: DataView): RingTime {
  const [month, day, hour, minute, second] = [4, 5, 6, 7, 8].map((offset) =>
    String(view.getUint8(offset)).padStart(2, '0'),
  );
  const ringTime = `${view.getUint16(2, true)}-${month}-${day}T${hour}:${minute}:${second}`;
  if (Number.isNaN(parseRingTime(ringTime))) {
    throw new RingDataError(`Invalid ring file: start time ${ringTime} does not exist`);
  }
  return ringTime;
}

export function parseRingRecording(bytes: Uint8Array): RingRecording {
  if (bytes.length < RECORDING_HEADER_LENGTH) {
    throw new RingDataError(
      `Invalid ring file: expected a ${RECORDING_HEADER_LENGTH}-byte header, received ${bytes.length} bytes`,
    );
  }
  const view = toDataView(bytes);
  const version = view.getUint8(0);
  if (!SUPPORTED_VERSIONS.includes(version)) {
    throw new RingDataError(
      `Invalid ring file: expected format version 3 or 5, received ${version}`,
    );
  }

  const declaredLength = view.getUint32(9, true);
  const recordCount = (declaredLength - RECORDING_HEADER_LENGTH) / RECORD_LENGTH;
  // Some files hold each record twice, while their header gives the size without the copies.
  const recordStride = (bytes.length - RECORDING_HEADER_LENGTH) / recordCount;
  if (
    !Number.isInteger(recordCount) ||
    ![RECORD_LENGTH, 2 * RECORD_LENGTH].includes(recordStride)
  ) {
    throw new RingDataError(
      `Invalid ring file: header declares ${declaredLength} bytes, received ${bytes.length}`,
    );
  }
  const intervalSec = Math.round(view.getUint16(13, true) / recordCount);
  if (!SUPPORTED_INTERVALS_SEC.includes(intervalSec)) {
    throw new RingDataError(
      `Invalid ring file: expected an interval of 2 or 4 s, received ${intervalSec}`,
    );
  }

  const packedSamples = new Uint8Array(recordCount * PACKED_SAMPLE_LENGTH);
  for (let index = 0; index < recordCount; index++) {
    const offset = RECORDING_HEADER_LENGTH + index * recordStride;
    const pulse = view.getUint16(offset + 1, true);
    packedSamples.set(
      [view.getUint8(offset), pulse < 0xff ? pulse : 0, view.getUint8(offset + 3)],
      index * PACKED_SAMPLE_LENGTH,
    );
  }
  return { ringStartTime: readStartTime(view), intervalSec, packedSamples };
}
