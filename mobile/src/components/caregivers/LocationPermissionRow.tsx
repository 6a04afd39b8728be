import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { ListRow } from '../common/ListRow';

export function LocationPermissionRow(): ReactElement {
  const { help, platform } = useServices();
  const { permission } = useStore(help.location.store);
  const changeAction = useAction(() =>
    permission === 'undetermined'
      ? help.location.requestPermission()
      : platform.links.openSystemSettings(),
  );
  const isGranted = permission === 'granted';
  return (
    <ListRow
      icon="location-outline"
      title={isGranted ? 'Location is on' : 'Location is off'}
      detail={
        isGranted
          ? 'Shared only when you ask for help, for 2 hours.'
          : 'Turn it on so that a help text says where you are.'
      }
      onPress={changeAction.run}
    />
  );
}
