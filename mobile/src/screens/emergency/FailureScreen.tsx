import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import type { Links } from '../../platform/links';

interface FailureScreenProps {
  links: Links;
  onRetry(): void;
}

/** Shown when the app cannot start or render, so it depends on no service. */
export function FailureScreen({ links, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <StatusMessage
        icon="alert-circle-outline"
        iconColor="negative"
        title="Something went wrong"
        message="What you saved is still on this phone. If you need help now, call someone."
      >
        <Button
          variant="danger"
          icon="call"
          label="Call 911"
          onPress={() => void links.dialNumber('911')}
        />
      </StatusMessage>
    </Screen>
  );
}
