import { HELP_UNDO_WINDOW_MS, type HelpDelivery } from '@evenkeel/domain/helpRequests';
import { getElapsedMs, SECOND_MS } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/common/Button';
import { Caption } from '../../components/common/Caption';
import { Columns } from '../../components/common/Columns';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen } from '../../components/common/Screen';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Call911Button } from '../../components/emergency/Call911Button';
import { describeHelpState } from '../../components/emergency/describeHelp';
import { FirstAidRow } from '../../components/emergency/FirstAidRow';
import { RecipientRow } from '../../components/emergency/RecipientRow';
import { UndoToast } from '../../components/emergency/UndoToast';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { useCaregivers } from '../../hooks/useCaregivers';
import { useClock } from '../../hooks/useClock';
import { useHasDiaryAccess } from '../../hooks/useHasDiaryAccess';
import { useHelpActions } from '../../hooks/useHelpActions';
import { useHelpState } from '../../hooks/useHelpRequests';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';

const EXPECTED_POST_MS = 3 * SECOND_MS;
const EXPECTED_DELIVERY_MS = 25 * SECOND_MS;
/** For this long, the area where the Help button was holds no control. */
const TOUCH_EXCLUSION_MS = 30 * SECOND_MS;
const TOUCH_EXCLUSION_HEIGHT = 150;

export function HelpStatusScreen({ route }: ScreenProps<'HelpStatus'>): ReactElement {
  const { requestId, requestedAt } = route.params;
  const { isOnline } = useStore(useServices().networkStore);
  const { timeZone } = useProfile();
  const { data: caregivers = [] } = useCaregivers();
  const helpState = useHelpState(requestId);
  const { request, pendingAction, isOpen } = helpState;
  const { undoRequest, endSentRequest, endUnsentRequest, deleteRequest } =
    useHelpActions(requestId);
  const hasDiaryAccess = useHasDiaryAccess();
  // Retries stop when the screen sleeps.
  useKeepAwake(pendingAction?.type === 'send');

  const getMsSincePress = (now: string): number =>
    requestedAt ? getElapsedMs(requestedAt, now) : Infinity;
  const undoRemainingSec = useClock((now) =>
    Math.max(0, Math.ceil((HELP_UNDO_WINDOW_MS - getMsSincePress(now)) / SECOND_MS)),
  );
  const hasTouchExclusion = useClock((now) => getMsSincePress(now) < TOUCH_EXCLUSION_MS);
  const isDelayed = useClock((now) => {
    if (pendingAction) {
      return !isOnline || getElapsedMs(pendingAction.requestedAt, now) >= EXPECTED_POST_MS;
    }
    return !!request && getElapsedMs(request.sentAt, now) >= EXPECTED_DELIVERY_MS;
  });

  const status = describeHelpState(helpState, caregivers, timeZone, isDelayed);
  useAnnouncement(status.title);
  const canUndo = isOpen && undoRemainingSec > 0 && !(pendingAction && isDelayed);
  const findDelivery = (id: string): HelpDelivery | undefined =>
    request?.deliveries.find(({ caregiverId }) => caregiverId === id);
  const recipients = caregivers.filter((caregiver) =>
    request ? findDelivery(caregiver.id) : caregiver.receivesHelp,
  );

  return (
    <Screen
      footer={
        <View style={hasTouchExclusion && styles.touchExclusion}>
          <Caption isCentered>Evenkeel does not contact emergency services.</Caption>
        </View>
      }
    >
      {canUndo && <UndoToast remainingSec={undoRemainingSec} onUndo={undoRequest} />}
      <StatusMessage {...status} />
      <ListGroup>
        {recipients.map((caregiver) => (
          <RecipientRow
            key={caregiver.id}
            caregiver={caregiver}
            delivery={findDelivery(caregiver.id)}
            isOpen={isOpen}
            isDelayed={isDelayed}
          />
        ))}
      </ListGroup>
      <Columns>
        <Call911Button />
        {isOpen && !canUndo && (
          <Button
            variant="secondary"
            label="I'm OK now"
            onPress={request ? endSentRequest : () => endUnsentRequest(recipients)}
          />
        )}
      </Columns>
      <ListGroup>
        <FirstAidRow />
      </ListGroup>
      {request && !isOpen && !pendingAction && hasDiaryAccess && (
        <Button variant="plain" label="Delete from diary" onPress={deleteRequest} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  touchExclusion: { minHeight: TOUCH_EXCLUSION_HEIGHT, justifyContent: 'flex-end' },
});
