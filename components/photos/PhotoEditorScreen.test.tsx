import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../dev/data/builders';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { buildItemDataset, suspendImageProcessing } from '../../dev/testing/editorFixtures';
import { addImages, readStoredImages } from '../../dev/testing/editors';
import { simulateBackgroundInterval } from '../../dev/testing/lifecycle';
import {
  advanceTime,
  openTab,
  pressControl,
  readStoredRecords,
  renderApp,
  toggleSwitch,
  typeText,
} from '../../dev/testing/renderApp';

const ACQUIRED_EVENT = buildEvent({ type: 'acquired', date: '2020', notes: 'Lot 12' });

async function openItemWithLock() {
  const dataset = buildItemDataset(
    { acquiredOn: ACQUIRED_EVENT.date, acquiredEventId: ACQUIRED_EVENT.id },
    { events: [ACQUIRED_EVENT] },
  );
  const services = await renderApp({ dataset });
  await openTab('Settings');
  await toggleSwitch('App lock');
  await openTab('Collections');
  await pressControl(/^Watches/);
  await pressControl(/^Field chronograph/);
  return services;
}

async function lockApp(services: FakeServices) {
  services.authentication.result = 'failure';
  await simulateBackgroundInterval(services, 120_000);
}

async function unlockApp(services: FakeServices) {
  services.authentication.result = 'success';
  await pressControl('Retry');
}

async function openAcquiredEvent() {
  await pressControl('Timeline', 'tab');
  await pressControl(/^Acquired/);
}

test.each([
  ['Item Editor', () => pressControl('Edit'), 'Add photos'],
  ['Event Editor', openAcquiredEvent, 'Add documents'],
])('a save that ends behind the lock closes the %s', async (_name, openEditor, addLabel) => {
  const services = await openItemWithLock();
  await openEditor();
  const resumeProcessing = suspendImageProcessing(services);
  await addImages(services, ['a.jpg'], addLabel);
  await pressControl('Save');
  await lockApp(services);

  resumeProcessing();
  await advanceTime();
  await unlockApp(services);

  expect(readStoredImages(services)).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Field chronograph' })).toBeOnTheScreen();
});

describe('a question that a waiting save asks behind the lock', () => {
  async function finishIntakeWhileLocked() {
    const services = await openItemWithLock();
    await pressControl('Edit');
    await typeText('Acquisition date', '');
    const resumeProcessing = suspendImageProcessing(services);
    await addImages(services, ['a.jpg']);
    await pressControl('Save');
    await lockApp(services);
    resumeProcessing();
    await advanceTime();
    return services;
  }

  test('does not show above the Lock Gate', async () => {
    await finishIntakeWhileLocked();

    expect(screen.queryByText('Remove the acquisition date?')).toBeNull();
  });

  test('is answered after unlocking', async () => {
    const services = await finishIntakeWhileLocked();
    await unlockApp(services);

    await pressControl('Remove');

    expect(readStoredRecords(services).items.getAll()).toMatchObject([{ acquiredOn: null }]);
  });
});

describe('after the lock dismissed its question', () => {
  test('the removal of an acquisition date can be repeated', async () => {
    const services = await openItemWithLock();
    await pressControl('Edit');
    await typeText('Acquisition date', '');
    await pressControl('Save');
    await lockApp(services);
    await unlockApp(services);

    await pressControl('Save');
    await pressControl('Remove');

    expect(readStoredRecords(services).items.getAll()).toMatchObject([{ acquiredOn: null }]);
  });

  test('an early sale can be corrected and saved', async () => {
    const services = await openItemWithLock();
    await pressControl('More');
    await pressControl('Mark sold');
    await typeText('Date', '1998');
    await pressControl('Save');
    await lockApp(services);
    await unlockApp(services);

    await typeText('Date', '2024');
    await pressControl('Save');

    expect(readStoredRecords(services).items.getAll()).toMatchObject([{ status: 'sold' }]);
  });

  test('the deletion of an event can be repeated', async () => {
    const services = await openItemWithLock();
    await openAcquiredEvent();
    await pressControl('Delete event');
    await lockApp(services);
    await unlockApp(services);

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(readStoredRecords(services).events.getAll()).toEqual([]);
  });
});
