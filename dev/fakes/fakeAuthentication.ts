// An authentication prompt with a preset result.

import type { Authentication, AuthenticationResult } from '../../services/authentication';

export interface FakeAuthentication extends Authentication {
  result: AuthenticationResult;
  promptCount: number;
}

export function createFakeAuthentication(): FakeAuthentication {
  const authentication: FakeAuthentication = {
    result: 'success',
    promptCount: 0,
    async authenticateOwner() {
      authentication.promptCount += 1;
      return authentication.result;
    },
  };
  return authentication;
}
