// Decides when the app is locked, and unlocks it through the system's authentication.

import type { Services } from '../../services';
import type { AuthenticationResult } from '../../services/authentication';
import type { FilePath } from '../../services/files';
import type { LifecycleState } from '../../services/system';
import {
  createObservable,
  type Observable,
  type Unsubscribe,
  type WritableObservable,
} from '../../utils/observable';
import { classifyWriteError } from '../storage/diskSpace';

export const LOCK_TIMEOUT_MS = 60_000;

const ENABLED_KEY = 'lockEnabled';
/** Keychain values survive an uninstall and files do not, so the flag counts only with this file. */
const INSTALLATION_MARKER_PATH = 'documents/lock/marker' satisfies FilePath;

export interface LockState {
  isEnabled: boolean;
  /** `passcodeRemoved` waits for the user to read why the lock is turning off. */
  status: 'unlocked' | 'authenticating' | 'failed' | 'passcodeRemoved';
  isInForeground: boolean;
}

/** Content is also covered outside the foreground, so that no frame of it shows on return. */
export function isContentCovered({ isEnabled, status, isInForeground }: LockState): boolean {
  return status !== 'unlocked' || (isEnabled && !isInForeground);
}

export class Lock {
  readonly wasEnabledAtLaunch: boolean;
  private readonly services: Services;
  private readonly writableState: WritableObservable<LockState>;
  private lastBackgroundAt: Date | undefined;
  private pendingPrompt: Promise<AuthenticationResult> | undefined;

  constructor(services: Services) {
    this.services = services;
    // The flag is read asynchronously. Until then, the marker alone keeps the app locked.
    const isEnabled = services.files.hasFile(INSTALLATION_MARKER_PATH);
    this.wasEnabledAtLaunch = isEnabled;
    const status = isEnabled ? 'authenticating' : 'unlocked';
    this.writableState = createObservable<LockState>({ isEnabled, status, isInForeground: true });
  }

  get state(): Observable<LockState> {
    return this.writableState;
  }

  /** Prompts if the app launched locked, and follows the lifecycle from then on. */
  startMonitoring(): Unsubscribe {
    if (this.state.getValue().status === 'authenticating') void this.unlockAtLaunch();
    return this.services.system.subscribeToLifecycle((state) => this.handleLifecycle(state));
  }

  /** Resolves at once if the content is visible, and otherwise when it next is. */
  waitUntilUncovered(): Promise<void> {
    return new Promise((resolve) => {
      const resolveIfUncovered = (): void => {
        if (isContentCovered(this.state.getValue())) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.state.subscribe(resolveIfUncovered);
      resolveIfUncovered();
    });
  }

  async requestUnlock(): Promise<void> {
    this.updateState({ status: 'authenticating' });
    const result = await this.promptOwner('Unlock Vitrine');
    if (result === 'success') this.updateState({ status: 'unlocked' });
    else this.updateState({ status: result === 'noPasscode' ? 'passcodeRemoved' : 'failed' });
  }

  /** Turns the lock off, since a phone without a passcode can never authenticate its owner. */
  async acceptPasscodeRemoval(): Promise<void> {
    // If the flag cannot be cleared, the next launch explains it again.
    await this.storeEnabledFlag(false).catch(() => undefined);
    this.updateState({ isEnabled: false, status: 'unlocked' });
  }

  /** Resolves to `success` if the setting changed. Rejects if it cannot be stored. */
  async setEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    const result = await this.promptOwner(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
    const isAllowed = result === 'success' || (result === 'noPasscode' && !isEnabled);
    if (!isAllowed) return result;
    await this.storeEnabledFlag(isEnabled);
    this.updateState({ isEnabled });
    return 'success';
  }

  private async unlockAtLaunch(): Promise<void> {
    // An unreadable flag, as while the phone itself is locked, never counts as an absent one.
    const isEnabled = await this.services.secureStore.getString(ENABLED_KEY).then(
      (flag) => flag !== null,
      () => true,
    );
    if (isEnabled) await this.requestUnlock();
    else this.updateState({ isEnabled: false, status: 'unlocked' });
  }

  private handleLifecycle(lifecycleState: LifecycleState): void {
    const now = this.services.clock.getNow();
    // The iOS prompt itself causes `inactive`, so only `background` starts the timeout.
    if (lifecycleState === 'background') this.lastBackgroundAt ??= now;

    if (lifecycleState === 'active' && this.lastBackgroundAt) {
      const elapsedMs = now.getTime() - this.lastBackgroundAt.getTime();
      this.lastBackgroundAt = undefined;
      // A negative duration means that the clock was set backwards.
      const hasTimedOut = elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
      if (hasTimedOut && this.state.getValue().isEnabled) void this.requestUnlock();
    }
    this.updateState({ isInForeground: lifecycleState === 'active' });
  }

  /** Joins a prompt that is already open, because Android cancels overlapping ones. */
  private async promptOwner(promptMessage: string): Promise<AuthenticationResult> {
    this.pendingPrompt ??= this.services.authentication
      .authenticateOwner(promptMessage)
      .catch(() => 'failure' as const);
    const result = await this.pendingPrompt;
    this.pendingPrompt = undefined;
    // Android's passcode screen puts the app in the background, and that time must not lock it again.
    if (result === 'success') this.lastBackgroundAt = undefined;
    return result;
  }

  private async storeEnabledFlag(isEnabled: boolean): Promise<void> {
    const { files, secureStore } = this.services;
    try {
      if (isEnabled) {
        files.writeText(INSTALLATION_MARKER_PATH, '1');
        await secureStore.setString(ENABLED_KEY, 'true');
      } else {
        await secureStore.remove(ENABLED_KEY);
        files.deleteFile(INSTALLATION_MARKER_PATH);
      }
    } catch (error) {
      throw classifyWriteError(files, error);
    }
  }

  private updateState(changes: Partial<LockState>): void {
    this.writableState.setValue({ ...this.state.getValue(), ...changes });
  }
}
