// Adapts the clock, expo-crypto, expo-localization, expo-haptics and React Native's `AppState`.

import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { Clock, System } from '../system';

export const deviceClock: Clock = { getNow: () => new Date() };

export function createDeviceSystem(): System {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    locale: {
      languageTag,
      regionCode,
      currencyCode,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    },
    createId: randomUUID,
    subscribeToLifecycle(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
      });
      return () => subscription.remove();
    },
    openSettings: () => void Linking.openSettings(),
    // A device without a vibrator rejects the call.
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  };
}
