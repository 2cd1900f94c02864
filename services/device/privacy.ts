// Adapts expo-screen-capture and the local device-privacy module.

import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { DevicePrivacy } from '../../modules/device-privacy';
import type { Privacy } from '../privacy';

const MAX_BLUR_INTENSITY = 1;

export const devicePrivacy: Privacy = {
  excludeFromBackup: () => DevicePrivacy.excludeFromBackup(),
  dismissSystemDialogs: () => DevicePrivacy.dismissSystemDialogs(),

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android's secure window flag also blocks screenshots.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
