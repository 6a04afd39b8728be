import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'error';
}

export interface ToastStore extends StoreApi<{ message: ToastMessage | null }> {
  showToast(text: string, tone?: ToastMessage['tone']): void;
  dismissToast(): void;
}

export function createToastStore(): ToastStore {
  const store = createStore<{ message: ToastMessage | null }>(() => ({ message: null }));
  return {
    ...store,
    showToast: (text, tone = 'success') => store.setState({ message: { text, tone } }),
    dismissToast: () => store.setState({ message: null }),
  };
}
