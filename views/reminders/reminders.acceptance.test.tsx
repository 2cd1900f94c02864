import { screen } from '@testing-library/react-native';

import { buildReminder } from '../../dev/data/builders';
import { createTestServices } from '../../dev/testing/createTestCore';
import { launchApp, openTab, pressControl, typeText } from '../../dev/testing/renderApp';

async function openReminders(permission, reminders) {
  const services = createTestServices({ dataset: { reminders } });
  services.notifications.permission = permission;
  await launchApp(services);
  await openTab('Reminders');
  return services;
}

describe('acceptance 10: Reminder notification', () => {
  async function createRenewalDueTomorrow() {
    const { notifications } = await openReminders('granted', []);
    await pressControl('New reminder');
    await typeText('Due date', '2027-01-12');
    await pressControl('Save');
    return notifications;
  }

  test('a notification is scheduled for 9:00 tomorrow', async () => {
    const notifications = await createRenewalDueTomorrow();

    expect(await notifications.getScheduled()).toMatchObject([
      { title: 'Insurance renewal', date: '2027-01-12', hour: 9 },
    ]);
  });

  test('after a yearly reminder is marked done, the next one appears a year later', async () => {
    const notifications = await createRenewalDueTomorrow();

    await pressControl('Done: Insurance renewal', 'checkbox');

    expect(screen.getByRole('button', { name: /Jan 12, 2028/ })).toBeOnTheScreen();
    expect(await notifications.getScheduled()).toMatchObject([{ date: '2028-01-12', hour: 9 }]);
  });
});

test('acceptance 11: Denied notifications', async () => {
  await openReminders('denied', [buildReminder({ title: 'Renew valuables policy' })]);

  expect(screen.getByText('Notifications off – open Settings')).toBeOnTheScreen();
  expect(screen.getByText('Renew valuables policy')).toBeOnTheScreen();
});
