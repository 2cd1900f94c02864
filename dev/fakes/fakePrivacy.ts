// Records the privacy settings that the app applies.

import type { Privacy } from '../../services/privacy';
import type { FakeDialogs } from './fakeDialogs';

export interface FakePrivacy extends Privacy {
  isExcludedFromBackup: boolean;
  isAppSwitcherProtected: boolean;
}

export function createFakePrivacy(dialogs: FakeDialogs): FakePrivacy {
  const privacy: FakePrivacy = {
    isExcludedFromBackup: false,
    isAppSwitcherProtected: false,
    excludeFromBackup() {
      privacy.isExcludedFromBackup = true;
    },
    async setAppSwitcherProtection(isEnabled) {
      privacy.isAppSwitcherProtected = isEnabled;
    },
    dismissSystemDialogs: async () => dialogs.openDialog.getValue()?.answerDialog(null),
  };
  return privacy;
}
