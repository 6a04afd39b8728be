import { fromByteArray, toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import { waitForMs } from '../services/timers';

export type BluetoothAccess = 'ready' | 'denied' | 'off';

export interface BluetoothDevice {
  /** Differs between phones, so it never identifies a ring. */
  id: string;
  name: string;
}

export interface ByteChannel {
  serviceUuid: string;
  writeUuid: string;
  notifyUuid: string;
  onBytes(bytes: Uint8Array): void;
  onDisconnect(): void;
}

export interface BluetoothConnection {
  /** At most 20 bytes. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  disconnect(): Promise<void>;
}

export interface Bluetooth {
  /** Shows the system's permission prompt if it has not been answered. */
  requestAccess(): Promise<BluetoothAccess>;
  getAccess(): Promise<BluetoothAccess>;
  scanDevices(durationMs: number): Promise<BluetoothDevice[]>;
  connectDevice(deviceId: string, channel: ByteChannel): Promise<BluetoothConnection>;
}

const CONNECT_TIMEOUT_MS = 10_000;
const REQUESTED_MTU = 247;
const UNACKNOWLEDGED_WRITE_INTERVAL_MS = 20;
const FIRST_ANDROID_API_WITH_BLUETOOTH_PERMISSIONS = 31;

// Constructing it shows the iOS permission prompt, so it waits for the first use.
let bleManager: BleManager | undefined;

function getManager(): BleManager {
  bleManager ??= new BleManager();
  return bleManager;
}

function listAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= FIRST_ANDROID_API_WITH_BLUETOOTH_PERMISSIONS
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** iOS reports Unknown until its Bluetooth stack has started and the prompt is answered. */
function waitForKnownState(): Promise<State> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

async function getAccess(): Promise<BluetoothAccess> {
  const grants = await Promise.all(
    listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  if (grants.includes(false)) return 'denied';
  const state = await waitForKnownState();
  if (state === State.Unauthorized) return 'denied';
  return state === State.PoweredOn ? 'ready' : 'off';
}

export const blePlxBluetooth: Bluetooth = {
  getAccess,

  async requestAccess() {
    if (Platform.OS === 'android') {
      await PermissionsAndroid.requestMultiple(listAndroidPermissions());
    }
    return getAccess();
  },

  async scanDevices(durationMs) {
    const devices = new Map<string, BluetoothDevice>();
    // No service filter, because the ring may not advertise its service. Null arguments crash iOS.
    await getManager().startDeviceScan([], {}, (_error, device) => {
      const name = device?.localName ?? device?.name;
      if (device && name) devices.set(device.id, { id: device.id, name });
    });
    await waitForMs(durationMs);
    await getManager().stopDeviceScan();
    return [...devices.values()];
  },

  async connectDevice(deviceId, { serviceUuid, writeUuid, notifyUuid, onBytes, onDisconnect }) {
    const device = await getManager().connectToDevice(deviceId, {
      timeout: CONNECT_TIMEOUT_MS,
      requestMTU: REQUESTED_MTU,
    });
    async function disconnectDevice(): Promise<void> {
      if (await device.isConnected()) await device.cancelConnection();
    }
    try {
      await device.discoverAllServicesAndCharacteristics();
      const writer = (await device.characteristicsForService(serviceUuid)).find(
        ({ uuid }) => uuid === writeUuid,
      );
      if (!writer) throw new Error(`Characteristic not found: writeUuid=${writeUuid}`);
      // The monitor ends with an error when the connection closes.
      device.monitorCharacteristicForService(serviceUuid, notifyUuid, (error, characteristic) => {
        if (error) onDisconnect();
        else if (characteristic?.value) onBytes(toByteArray(characteristic.value));
      });
      return {
        disconnect: disconnectDevice,
        async writeBytes(bytes) {
          if (writer.isWritableWithResponse) {
            await writer.writeWithResponse(fromByteArray(bytes));
          } else {
            await writer.writeWithoutResponse(fromByteArray(bytes));
            await waitForMs(UNACKNOWLEDGED_WRITE_INTERVAL_MS);
          }
        },
      };
    } catch (error) {
      await disconnectDevice();
      throw error;
    }
  },
};
