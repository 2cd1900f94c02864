// Adapts expo-local-authentication.

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authentication } from '../authentication';

export const deviceAuthentication: Authentication = {
  async authenticateOwner(promptMessage) {
    // `isEnrolledAsync` would ignore a passcode without biometrics.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    const result = await authenticateAsync({ promptMessage });
    return result.success ? 'success' : 'failure';
  },
};
