import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { yieldToEventLoop } from '../../utils/async';
import { isContentCovered, Lock } from './Lock';

async function launchLock(services) {
  const lock = new Lock(services);
  lock.startMonitoring();
  await yieldToEventLoop();
  return lock;
}

/** The lock is on and unlocked, and every later prompt fails. */
async function setUpEnabledLock() {
  const services = createFakeServices();
  const lock = await launchLock(services);
  await lock.setEnabled(true);
  Object.assign(services.authentication, { result: 'failure', promptCount: 0 });
  return { services, lock, getState: lock.state.getValue };
}

async function simulateInactivity({ system, clock }, durationMs, lifecycleState = 'background') {
  system.setLifecycleState(lifecycleState);
  clock.advanceBy(durationMs);
  system.setLifecycleState('active');
  await yieldToEventLoop();
}

test.each([
  ['stays unlocked after 59 s in the background', 59_000, 'unlocked'],
  ['locks after 61 s in the background', 61_000, 'failed'],
  ['locks when the clock was set backwards', -5000, 'failed'],
])('%s', async (_title, durationMs, expectedStatus) => {
  const { services, getState } = await setUpEnabledLock();

  await simulateInactivity(services, durationMs);

  expect(getState().status).toBe(expectedStatus);
});

test('does not count time spent inactive', async () => {
  const { services, getState } = await setUpEnabledLock();

  await simulateInactivity(services, 120_000, 'inactive');

  expect(getState().status).toBe('unlocked');
});

test('never locks while it is off', async () => {
  const services = createFakeServices();
  await launchLock(services);

  await simulateInactivity(services, 120_000);

  expect(services.authentication.promptCount).toBe(0);
});

test('covers the content in every state between leaving and a failed prompt', async () => {
  const { services, lock, getState } = await setUpEnabledLock();
  const coverStates = new Set();
  lock.state.subscribe(() => coverStates.add(isContentCovered(getState())));

  await simulateInactivity(services, 61_000);

  expect([...coverStates]).toEqual([true]);
});

test('does not prompt again when a failed prompt returns the app to the foreground', async () => {
  const { services } = await setUpEnabledLock();
  await simulateInactivity(services, 61_000);

  await simulateInactivity(services, 2000);

  expect(services.authentication.promptCount).toBe(1);
});

test('stays unlocked after a slow success on the Android passcode screen', async () => {
  const { services, lock, getState } = await setUpEnabledLock();
  services.authentication.result = 'success';
  services.system.setLifecycleState('background');
  services.clock.advanceBy(90_000);
  await lock.requestUnlock();

  services.system.setLifecycleState('active');

  expect(getState().status).toBe('unlocked');
});

test('shows one prompt for overlapping requests', async () => {
  const { services, lock } = await setUpEnabledLock();

  await Promise.all([lock.requestUnlock(), lock.requestUnlock()]);

  expect(services.authentication.promptCount).toBe(1);
});

test('treats an error from the prompt as a failure', async () => {
  const { services, lock, getState } = await setUpEnabledLock();
  services.authentication.authenticateOwner = () => Promise.reject(new Error('Native failure'));

  await lock.requestUnlock();

  expect(getState().status).toBe('failed');
});

test('is locked from its construction at launch', async () => {
  const { services } = await setUpEnabledLock();

  expect(isContentCovered(new Lock(services).state.getValue())).toBe(true);
});

test('stays locked at launch while the flag is unreadable', async () => {
  const { services } = await setUpEnabledLock();
  services.secureStore.getString = () => Promise.reject(new Error('Device is locked'));

  const lock = await launchLock(services);

  expect(lock.state.getValue().status).toBe('failed');
});

test('ignores a flag that survived an uninstall', async () => {
  const { services } = await setUpEnabledLock();
  services.files.contents.clear();

  const lock = await launchLock(services);

  expect(lock.state.getValue()).toMatchObject({ isEnabled: false, status: 'unlocked' });
});

test('stays off after it was turned off and the app relaunched', async () => {
  const { services, lock } = await setUpEnabledLock();
  services.authentication.result = 'success';
  await lock.setEnabled(false);

  const relaunchedLock = await launchLock(services);

  expect(relaunchedLock.state.getValue().isEnabled).toBe(false);
});

test('resolves waitUntilUncovered only after unlocking', async () => {
  const { services, lock, getState } = await setUpEnabledLock();
  await simulateInactivity(services, 61_000);
  const statusAtResolution = lock.waitUntilUncovered().then(() => getState().status);
  await yieldToEventLoop();

  services.authentication.result = 'success';
  await lock.requestUnlock();

  expect(await statusAtResolution).toBe('unlocked');
});
