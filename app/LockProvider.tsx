// Covers its children with the Lock Gate. They stay mounted beneath it, so that drafts survive.

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { isContentCovered, Lock } from '../core/lock/Lock';
import { LockContext } from '../hooks/useLock';
import { useObservable } from '../hooks/useObservable';
import { useOpenSheets } from '../hooks/useOpenSheets';
import { ServicesContext, useServices } from '../hooks/useServices';
import type { Services } from '../services';
import { LockGate } from '../views/lock/LockGate';

export function LockProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [lock] = useState(() => new Lock(services));
  const [guardedServices] = useState(() => deferDialogs(services, lock));
  const state = useObservable(lock.state);
  const isLocked = state.status !== 'unlocked';
  const isCovered = isContentCovered(state);
  // At launch, no record is read or rendered before the first unlock.
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  useEffect(() => lock.startMonitoring(), [lock]);
  useSystemProtection(state.isEnabled);
  useOverlayDismissal(isLocked);

  return (
    <LockContext value={lock}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[{ flex: 1 }, isCovered && { opacity: 0, pointerEvents: 'none' }]}
      >
        <ServicesContext value={guardedServices}>{hasUnlocked && children}</ServicesContext>
      </View>
      {isCovered && <LockGate />}
    </LockContext>
  );
}

/** A task that ends behind the gate may ask a question, and a system dialog would show above it. */
function deferDialogs(services: Services, lock: Lock): Services {
  return {
    ...services,
    dialogs: {
      async showDialog(request) {
        await lock.waitUntilUncovered();
        return services.dialogs.showDialog(request);
      },
    },
  };
}

/** With the lock on, hides the app in the app switcher, including the dialogs above it. */
function useSystemProtection(isLockEnabled: boolean): void {
  const { privacy, system } = useServices();

  useEffect(() => {
    // The gate covers the content even if a native call fails.
    privacy.setAppSwitcherProtection(isLockEnabled).catch(() => undefined);
    if (!isLockEnabled) return;
    return system.subscribeToLifecycle((state) => {
      if (state === 'background') privacy.dismissSystemDialogs().catch(() => undefined);
    });
  }, [isLockEnabled, privacy, system]);
}

/** Closes what would show above the gate or take the back button from it. */
function useOverlayDismissal(isLocked: boolean): void {
  const openSheets = useOpenSheets();

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    for (const closeSheet of openSheets.getValue()) closeSheet();
  }, [isLocked, openSheets]);
}
