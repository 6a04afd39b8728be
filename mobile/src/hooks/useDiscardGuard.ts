import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';

const DISCARD = { label: 'Discard', isDestructive: true };
const CHANGES_DIALOG = {
  title: 'Discard your changes?',
  message: "What you entered here won't be saved.",
  actions: [DISCARD],
};
const DRAFT_DIALOG = {
  title: 'Log this later?',
  message: 'Its time and duration can wait for you on Home.',
  actions: [DISCARD, { label: 'Log later' }],
};

/** Asks before a changed form or a draft is left. Returns the function that lets the next exit through. */
export function useDiscardGuard(hasChanges: boolean, onDiscardDraft?: () => void): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges || !!onDiscardDraft, async ({ data }) => {
    if (!isExitAllowed.current) {
      const choice = await dialogs.chooseAction({
        ...(onDiscardDraft ? DRAFT_DIALOG : CHANGES_DIALOG),
        cancelLabel: 'Keep editing',
      });
      if (!choice) return;
      if (choice === DISCARD.label) onDiscardDraft?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isExitAllowed.current = true;
  };
}
