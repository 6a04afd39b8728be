import { concatBytes } from '@evenkeel/domain/collections';
import { RING_COMMANDS, RingDataError, toDataView } from '@evenkeel/domain/ringFrames';
import type { RingTime } from '@evenkeel/domain/ringRecording';
import { ringFileNameSchema, ringIdSchema } from '@evenkeel/domain/rings';
import { isValidSpo2 } from '@evenkeel/domain/sleepSamples';
import * as z from 'zod';
import type { RingTransport } from './ringTransport';

// Several times the longest recording that a ring makes.
const MAX_FILE_BYTES = 400_000;
const WORN_FLAG_OFFSET = 11;

export interface RingInfo {
  serialNumber: string;
  battery: number;
  ringTime: RingTime;
  fileNames: string[];
}

const deviceInfoSchema = z.object({
  SN: ringIdSchema,
  CurBAT: z.string().regex(/^\d+/),
  CurTIME: z.string(),
  FileList: z.string(),
});

export async function readRingInfo(transport: RingTransport): Promise<RingInfo> {
  const json = new TextDecoder()
    .decode(await transport.sendCommand(RING_COMMANDS.getDeviceInfo))
    .replaceAll('\0', '');
  const info = deviceInfoSchema.parse(JSON.parse(json));
  return {
    serialNumber: info.SN,
    battery: Math.min(100, Number.parseInt(info.CurBAT, 10)),
    ringTime: info.CurTIME.replace(',', 'T'),
    fileNames: info.FileList.split(',')
      .filter((name) => ringFileNameSchema.safeParse(name).success)
      .sort(),
  };
}

/** Some models leave the worn flag at 0, so a valid reading counts too. */
export async function isRingWorn(transport: RingTransport): Promise<boolean> {
  const liveValues = await transport.sendCommand(RING_COMMANDS.getLiveValues);
  return Boolean(liveValues[WORN_FLAG_OFFSET]) || isValidSpo2(liveValues[0] ?? 0);
}

export async function setRingClock(transport: RingTransport, ringTime: RingTime): Promise<void> {
  await transport.sendCommand(
    RING_COMMANDS.setParameters,
    new TextEncoder().encode(JSON.stringify({ SetTIME: ringTime.replace('T', ',') })),
  );
}

export async function downloadRingFile(
  transport: RingTransport,
  fileName: string,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  try {
    const sizeBytes = await transport.sendCommand(
      RING_COMMANDS.openFile,
      new TextEncoder().encode(`${fileName}\0`),
    );
    const fileSize = sizeBytes.length < 4 ? NaN : toDataView(sizeBytes).getUint32(0, true);
    if (!(fileSize <= MAX_FILE_BYTES)) {
      throw new RingDataError(
        `Invalid ring file size: expected at most ${MAX_FILE_BYTES}, received ${fileSize}`,
      );
    }

    const blocks: Uint8Array[] = [];
    let receivedCount = 0;
    while (receivedCount < fileSize) {
      const block = await transport.sendCommand(RING_COMMANDS.readBlock, undefined, blocks.length);
      if (block.length === 0) {
        throw new RingDataError(
          `Truncated ring file: expected ${fileSize} bytes, received ${receivedCount}`,
        );
      }
      blocks.push(block);
      receivedCount += block.length;
      onProgress(Math.min(1, receivedCount / fileSize));
    }
    return concatBytes(blocks).subarray(0, fileSize);
  } finally {
    // A failure to close must not hide the download's own outcome.
    await transport.sendCommand(RING_COMMANDS.closeFile).catch(() => undefined);
  }
}
