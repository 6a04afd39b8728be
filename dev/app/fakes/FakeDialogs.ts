import type { DialogOptions, Dialogs } from '@evenkeel/mobile/platform/dialogs';
import { createStore } from 'zustand/vanilla';

interface OpenDialog extends DialogOptions {
  closeDialog(label: string | null): void;
}

/** `DialogHost` renders the open dialogs. */
export class FakeDialogs implements Dialogs {
  readonly store = createStore<{ openDialogs: OpenDialog[] }>(() => ({ openDialogs: [] }));

  chooseAction(options: DialogOptions): Promise<string | null> {
    return new Promise((resolve) => {
      const dialog: OpenDialog = {
        ...options,
        closeDialog: (label) => {
          this.store.setState(({ openDialogs }) => ({
            openDialogs: openDialogs.filter((other) => other !== dialog),
          }));
          resolve(label);
        },
      };
      this.store.setState(({ openDialogs }) => ({ openDialogs: [...openDialogs, dialog] }));
    });
  }
}
