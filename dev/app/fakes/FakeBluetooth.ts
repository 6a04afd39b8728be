import { toRingTime } from '@evenkeel/domain/ringClock';
import { addDays, addMilliseconds, HOUR_MS, toLocalDate, type Clock } from '@evenkeel/domain/time';
import type {
  Bluetooth,
  BluetoothAccess,
  BluetoothConnection,
  BluetoothDevice,
  ByteChannel,
} from '@evenkeel/mobile/platform/bluetooth';
import { buildNightFile } from './ringFiles';
import { SimulatedRing } from './SimulatedRing';

export class FakeBluetooth implements Bluetooth {
  access: BluetoothAccess = 'ready';

  constructor(public rings: SimulatedRing[] = []) {}

  async requestAccess(): Promise<BluetoothAccess> {
    return this.access;
  }

  async getAccess(): Promise<BluetoothAccess> {
    return this.access;
  }

  async scanDevices(): Promise<BluetoothDevice[]> {
    return this.rings.map(({ name }, index) => ({ id: String(index), name }));
  }

  async connectDevice(deviceId: string, channel: ByteChannel): Promise<BluetoothConnection> {
    const ring = this.rings[Number(deviceId)];
    if (!ring) throw new Error(`Device not found: deviceId=${deviceId}`);
    return ring.openConnection(channel);
  }
}

/** A ring in range that holds the latest night to have ended. */
export function createDemoBluetooth(clock: Clock, timeZone: string): FakeBluetooth {
  const ring = new SimulatedRing(clock);
  const eveningDate = addDays(
    toLocalDate(addMilliseconds(clock.getNow(), -6 * HOUR_MS), timeZone),
    -1,
  );
  ring.setRingTime(toRingTime(clock.getNow(), timeZone));
  ring.files = [buildNightFile(`${eveningDate}T22:45:00`, 7, 14)];
  return new FakeBluetooth([ring]);
}
