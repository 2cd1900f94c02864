import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCollection, buildItem, buildReminder } from '../../dev/data/builders';
import { createTestServices } from '../../dev/testing/createTestCore';
import { simulateBackgroundInterval } from '../../dev/testing/lifecycle';
import {
  advanceTime,
  chooseOption,
  launchApp,
  openTab,
  pressControl,
  readStoredRecords,
  typeText,
} from '../../dev/testing/renderApp';

async function openReminders(dataset, permission = 'granted') {
  const services = createTestServices({ dataset });
  services.notifications.permission = permission;
  await launchApp(services);
  await openTab('Reminders');
  return services;
}

async function startReminder(dueDate) {
  await pressControl('New reminder');
  await typeText('Due date', dueDate);
}

describe('list', () => {
  test('groups reminders by when they are due', async () => {
    await openReminders({
      reminders: [
        buildReminder({ status: 'done' }),
        buildReminder({ dueAt: '2027-05-14T09:00:00' }),
        buildReminder({ dueAt: '2027-01-11T09:00:00' }),
        buildReminder({ dueAt: '2027-01-10T09:00:00' }),
      ],
    });

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['Reminders', 'Overdue', 'Next 30 days', 'Later', 'Completed']);
  });

  test('snoozing an overdue reminder schedules it in 7 days', async () => {
    const { notifications } = await openReminders({
      reminders: [buildReminder({ dueAt: '2027-01-06T09:00:00' })],
    });

    await pressControl('Snooze 7 days');

    expect(await notifications.getScheduled()).toMatchObject([{ date: '2027-01-18' }]);
  });

  test('a double tap completes one occurrence', async () => {
    const reminder = buildReminder({ repeat: 'yearly' });
    const services = await openReminders({ reminders: [reminder] });
    const checkbox = screen.getByRole('checkbox');

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    await advanceTime();

    expect(readStoredRecords(services).reminders.getById(reminder.id).dueAt).toMatch(/^2028/);
  });

  test('a completed reminder can be reopened', async () => {
    const { notifications } = await openReminders({
      reminders: [buildReminder({ status: 'done' })],
    });

    await pressControl(/^Done: /, 'checkbox');

    expect(await notifications.getScheduled()).toHaveLength(1);
  });
});

describe('editor', () => {
  test('links a reminder to an item found by search', async () => {
    const item = buildItem({ title: 'Émail pocket watch' });
    const services = await openReminders({ collections: [buildCollection()], items: [item] });
    await startReminder('1 Mar 2027');

    await pressControl(/^Linked to/);
    await typeText('Search collections and items', 'email');
    await pressControl(/Émail pocket watch/, 'radio');
    await pressControl('Save');

    expect(readStoredRecords(services).reminders.getAll()).toMatchObject([
      { itemId: item.id, collectionId: null },
    ]);
  });

  test('saves a repeat of several months', async () => {
    await openReminders({});
    await startReminder('2027-03-01');

    await chooseOption('Repeat', 'Every few months');
    await typeText('Number of months', '18');
    await pressControl('Save');

    expect(screen.getByText(/Every 18 months/)).toBeOnTheScreen();
  });

  test('refuses a repeat of zero months', async () => {
    await openReminders({});
    await startReminder('2027-03-01');

    await chooseOption('Repeat', 'Every few months');
    await typeText('Number of months', '0');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number of months from 1 to 120');
  });

  test('sets the due date to today in one tap', async () => {
    await openReminders({});
    await pressControl('New reminder');

    await pressControl('Today');

    expect(screen.getByLabelText('Due date')).toHaveDisplayValue('Jan 11, 2027');
  });

  test('refuses a due date without a day', async () => {
    await openReminders({});
    await startReminder('March 2027');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the day/);
  });

  test('deleting a reminder cancels its notification', async () => {
    const { notifications } = await openReminders({ reminders: [buildReminder()] });
    await pressControl(/^Renew valuables policy/);

    await pressControl('Delete reminder');
    await pressControl('Delete');

    expect(await notifications.getScheduled()).toEqual([]);
  });
});

describe('permission', () => {
  test('is not requested before a reminder is saved', async () => {
    const { notifications } = await openReminders({}, 'undetermined');

    await startReminder('2027-03-01');

    expect(notifications.permission).toBe('undetermined');
  });

  test('is requested when the first reminder is saved, which then schedules it', async () => {
    const { notifications } = await openReminders({}, 'undetermined');
    await startReminder('2027-03-01');

    await pressControl('Save');

    expect(await notifications.getScheduled()).toMatchObject([{ date: '2027-03-01' }]);
  });

  test('counts as denied after a refusal that Android would let the app repeat', async () => {
    const { notifications } = await openReminders({}, 'undetermined');
    notifications.promptResult = 'undetermined';
    await startReminder('2027-03-01');

    await pressControl('Save');

    expect(screen.getByText('Notifications off – open Settings')).toBeOnTheScreen();
  });

  test('is offered for imported reminders', async () => {
    const { notifications } = await openReminders({ reminders: [buildReminder()] }, 'undetermined');

    await pressControl('Turn on notifications');

    expect(await notifications.getScheduled()).toHaveLength(1);
  });

  test('the denied banner opens the system settings', async () => {
    const { system } = await openReminders({}, 'denied');

    await pressControl('Notifications off – open Settings');

    expect(system.openSettingsCount).toBe(1);
  });

  test('the denied banner goes once notifications are allowed in the system settings', async () => {
    const services = await openReminders({}, 'denied');

    services.notifications.permission = 'granted';
    await simulateBackgroundInterval(services, 5000);

    expect(screen.queryByText(/Notifications off/)).toBeNull();
  });
});

describe('tapping a notification', () => {
  test('opens its reminder', async () => {
    const reminder = buildReminder({ title: 'Call the broker' });
    const { notifications } = await openReminders({ reminders: [reminder] });

    await act(async () => notifications.tapNotification(reminder.id));
    await advanceTime();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the broker');
  });

  test('opens its reminder at a cold launch', async () => {
    const reminder = buildReminder({ title: 'Call the broker' });
    const services = createTestServices({ dataset: { reminders: [reminder] } });
    services.notifications.tapNotification(reminder.id);

    await launchApp(services);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the broker');
  });
});
