import { concatBytes, splitBytes } from '@evenkeel/domain/collections';
import {
  encodeFrame,
  MAX_PACKET_LENGTH,
  parseFrame,
  RingDataError,
  type RingFrame,
} from '@evenkeel/domain/ringFrames';
import type { Bluetooth } from '../../platform/bluetooth';
import { resolveWithin } from '../timers';

const CHANNEL_UUIDS = {
  serviceUuid: '14839ac4-7d7e-415c-9a42-167340cf2339',
  writeUuid: '8b00ace7-eb0b-49b0-bbe9-9aee0a26e1a3',
  notifyUuid: '0734594a-a8e7-4b1a-a6b1-cd5243059a57',
};
const RESPONSE_TIMEOUT_MS = 10_000;

export interface RingTransport {
  /** Resolves to the response's payload. A response does not name its command, so send one at a time. */
  sendCommand(code: number, payload?: Uint8Array, blockIndex?: number): Promise<Uint8Array>;
  disconnect(): Promise<void>;
}

interface PendingResponse {
  receivedBytes: Uint8Array;
  resolve(frame: RingFrame): void;
  reject(error: unknown): void;
}

export async function connectRingTransport(
  bluetooth: Bluetooth,
  deviceId: string,
): Promise<RingTransport> {
  let pendingResponse: PendingResponse | null = null;

  const connection = await bluetooth.connectDevice(deviceId, {
    ...CHANNEL_UUIDS,
    onDisconnect: () =>
      pendingResponse?.reject(new Error(`Ring disconnected: deviceId=${deviceId}`)),
    onBytes(bytes) {
      if (!pendingResponse) return;
      pendingResponse.receivedBytes = concatBytes([pendingResponse.receivedBytes, bytes]);
      try {
        const frame = parseFrame('response', pendingResponse.receivedBytes);
        if (frame) pendingResponse.resolve(frame);
      } catch (error) {
        pendingResponse.reject(error);
      }
    },
  });

  async function writeFrame(frame: RingFrame): Promise<void> {
    for (const packet of splitBytes(encodeFrame('request', frame), MAX_PACKET_LENGTH)) {
      await connection.writeBytes(packet);
    }
  }

  return {
    disconnect: () => connection.disconnect(),
    async sendCommand(code, payload = new Uint8Array(), blockIndex = 0) {
      const exchange = new Promise<RingFrame>((resolve, reject) => {
        pendingResponse = { receivedBytes: new Uint8Array(), resolve, reject };
        writeFrame({ code, blockIndex, payload }).catch(reject);
      });
      const response = await resolveWithin(exchange, RESPONSE_TIMEOUT_MS).finally(
        () => (pendingResponse = null),
      );
      if (!response) {
        throw new Error(`Ring did not answer: code=${code}, timeoutMs=${RESPONSE_TIMEOUT_MS}`);
      }
      if (response.code !== 0) {
        throw new RingDataError(
          `Ring refused a command: code=${code}, errorCode=${response.payload[0]}`,
        );
      }
      if (response.blockIndex !== blockIndex) {
        throw new RingDataError(
          `Invalid ring frame: expected blockIndex ${blockIndex}, received ${response.blockIndex}`,
        );
      }
      return response.payload;
    },
  };
}
