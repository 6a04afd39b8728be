import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import type { DeviceState } from '../stores/deviceStore';

/** Like `useState`, for a field that survives a restart. */
export function useDeviceState<Key extends keyof DeviceState>(
  key: Key,
): [DeviceState[Key], (value: DeviceState[Key]) => void] {
  const { deviceStore, toastStore } = useServices();
  const value = useStore(deviceStore, (state) => state[key]);
  function setValue(nextValue: DeviceState[Key]): void {
    deviceStore
      .saveState({ [key]: nextValue })
      .catch(() =>
        toastStore.showToast("That couldn't be saved. It lasts until you close the app.", 'error'),
      );
  }
  return [value, setValue];
}
