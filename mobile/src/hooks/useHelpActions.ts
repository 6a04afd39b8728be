import type { Caregiver } from '@evenkeel/domain/caregivers';
import { COMPOSER_ALL_CLEAR_TEXT } from '@evenkeel/domain/smsTexts';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext';
import { UserFacingError } from '../services/errors';
import { useAction } from './useAction';
import { useDeleteHelpRequest } from './useHelpRequests';

interface HelpActions {
  undoRequest(): void;
  endSentRequest(): void;
  endUnsentRequest(recipients: Caregiver[]): void;
  deleteRequest(): void;
}

/** What the buttons of the help status screen do. */
export function useHelpActions(requestId: string): HelpActions {
  const { dialogs, help, sync, toastStore } = useServices();
  const navigation = useNavigation();
  const deleteHelpRequest = useDeleteHelpRequest();

  async function cancelRequest(failureMessage: string): Promise<void> {
    try {
      await help.cancelRequest(requestId);
    } catch (cause) {
      throw new UserFacingError(failureMessage, { cause });
    }
  }

  function confirmEnd(message: string): Promise<string | null> {
    return dialogs.chooseAction({
      title: "Tell them you're OK?",
      message,
      actions: [{ label: "Yes, I'm OK" }],
      cancelLabel: 'I still need help',
    });
  }

  const undoAction = useAction(() =>
    cancelRequest("Couldn't undo. Your caregivers may still get the text."),
  );

  const endSentAction = useAction(async () => {
    if (
      !(await confirmEnd(
        'Your caregivers get a text saying so, and your location link stops working.',
      ))
    ) {
      return;
    }
    await cancelRequest("Couldn't tell your caregivers yet. We'll keep trying.");
    toastStore.showToast('Your help request has ended');
    // The server has ended any earlier request too.
    void sync.requestSync();
  });

  const endUnsentAction = useAction(async (recipients: Caregiver[]) => {
    if (
      !(await confirmEnd(
        'Evenkeel stops trying, and your messaging app opens so that you can tell them.',
      ))
    ) {
      return;
    }
    // The screen shows the cancellation as pending until a retry succeeds.
    help.cancelRequest(requestId).catch(() => undefined);
    await help.openComposer(recipients, COMPOSER_ALL_CLEAR_TEXT);
  });

  const deleteAction = useAction(async () => {
    const choice = await dialogs.chooseAction({
      title: 'Delete help request?',
      message: 'It will be removed from your diary.',
      actions: [{ label: 'Delete', isDestructive: true }],
    });
    if (!choice) return;
    await deleteHelpRequest(requestId);
    navigation.goBack();
  });

  return {
    undoRequest: undoAction.run,
    endSentRequest: endSentAction.run,
    endUnsentRequest: endUnsentAction.run,
    deleteRequest: deleteAction.run,
  };
}
