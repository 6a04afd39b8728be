import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Asks before a changed form is left. Returns the function that lets the next exit through. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const { dialogs } = useServices().platform;
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isExitAllowed.current) {
      const choice = await dialogs.chooseAction({
        title: 'Discard your changes?',
        message: "What you entered here won't be saved.",
        actions: [{ label: 'Discard', isDestructive: true }],
        cancelLabel: 'Keep editing',
      });
      if (!choice) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isExitAllowed.current = true;
  };
}
