import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';

/** Shows the memo whose reminder the user has opened. */
export function useMemoNotificationLink(): void {
  const navigation = useNavigation();
  const { store } = useServices().reminders;
  const { openedMemoId } = useStore(store);
  useEffect(() => {
    if (!openedMemoId) return;
    store.setState({ openedMemoId: null });
    navigation.navigate('Memo', { memoId: openedMemoId });
  }, [navigation, openedMemoId, store]);
}
