import { Alert } from 'react-native';

export interface DialogOptions {
  title: string;
  message: string;
  /** Android shows at most two actions beside the cancel button. */
  actions: { label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
}

export interface Dialogs {
  /** Resolves to the label of the chosen action, or to null when the dialog is cancelled. */
  chooseAction(options: DialogOptions): Promise<string | null>;
}

export const nativeDialogs: Dialogs = {
  chooseAction: ({ title, message, actions, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
          ...actions.map(({ label, isDestructive }) => ({
            text: label,
            style: isDestructive ? ('destructive' as const) : ('default' as const),
            onPress: () => resolve(label),
          })),
        ],
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    }),
};
