import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext';
import { UserFacingError } from '../services/errors';
import { useAction } from './useAction';
import { useDeleteHelpRequest } from './useHelpRequests';

interface HelpActions {
  undoRequest(): void;
  endRequest(): void;
  deleteRequest(): void;
}

/** What the buttons of the help status screen do. */
export function useHelpActions(requestId: string): HelpActions {
  const { help, platform, toastStore } = useServices();
  const navigation = useNavigation();
  const deleteHelpRequest = useDeleteHelpRequest();

  async function cancelRequest(failureMessage: string): Promise<void> {
    try {
      await help.cancelRequest(requestId);
    } catch (cause) {
      throw new UserFacingError(failureMessage, { cause });
    }
  }

  const undoAction = useAction(() =>
    cancelRequest("Couldn't undo. Your caregivers may still get the text."),
  );

  const endAction = useAction(async () => {
    const choice = await platform.dialogs.chooseAction({
      title: "Tell them you're OK?",
      message: 'Your caregivers get a text saying so, and your location link stops working.',
      actions: [{ label: "Yes, I'm OK" }],
      cancelLabel: 'I still need help',
    });
    if (!choice) return;
    await cancelRequest("Couldn't tell your caregivers yet. We'll keep trying.");
    toastStore.showToast('Your help request has ended');
  });

  const deleteAction = useAction(async () => {
    const choice = await platform.dialogs.chooseAction({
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
    endRequest: endAction.run,
    deleteRequest: deleteAction.run,
  };
}
