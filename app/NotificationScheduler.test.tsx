import { buildCollection, buildItem, buildPhoto, buildReminder } from '../dev/data/builders';
import { exportDataset } from '../dev/testing/backupFiles';
import {
  chooseBackupFiles,
  confirmDeleteAllData,
  confirmReplaceAll,
  openSettingsRow,
} from '../dev/testing/backupScreens';
import { createTestServices } from '../dev/testing/createTestCore';
import { simulateBackgroundInterval } from '../dev/testing/lifecycle';
import { launchApp, pressControl, typeText } from '../dev/testing/renderApp';

const collection = buildCollection();
const item = buildItem();

async function launchWithReminders() {
  const services = createTestServices({
    dataset: {
      collections: [collection],
      items: [item],
      photos: [buildPhoto({ itemId: item.id, isCover: true })],
      reminders: [
        buildReminder({ title: 'For the item', itemId: item.id }),
        buildReminder({ title: 'For the collection', collectionId: collection.id }),
        buildReminder({ title: 'Unlinked' }),
      ],
    },
  });
  services.notifications.permission = 'granted';
  await launchApp(services);
  return services;
}

function getScheduledTitles({ notifications }) {
  return [...notifications.scheduledById.values()].map(({ title }) => title).sort();
}

async function openItemMenu() {
  await pressControl(/^Watches/);
  await pressControl(/^Field chronograph/);
  await pressControl('More');
}

async function saveReminderTitled(title) {
  await pressControl('Add reminder');
  await typeText('Title', title);
  await typeText('Due date', '2027-03-01');
  await pressControl('Save');
}

test('schedules the stored reminders at launch', async () => {
  const services = await launchWithReminders();

  expect(getScheduledTitles(services)).toEqual(['For the collection', 'For the item', 'Unlinked']);
});

test('schedules lost notifications again on return to the foreground', async () => {
  const services = await launchWithReminders();
  services.notifications.scheduledById.clear();

  await simulateBackgroundInterval(services, 1000);

  expect(getScheduledTitles(services)).toHaveLength(3);
});

test('a reminder added from an item names that item', async () => {
  const { notifications } = await launchWithReminders();
  await openItemMenu();

  await saveReminderTitled('Added');

  expect(await notifications.getScheduled()).toContainEqual(
    expect.objectContaining({ title: 'Added', body: 'Appraisal refresh · Field chronograph' }),
  );
});

test('a reminder added from a collection names that collection', async () => {
  const { notifications } = await launchWithReminders();
  await pressControl(/^Watches/);
  await pressControl('More');

  await saveReminderTitled('Added');

  expect(await notifications.getScheduled()).toContainEqual(
    expect.objectContaining({ title: 'Added', body: 'Insurance renewal · Watches' }),
  );
});

test('deleting an item cancels only its notification', async () => {
  const services = await launchWithReminders();
  await openItemMenu();

  await pressControl('Delete item');
  await pressControl('Delete');

  expect(getScheduledTitles(services)).toEqual(['For the collection', 'Unlinked']);
});

test('deleting a collection cancels its notifications and those of its items', async () => {
  const services = await launchWithReminders();
  await pressControl(/^Watches/);
  await pressControl('More');
  await pressControl('Delete collection');

  await typeText('Collection name', 'Watches');
  await pressControl('Delete permanently');

  expect(getScheduledTitles(services)).toEqual(['Unlinked']);
});

test('Replace all leaves only the notifications of the imported reminders', async () => {
  const services = await launchWithReminders();
  const files = await exportDataset({ reminders: [buildReminder({ title: 'Imported' })] });
  await openSettingsRow('Import from JSON');
  await chooseBackupFiles(services, files);

  await confirmReplaceAll();

  expect(getScheduledTitles(services)).toEqual(['Imported']);
});

test('deleting all data cancels every notification', async () => {
  const services = await launchWithReminders();
  await openSettingsRow('Delete all data');

  await confirmDeleteAllData();

  expect(getScheduledTitles(services)).toEqual([]);
});
