// Moves the rendered app through the background and through cold launches.

import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceTime, launchApp } from './renderApp';

export async function enterBackground(services: FakeServices) {
  await act(async () => services.system.setLifecycleState('background'));
}

export async function enterForeground(services: FakeServices) {
  await act(async () => services.system.setLifecycleState('active'));
  await advanceTime();
}

export async function simulateBackgroundInterval(services: FakeServices, durationMs: number) {
  await enterBackground(services);
  services.clock.advanceBy(durationMs);
  await enterForeground(services);
}

export async function relaunchApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}
