// Adapts the local device-privacy module.

import { DevicePrivacy } from '../../modules/device-privacy';
import type { Privacy } from '../privacy';

export const devicePrivacy: Privacy = {
  excludeFromBackup: () => DevicePrivacy.excludeFromBackup(),
  setAppSwitcherProtection: (isEnabled) => DevicePrivacy.setAppSwitcherProtection(isEnabled),
  dismissSystemDialogs: () => DevicePrivacy.dismissSystemDialogs(),
};
