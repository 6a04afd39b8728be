import { buildNightFile, buildRingFile } from '@evenkeel/dev-app/fakes/ringFiles';
import { encodeFrame, parseFrame, RingDataError } from '@evenkeel/domain/ringFrames';
import { parseRingRecording } from '@evenkeel/domain/ringRecording';
import fc from 'fast-check';

const START_TIME = '2027-01-31T22:30:00';

function parseHex(text) {
  return new Uint8Array(Buffer.from(text.replaceAll(' ', ''), 'hex'));
}

describe.each([
  ['get device information', 'request', 0x14, 0, '', 'AA 14 EB 00 00 00 00 C6'],
  ['get live values', 'request', 0x17, 0, '', 'AA 17 E8 00 00 00 00 1B'],
  [
    'live values',
    'response',
    0,
    0,
    [96, 72, 0, 0, 0, 0, 0, 20, 3, 1, 0, 0, 0],
    '55 00 FF 00 00 0D 00 60 48 00 00 00 00 00 14 03 01 00 00 00 5A',
  ],
  [
    'open a file',
    'request',
    3,
    0,
    '20260115223000\0',
    'AA 03 FC 00 00 0F 00 32 30 32 36 30 31 31 35 32 32 33 30 30 30 00 63',
  ],
  ['file opened', 'response', 0, 0, [0x34, 0x7b, 0, 0], '55 00 FF 00 00 04 00 34 7B 00 00 90'],
  ['read block 0', 'request', 4, 0, '', 'AA 04 FB 00 00 00 00 6A'],
  ['read block 1', 'request', 4, 1, '', 'AA 04 FB 01 00 00 00 7C'],
  ['read block 256', 'request', 4, 256, '', 'AA 04 FB 00 01 00 00 01'],
  ['close the file', 'request', 5, 0, '', 'AA 05 FA 00 00 00 00 21'],
  [
    'set the clock',
    'request',
    0x16,
    0,
    '{"SetTIME":"2026-01-16,07:05:00"}',
    'AA 16 E9 00 00 21 00 7B 22 53 65 74 54 49 4D 45 22 3A 22 32 30 32 36 2D 30 31 2D 31 36 2C 30 37 3A 30 35 3A 30 30 22 7D 25',
  ],
  ['acknowledgement', 'response', 0, 0, [0, 0, 0, 0], '55 00 FF 00 00 04 00 00 00 00 00 EA'],
  ['error 9', 'response', 1, 0, [9, 0, 0, 0], '55 01 FE 00 00 04 00 09 00 00 00 5D'],
  ['error 11', 'response', 1, 0, [11, 0, 0, 0], '55 01 FE 00 00 04 00 0B 00 00 00 71'],
])('the example frame "%s"', (_name, direction, code, blockIndex, payload, hex) => {
  const frame = { code, blockIndex, payload: new Uint8Array(Buffer.from(payload)) };

  test('is encoded', () => {
    expect(encodeFrame(direction, frame)).toEqual(parseHex(hex));
  });

  test('is parsed', () => {
    expect(parseFrame(direction, parseHex(hex))).toEqual(frame);
  });
});

test('a frame without its last byte is incomplete', () => {
  expect(parseFrame('response', parseHex('55 00 FF 00 00 04 00 00 00 00 00'))).toBeNull();
});

test('a wrong CRC is named', () => {
  expect(() => parseFrame('request', parseHex('AA 14 EB 00 00 00 00 1B'))).toThrow(
    'expected CRC 0xc6, received 0x1b',
  );
});

test('a recording gives its start, interval and samples', () => {
  const { bytes } = buildRingFile(START_TIME, [
    { spo2: 96, pulse: 60, motion: 2 },
    { spo2: 255, pulse: 65535, motion: 4 },
  ]);

  expect(bytes.subarray(40)).toEqual(parseHex('60 3C 00 02 00 FF FF FF 04 00'));
  expect(parseRingRecording(bytes)).toEqual({
    ringStartTime: START_TIME,
    intervalSec: 4,
    packedSamples: Uint8Array.of(96, 60, 2, 255, 0, 4),
  });
});

test('a file that holds each record twice reads like the plain one', () => {
  const { bytes } = buildRingFile(START_TIME, [{ spo2: 96, pulse: 60, motion: 2 }]);

  expect(parseRingRecording(Uint8Array.of(...bytes, ...bytes.subarray(40)))).toEqual(
    parseRingRecording(bytes),
  );
});

test('a truncated file is refused with both sizes', () => {
  const { bytes } = buildNightFile(START_TIME, 1, 0);

  expect(() => parseRingRecording(bytes.subarray(0, 1000))).toThrow(
    'header declares 4540 bytes, received 1000',
  );
});

test.each([
  [
    'frame',
    (bytes) => parseFrame('response', bytes),
    parseHex('55 00 FF 00 00 04 00 34 7B 00 00 90'),
  ],
  ['file', parseRingRecording, buildNightFile(START_TIME, 0.01, 0).bytes],
])(
  'arbitrary bytes give the %s parser a result or a RingDataError',
  (_name, parseBytes, validBytes) => {
    const mutatedBytes = fc
      .tuple(
        fc.dictionary(fc.nat(15).map(String), fc.nat(255), { maxKeys: 3 }),
        fc.option(fc.nat(validBytes.length), { nil: undefined, freq: 2 }),
      )
      .map(([changes, length]) => Object.assign(validBytes.slice(), changes).subarray(0, length));

    const property = fc.property(
      fc.oneof(fc.uint8Array({ maxLength: 200, size: 'max' }), mutatedBytes),
      (bytes) => {
        try {
          return parseBytes(bytes) !== undefined;
        } catch (error) {
          return error instanceof RingDataError;
        }
      },
    );

    fc.assert(property, { seed: 20260115, numRuns: 5000 });
  },
);
