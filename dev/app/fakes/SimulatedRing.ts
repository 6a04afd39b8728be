import { concatBytes, splitBytes } from '@evenkeel/domain/collections';
import {
  encodeFrame,
  MAX_PACKET_LENGTH,
  parseFrame,
  RING_COMMANDS,
  type RingFrame,
} from '@evenkeel/domain/ringFrames';
import { parseRingTime, type RingTime } from '@evenkeel/domain/ringRecording';
import { addMilliseconds, type Clock } from '@evenkeel/domain/time';
import type { BluetoothConnection, ByteChannel } from '@evenkeel/mobile/platform/bluetooth';
import { SIMULATED_SERIAL_NUMBER, type RingFile } from './ringFiles';

const BLOCK_LENGTH = 512;
const DEVICE_INFO_LENGTH = 512;
const ACKNOWLEDGEMENT = new Uint8Array(4);
const UNSUPPORTED_COMMAND_ERROR = 11;

function encodeUint32(value: number): Uint8Array {
  return new Uint8Array(Uint32Array.of(value).buffer);
}

/** An O2Ring that speaks the real protocol, in 20-byte notifications. */
export class SimulatedRing {
  name = 'O2Ring 1234';
  serialNumber = SIMULATED_SERIAL_NUMBER;
  files: RingFile[] = [];
  isWorn = false;
  isConnected = false;
  /** Can corrupt a response, or return null to drop the connection. */
  interceptResponse = (_request: RingFrame, bytes: Uint8Array): Uint8Array | null => bytes;
  private clockOffsetMs = 0;
  private openFile: RingFile | undefined;

  constructor(private readonly clock: Clock) {}

  getRingTime(): RingTime {
    return addMilliseconds(this.clock.getNow(), this.clockOffsetMs).slice(0, 19);
  }

  setRingTime(ringTime: RingTime): void {
    this.clockOffsetMs = parseRingTime(ringTime) - Date.parse(this.clock.getNow());
  }

  openConnection(channel: ByteChannel): BluetoothConnection {
    let receivedBytes = new Uint8Array();
    this.isConnected = true;
    const disconnect = async (): Promise<void> => {
      this.isConnected = false;
      channel.onDisconnect();
    };
    return {
      disconnect,
      writeBytes: async (packet) => {
        if (!this.isConnected || packet.length > MAX_PACKET_LENGTH) {
          throw new Error(
            `Invalid write: isConnected=${this.isConnected}, length=${packet.length}`,
          );
        }
        receivedBytes = concatBytes([receivedBytes, packet]);
        const request = parseFrame('request', receivedBytes);
        if (!request) return;
        receivedBytes = new Uint8Array();
        const payload = this.runCommand(request);
        const response = {
          code: payload ? 0 : 1,
          blockIndex: request.blockIndex,
          payload: payload ?? encodeUint32(UNSUPPORTED_COMMAND_ERROR),
        };
        const responseBytes = this.interceptResponse(request, encodeFrame('response', response));
        if (responseBytes) {
          splitBytes(responseBytes, MAX_PACKET_LENGTH).forEach((bytes) => channel.onBytes(bytes));
        } else {
          await disconnect();
        }
      },
    };
  }

  /** Returns the response's payload, or undefined to refuse. */
  private runCommand({ code, blockIndex, payload }: RingFrame): Uint8Array | undefined {
    const text = new TextDecoder().decode(payload);
    switch (code) {
      case RING_COMMANDS.getDeviceInfo:
        return this.encodeDeviceInfo();
      case RING_COMMANDS.getLiveValues:
        return this.isWorn
          ? Uint8Array.of(96, 62, 0, 0, 0, 0, 0, 80, 0, 0, 5, 1, 0)
          : new Uint8Array(13);
      case RING_COMMANDS.setParameters:
        this.setRingTime(JSON.parse(text).SetTIME.replace(',', 'T'));
        return ACKNOWLEDGEMENT;
      case RING_COMMANDS.openFile:
        this.openFile = this.files.find(({ name }) => `${name}\0` === text);
        return this.openFile && encodeUint32(this.openFile.bytes.length);
      case RING_COMMANDS.readBlock:
        return this.openFile?.bytes.subarray(
          blockIndex * BLOCK_LENGTH,
          (blockIndex + 1) * BLOCK_LENGTH,
        );
      case RING_COMMANDS.closeFile:
        this.openFile = undefined;
        return ACKNOWLEDGEMENT;
      default:
        return undefined;
    }
  }

  private encodeDeviceInfo(): Uint8Array {
    const info = {
      SN: this.serialNumber,
      Model: '1652',
      CurBAT: '80%',
      CurTIME: this.getRingTime().replace('T', ','),
      FileList: this.files.map(({ name }) => `${name},`).join(''),
      FileVer: '3',
    };
    return new TextEncoder().encode(JSON.stringify(info).padEnd(DEVICE_INFO_LENGTH, '\0'));
  }
}
