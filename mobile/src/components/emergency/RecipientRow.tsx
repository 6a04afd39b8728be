import type { Caregiver } from '@evenkeel/domain/caregivers';
import { joinDetails } from '@evenkeel/domain/format';
import type { HelpDelivery } from '@evenkeel/domain/helpRequests';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useDialer } from '../../hooks/useDialer';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow, type RowContent } from '../common/ListRow';

const STATUS_CONTENT: Record<HelpDelivery['status'], Omit<RowContent, 'title'>> = {
  queued: { icon: 'time-outline', iconColor: 'textMuted', detail: 'Waiting for delivery' },
  sent: { icon: 'checkmark', iconColor: 'textMuted', detail: 'Sent to their carrier' },
  delivered: { icon: 'checkmark-done', iconColor: 'positive', detail: 'Delivered' },
  failed: { icon: 'alert', iconColor: 'negative', detail: 'Not delivered' },
};

interface RecipientRowProps {
  caregiver: Caregiver;
  delivery: HelpDelivery | undefined;
  isOpen: boolean;
  isDelayed: boolean;
}

export function RecipientRow({
  caregiver,
  delivery,
  isOpen,
  isDelayed,
}: RecipientRowProps): ReactElement {
  const { help } = useServices();
  const dialNumber = useDialer();
  const status = delivery?.answeredAt ? 'delivered' : (delivery?.status ?? 'queued');
  const content = STATUS_CONTENT[status];
  const needsOwnText = isOpen && (status === 'failed' || (isDelayed && status !== 'delivered'));
  return (
    <ListRow
      {...content}
      title={joinDetails([caregiver.name, caregiver.relationship])}
      detail={joinDetails([content.detail, delivery?.answeredAt && 'Replied OK'])}
      actions={
        <>
          {needsOwnText && (
            <Button
              variant="secondary"
              isCompact
              label="Text"
              accessibilityLabel={`Text ${caregiver.name} from this phone`}
              onPress={() => help.openComposer([caregiver])}
            />
          )}
          <IconButton
            icon="call-outline"
            label={`Call ${caregiver.name}`}
            onPress={() => dialNumber(caregiver.phone)}
          />
        </>
      }
    />
  );
}
