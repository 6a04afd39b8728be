import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { KitActivation } from '../../components/sleep/KitActivation';
import { RingScanner } from '../../components/sleep/RingScanner';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useProfile';
import { usePairedRing, useUnpairRing } from '../../hooks/useSleep';

export function PairRingScreen(): ReactElement {
  const { dialogs } = useServices();
  const { premium } = useProfile();
  const ringQuery = usePairedRing();
  const unpairRing = useUnpairRing();
  const unpairAction = useAction(async () => {
    const choice = await dialogs.chooseAction({
      title: 'Unpair this ring?',
      message: 'The nights that are already saved stay.',
      actions: [{ label: 'Unpair', isDestructive: true }],
    });
    if (choice) await unpairRing();
  });

  if (!premium) return <KitActivation />;
  return (
    <QueryView query={ringQuery}>
      {(ring) =>
        ring ? (
          <Screen
            footer={<Button variant="danger" label="Unpair ring" onPress={unpairAction.run} />}
          >
            <StatusMessage
              icon="checkmark-circle"
              iconColor="positive"
              title={`Ring ${ring.id}`}
              message={`Battery ${ring.battery}% at the last sync. The ring holds four recordings, so open Evenkeel near it every day or two.`}
            />
          </Screen>
        ) : (
          <RingScanner />
        )
      }
    </QueryView>
  );
}
