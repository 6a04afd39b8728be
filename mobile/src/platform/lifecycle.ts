import { AppState, type AppStateStatus } from 'react-native';

export interface Lifecycle {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (state: AppStateStatus) => void): () => void;
}

export const nativeLifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
