import { SLEEP_AUDIO_PLAYLIST_NAME } from '@evenkeel/domain/kits';

// One frame of MPEG-1 Layer III silence: 32 kbit/s, 48 kHz, mono, 24 ms.
const SILENT_FRAME = Buffer.concat([Buffer.from('fffb14c0', 'hex'), Buffer.alloc(92)]);
const SEGMENT_SEC = 3;
const SEGMENT_AUDIO = Buffer.concat(Array(125).fill(SILENT_FRAME));
const PLAYLIST_LENGTH = 5;

/** HLS requires raw audio to start with an ID3 tag that holds its 90 kHz timestamp. */
function buildSegment(sequenceNumber: number): Buffer<ArrayBuffer> {
  const timestamp = Buffer.alloc(8);
  timestamp.writeBigUInt64BE(BigInt((sequenceNumber * SEGMENT_SEC * 90_000) % 2 ** 33));
  const tagHeader = Buffer.from(
    'ID3\x04\0\0\0\0\0\x3fPRIV\0\0\0\x35\0\0com.apple.streaming.transportStreamTimestamp\0',
  );
  return Buffer.concat([tagHeader, timestamp, SEGMENT_AUDIO]);
}

function buildPlaylist(lastSequenceNumber: number): string {
  const firstSequenceNumber = Math.max(0, lastSequenceNumber - PLAYLIST_LENGTH + 1);
  const lines = [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${SEGMENT_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${firstSequenceNumber}`,
  ];
  for (
    let sequenceNumber = firstSequenceNumber;
    sequenceNumber <= lastSequenceNumber;
    sequenceNumber++
  ) {
    lines.push(`#EXTINF:${SEGMENT_SEC},`, `live${sequenceNumber}.mp3`);
  }
  return `${lines.join('\n')}\n`;
}

/** Streams a silent room to the server, as a kit's hub would. It does not keep the process alive. */
export function startStandInHub(serverUrl: string, hubToken: string): void {
  let sequenceNumber = 0;

  async function uploadFile(
    fileName: string,
    body: string | Buffer<ArrayBuffer>,
  ): Promise<boolean> {
    const response = await fetch(`${serverUrl}/hub/audio/${fileName}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${hubToken}` },
      body,
    });
    await response.arrayBuffer();
    return response.ok;
  }

  async function uploadNextSegment(): Promise<void> {
    // The server refuses uploads until the kit is activated.
    if (await uploadFile(`live${sequenceNumber}.mp3`, buildSegment(sequenceNumber))) {
      await uploadFile(SLEEP_AUDIO_PLAYLIST_NAME, buildPlaylist(sequenceNumber++));
    }
  }

  setInterval(
    () =>
      uploadNextSegment().catch((error: Error) =>
        console.error(`Stand-in hub upload failed: ${error.message}`),
      ),
    SEGMENT_SEC * 1000,
  ).unref();
}
