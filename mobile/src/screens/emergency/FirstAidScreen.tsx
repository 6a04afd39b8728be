import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { FirstAidGuide } from '../../components/emergency/FirstAidGuide';
import { useKeepAwake } from '../../hooks/useKeepAwake';

export function FirstAidScreen(): ReactElement {
  useKeepAwake();
  return (
    <Screen>
      <FirstAidGuide />
    </Screen>
  );
}
