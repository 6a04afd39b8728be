import { blePlxBluetooth } from '@evenkeel/mobile/platform/bluetooth';
import { PermissionsAndroid } from 'react-native';

const mockManager = { connectToDevice: jest.fn(), onStateChange: jest.fn() };
jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => mockManager),
  State: {
    Unknown: 'Unknown',
    Resetting: 'Resetting',
    Unauthorized: 'Unauthorized',
    PoweredOn: 'PoweredOn',
  },
}));

const CHANNEL = {
  serviceUuid: 'service',
  writeUuid: 'write',
  notifyUuid: 'notify',
  onBytes: jest.fn(),
  onDisconnect: jest.fn(),
};

function mockDevice(characteristics) {
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    characteristicsForService: async () => characteristics,
    monitorCharacteristicForService: jest.fn(),
    isConnected: async () => true,
    cancelConnection: jest.fn(),
  };
  mockManager.connectToDevice.mockResolvedValue(device);
  return device;
}

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'denied'],
])('waits past Unknown, and reads %s as %s', async (state, expectedAccess) => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  mockManager.onStateChange.mockImplementation((listener) => {
    setImmediate(() => ['Unknown', state].forEach((value) => listener(value)));
    return { remove: jest.fn() };
  });

  expect(await blePlxBluetooth.getAccess()).toBe(expectedAccess);
});

test.each([
  [true, 'writeWithResponse'],
  [false, 'writeWithoutResponse'],
])(
  'with isWritableWithResponse=%s sends base64 through %s',
  async (isWritableWithResponse, methodName) => {
    const writer = { uuid: 'write', isWritableWithResponse, [methodName]: jest.fn() };
    mockDevice([writer]);
    const connection = await blePlxBluetooth.connectDevice('id', CHANNEL);

    await connection.writeBytes(Uint8Array.of(0xaa, 0x14));

    expect(writer[methodName]).toHaveBeenCalledWith('qhQ=');
  },
);

test('closes the connection to a device that lacks the characteristic', async () => {
  const device = mockDevice([]);

  await expect(blePlxBluetooth.connectDevice('id', CHANNEL)).rejects.toThrow(
    'Characteristic not found',
  );

  expect(device.cancelConnection).toHaveBeenCalled();
});
