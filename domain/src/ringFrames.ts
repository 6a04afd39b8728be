/** A frame or file that does not follow the ring's protocol. */
export class RingDataError extends Error {}

export const RING_COMMANDS = {
  openFile: 0x03,
  readBlock: 0x04,
  closeFile: 0x05,
  getDeviceInfo: 0x14,
  setParameters: 0x16,
  getLiveValues: 0x17,
};

/** The bytes in one Bluetooth write or notification at the default MTU. */
export const MAX_PACKET_LENGTH = 20;

const START_BYTES = { request: 0xaa, response: 0x55 };
const HEADER_LENGTH = 7;

type FrameDirection = keyof typeof START_BYTES;

export interface RingFrame {
  /** The command of a request. In a response, 0 is success. */
  code: number;
  blockIndex: number;
  payload: Uint8Array;
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** CRC-8/SMBUS */
function computeCrc(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc & 0x80 ? (crc << 1) ^ 0x07 : crc << 1) & 0xff;
  }
  return crc;
}

function assertByte(fieldName: string, expected: number, received: number): void {
  if (received === expected) return;
  const [expectedText, receivedText] = [expected, received].map((byte) =>
    byte.toString(16).padStart(2, '0'),
  );
  throw new RingDataError(
    `Invalid ring frame: expected ${fieldName} 0x${expectedText}, received 0x${receivedText}`,
  );
}

export function encodeFrame(
  direction: FrameDirection,
  { code, blockIndex, payload }: RingFrame,
): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH + payload.length + 1);
  const view = toDataView(bytes);
  bytes.set([START_BYTES[direction], code, code ^ 0xff]);
  view.setUint16(3, blockIndex, true);
  view.setUint16(5, payload.length, true);
  bytes.set(payload, HEADER_LENGTH);
  view.setUint8(bytes.length - 1, computeCrc(bytes.subarray(0, -1)));
  return bytes;
}

/** Null while `bytes` hold less than a whole frame. */
export function parseFrame(direction: FrameDirection, bytes: Uint8Array): RingFrame | null {
  if (bytes.length < HEADER_LENGTH) return null;
  const view = toDataView(bytes);
  const code = view.getUint8(1);
  assertByte('start byte', START_BYTES[direction], view.getUint8(0));
  assertByte('code complement', code ^ 0xff, view.getUint8(2));

  const crcOffset = HEADER_LENGTH + view.getUint16(5, true);
  if (bytes.length <= crcOffset) return null;
  assertByte('CRC', computeCrc(bytes.subarray(0, crcOffset)), view.getUint8(crcOffset));
  return {
    code,
    blockIndex: view.getUint16(3, true),
    payload: bytes.subarray(HEADER_LENGTH, crcOffset),
  };
}
