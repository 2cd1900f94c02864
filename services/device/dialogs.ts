// Adapts React Native's `Alert`.

import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from '../dialogs';

export const deviceDialogs: Dialogs = {
  showDialog: ({ title, message, choices, cancelLabel }) =>
    new Promise((resolve) => {
      const cancelDialog = (): void => resolve(null);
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
