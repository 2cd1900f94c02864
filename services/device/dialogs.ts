// Adapts React Native's `Alert`.

import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from '../dialogs';

let cancelLastDialog: (() => void) | undefined;

/** Resolves the open dialog to null. iOS calls no callback when native code closes an alert. */
export function cancelOpenDialog(): void {
  cancelLastDialog?.();
}

export const deviceDialogs: Dialogs = {
  showDialog: ({ title, message, choices, cancelLabel }) =>
    new Promise((resolve) => {
      const cancelDialog = (): void => resolve(null);
      cancelLastDialog = cancelDialog;
      const choiceButtons = choices.map(({ value, label, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...choiceButtons],
        { cancelable: true, onDismiss: cancelDialog },
      );
    }),
};
