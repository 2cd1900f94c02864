import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildReminder } from '../../dev/data/builders';
import {
  enterBackground,
  enterForeground,
  relaunchApp,
  simulateBackgroundInterval,
} from '../../dev/testing/lifecycle';
import {
  openTab,
  pressControl,
  renderApp,
  toggleSwitch,
  typeText,
} from '../../dev/testing/renderApp';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function openSettings(dataset = {}) {
  const services = await renderApp({ dataset });
  await openTab('Settings');
  return services;
}

/** The lock is on and unlocked, and every later prompt fails. */
async function renderWithLock(dataset) {
  const services = await openSettings(dataset);
  await toggleSwitch('App lock');
  services.authentication.result = 'failure';
  return services;
}

async function retryWithSuccess(services) {
  services.authentication.result = 'success';
  await pressControl('Retry');
}

async function startReminderDraft() {
  await openTab('Reminders');
  await pressControl('New reminder');
  await typeText('Title', 'Call the broker');
}

describe('setting', () => {
  test('stays off if authentication fails', async () => {
    const services = await openSettings();
    services.authentication.result = 'failure';

    await toggleSwitch('App lock');

    expect(screen.getByLabelText('App lock')).toHaveProp('value', false);
  });

  test('stays on if authentication fails', async () => {
    await renderWithLock();

    await toggleSwitch('App lock');

    expect(screen.getByLabelText('App lock')).toHaveProp('value', true);
  });

  test('explains that the phone needs a passcode', async () => {
    const services = await openSettings();
    services.authentication.result = 'noPasscode';

    await toggleSwitch('App lock');

    expect(screen.getByText('Set a passcode first')).toBeOnTheScreen();
  });

  test('protects the app switcher', async () => {
    const { privacy } = await renderWithLock();

    expect(privacy.isAppSwitcherProtected).toBe(true);
  });

  test('removes delivered notifications, which may name an item', async () => {
    const { notifications } = await openSettings({ reminders: [buildReminder()] });
    notifications.deliveredIds = ['delivered'];

    await toggleSwitch('App lock');

    expect(notifications.deliveredIds).toEqual([]);
  });
});

describe('in the background', () => {
  test('covers the content at once', async () => {
    const services = await renderWithLock();

    await enterBackground(services);

    expect(screen.getByText('Default currency', INCLUDING_HIDDEN)).not.toBeVisible();
  });

  test('closes an open dialog', async () => {
    const services = await renderWithLock();
    await startReminderDraft();
    await pressControl('Cancel');

    await enterBackground(services);

    expect(screen.queryByText('Discard your changes?', INCLUDING_HIDDEN)).toBeNull();
  });
});

describe('after the timeout', () => {
  test('Retry returns to the draft that was open', async () => {
    const services = await renderWithLock();
    await startReminderDraft();
    await simulateBackgroundInterval(services, 61_000);

    await retryWithSuccess(services);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the broker');
  });

  test('an open sheet is unreachable', async () => {
    const services = await renderWithLock();
    await pressControl(/Default currency/);

    await simulateBackgroundInterval(services, 61_000);

    expect(screen.queryByLabelText('Search currencies')).toBeNull();
  });

  test('the Android back button leaves the app', async () => {
    const services = await renderWithLock();
    const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await simulateBackgroundInterval(services, 61_000);
    platformProperty.restore();

    const [, handleBackPress] = addEventListener.mock.lastCall;
    handleBackPress();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('a tapped notification opens its reminder only after unlocking', async () => {
    const reminder = buildReminder();
    const services = await renderWithLock({ reminders: [reminder] });
    await enterBackground(services);
    services.clock.advanceBy(61_000);
    await act(async () => services.notifications.tapNotification(reminder.id));
    await enterForeground(services);
    expect(screen.queryByLabelText('Title', INCLUDING_HIDDEN)).toBeNull();

    await retryWithSuccess(services);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(reminder.title);
  });
});

describe('at a cold launch', () => {
  test('renders no screen before the first unlock', async () => {
    const services = await renderWithLock();

    await relaunchApp(services);

    expect(screen.queryAllByText('Settings', INCLUDING_HIDDEN)).toEqual([]);
  });

  test('unlocking leads to the last screen', async () => {
    const services = await renderWithLock();
    await pressControl('About Vitrine');
    await relaunchApp(services);

    await retryWithSuccess(services);

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  test('unlocking leads to the last tab', async () => {
    const services = await renderWithLock();
    await relaunchApp(services);

    await retryWithSuccess(services);

    expect(screen.getByText('Default currency')).toBeOnTheScreen();
  });

  test('a removed passcode turns the lock off and lets the owner in', async () => {
    const services = await renderWithLock();
    services.authentication.result = 'noPasscode';
    await relaunchApp(services);

    await pressControl('Continue');

    expect(screen.getByLabelText('App lock')).toHaveProp('value', false);
  });
});
