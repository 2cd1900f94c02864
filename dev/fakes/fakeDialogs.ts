// Dialogs that `DialogHost` draws in place of the system's alerts.

import type { DialogRequest, Dialogs } from '../../services/dialogs';
import { createObservable, type Observable } from '../../utils/observable';

export interface OpenDialog extends DialogRequest<string> {
  answerDialog: (value: string | null) => void;
}

export interface FakeDialogs extends Dialogs {
  openDialog: Observable<OpenDialog | null>;
}

export function createFakeDialogs(): FakeDialogs {
  const openDialog = createObservable<OpenDialog | null>(null);
  return {
    openDialog,
    showDialog: (request) =>
      new Promise((resolve) => {
        openDialog.setValue({
          ...request,
          answerDialog(answer) {
            openDialog.setValue(null);
            resolve(request.choices.find(({ value }) => value === answer)?.value ?? null);
          },
        });
      }),
  };
}
