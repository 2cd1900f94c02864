// Adapts the local device-privacy module.

import { DevicePrivacy } from '../../modules/device-privacy';
import type { Privacy } from '../privacy';
import { cancelOpenDialog } from './dialogs';

export const devicePrivacy: Privacy = {
  excludeFromBackup: () => DevicePrivacy.excludeFromBackup(),
  setAppSwitcherProtection: (isEnabled) => DevicePrivacy.setAppSwitcherProtection(isEnabled),
  async dismissSystemDialogs() {
    await DevicePrivacy.dismissSystemDialogs();
    cancelOpenDialog();
  },
};
