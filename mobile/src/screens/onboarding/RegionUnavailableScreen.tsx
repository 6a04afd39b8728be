import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import type { ScreenProps } from '../../navigation/routes';

export function RegionUnavailableScreen({
  navigation,
}: ScreenProps<'RegionUnavailable'>): ReactElement {
  return (
    <Screen footer={<Button label="Change my details" onPress={navigation.goBack} />}>
      <StatusMessage
        icon="earth-outline"
        title="Not available in your region"
        message="Evenkeel works only in the United States and its territories, with a US mobile number."
      />
    </Screen>
  );
}
