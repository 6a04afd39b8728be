const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;

/** A quiet 220 Hz tone as an 8-bit mono WAV file. */
export function buildToneAudio(durationSec: number): Uint8Array<ArrayBuffer> {
  const sampleCount = Math.ceil(durationSec * SAMPLE_RATE);
  const bytes = Uint8Array.from(
    { length: HEADER_BYTES + sampleCount },
    (_, index) => 128 + 8 * Math.sin((2 * Math.PI * 220 * index) / SAMPLE_RATE),
  );
  bytes.set(new TextEncoder().encode('RIFF____WAVEfmt ____________________data'));
  const view = new DataView(bytes.buffer);
  const uint32Fields = {
    4: bytes.length - 8,
    16: 16,
    24: SAMPLE_RATE,
    28: SAMPLE_RATE,
    40: sampleCount,
  };
  const uint16Fields = { 20: 1, 22: 1, 32: 1, 34: 8 };
  for (const [offset, value] of Object.entries(uint32Fields)) {
    view.setUint32(Number(offset), value, true);
  }
  for (const [offset, value] of Object.entries(uint16Fields)) {
    view.setUint16(Number(offset), value, true);
  }
  return bytes;
}
