import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import type { RingInfo } from '../../services/ring/ringCommands';
import { toRingProblem } from '../../services/ring/ringDiscovery';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { StatusMessage, type StatusContent } from '../common/StatusMessage';
import { RING_PROBLEMS } from './ringProblems';

const INSTRUCTIONS: StatusContent = {
  icon: 'bluetooth',
  title: 'Pair your ring',
  message: 'Wear the ring or put it on its charger, and keep it near this phone.',
};
const RESULTS: StatusContent = {
  icon: 'bluetooth',
  title: 'Is this your ring?',
  message: 'Its ID is the serial number printed on the ring or its box.',
};

export function RingScanner(): ReactElement {
  const navigation = useNavigation<ScreenProps<'PairRing'>['navigation']>();
  const { ring, platform } = useServices();
  const scan = useMutation({ mutationFn: ring.findNearbyRings });
  const problem = scan.isError ? toRingProblem(scan.error) : null;
  const linkAction = useAction(async (info: RingInfo) => {
    await ring.pairRing(info);
    navigation.popTo('Sleep');
  });
  const status = scan.data ? RESULTS : INSTRUCTIONS;
  return (
    <Screen
      footer={
        <Button
          variant={scan.data ? 'secondary' : 'primary'}
          label={scan.isPending ? 'Searching' : 'Search for ring'}
          isBusy={scan.isPending}
          onPress={() => scan.mutate()}
        />
      }
    >
      <StatusMessage {...(problem ? RING_PROBLEMS[problem] : status)}>
        {problem === 'denied' && (
          <Button
            variant="secondary"
            label="Open settings"
            onPress={() => platform.links.openSystemSettings()}
          />
        )}
      </StatusMessage>
      <ListGroup>
        {scan.data?.map((info) => (
          <ListRow
            key={info.serialNumber}
            icon="ellipse-outline"
            iconColor="sleep"
            title={`Ring ${info.serialNumber}`}
            detail={`Battery ${info.battery}%`}
            actions={
              <Button
                isCompact
                label="Link"
                accessibilityLabel={`Link ring ${info.serialNumber}`}
                onPress={() => linkAction.run(info)}
              />
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
