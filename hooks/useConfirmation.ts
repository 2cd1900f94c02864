// Asks a yes-or-no question in a system dialog.

import { useCallback } from 'react';

import { useServices } from './useServices';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) => {
      const choices = [{ value: 'confirm', label: confirmLabel, isDestructive }];
      return (await dialogs.showDialog({ title, message, choices, cancelLabel })) !== null;
    },
    [dialogs],
  );
}
