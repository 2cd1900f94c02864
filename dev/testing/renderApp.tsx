// Renders the whole app on fake services, and drives it as a user does.

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';

import { App } from '../../app/App';
import { createAppCore } from '../../core/appCore';
import type { FakeServices } from '../fakes/createFakeServices';
import { DialogHost } from '../fakes/DialogHost';
import { createTestServices, type TestOptions } from './createTestCore';

/** Longer than any screen or sheet transition. */
const TRANSITION_MS = 700;

jest.useFakeTimers();
configure({ asyncUtilTimeout: 10_000 });
// The photo strip's auto-scroll needs a native view handle, which the preset's mock does not return.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

export async function renderApp(options: TestOptions = {}) {
  const services = createTestServices(options);
  await launchApp(services);
  return services;
}

/** Launches the app on `services`. After `screen.unmount()`, this is a cold relaunch. */
export async function launchApp(services: FakeServices) {
  render(
    <DialogHost dialogs={services.dialogs}>
      <App services={services} />
    </DialogHost>,
  );
  await advanceTime();
}

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = TRANSITION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the visible control with the accessible name `name`, and waits for the result. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** React Navigation gives a tab the role `button` on iOS. */
export function openTab(name: 'Collections' | 'Reminders' | 'Settings') {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function toggleSwitch(name: string | RegExp) {
  const switchControl = await screen.findByLabelText(name);
  fireEvent(switchControl, 'valueChange', !(switchControl.props.value ?? switchControl.props.on));
  await advanceTime();
}

/** Opens the select field labelled `label` and chooses the option named `optionName`. */
export async function chooseOption(label: string, optionName: string | RegExp) {
  await pressControl(new RegExp(`^${label}, `));
  await pressControl(optionName, 'radio');
}

/** Returns the records that a relaunch would load. */
export function readStoredRecords(services: FakeServices) {
  return createAppCore(services).repository.records.getValue();
}
