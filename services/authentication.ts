// Biometric authentication with the device passcode as fallback.

/** `noPasscode` means that the device has no screen lock, so authentication can never succeed. */
export type AuthenticationResult = 'success' | 'failure' | 'noPasscode';

export interface Authentication {
  /** Calls must not overlap. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
}
