import { buildCollection, buildItem, buildReminder } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { setTimeZone } from '../../dev/testing/timeZone';
import { addDays, createDueAt } from './dueDates';
import { reconcileNotifications } from './reconcileNotifications';

async function setUpReconciliation(dataset) {
  const { services, getRecords } = await createTestCore({ dataset });
  const { notifications, clock } = services;
  notifications.permission = 'granted';

  async function getReconciledRequests(isLockEnabled = false) {
    const context = { records: getRecords(), now: clock.getNow(), isLockEnabled };
    await reconcileNotifications(notifications, context);
    return [...notifications.scheduledById.values()];
  }
  return { notifications, clock, getReconciledRequests };
}

function buildDailyReminders(reminderCount) {
  return Array.from({ length: reminderCount }, (_, index) =>
    buildReminder({ dueAt: createDueAt(addDays('2027-01-12', index)) }),
  ).reverse();
}

test('names the reminder and its linked item', async () => {
  const item = buildItem({ title: 'Sapphire ring' });
  const reminders = [buildReminder({ itemId: item.id })];
  const { getReconciledRequests } = await setUpReconciliation({
    collections: [buildCollection()],
    items: [item],
    reminders,
  });

  expect(await getReconciledRequests()).toMatchObject([
    { title: 'Renew valuables policy', body: 'Insurance renewal · Sapphire ring' },
  ]);
});

test('replaces the text with one that names nothing when the lock is turned on', async () => {
  const { getReconciledRequests } = await setUpReconciliation({ reminders: [buildReminder()] });
  await getReconciledRequests(false);

  expect(JSON.stringify(await getReconciledRequests(true))).not.toContain('valuables');
});

test('schedules a snoozed reminder on its snooze date', async () => {
  const reminders = [buildReminder({ status: 'snoozed', snoozedUntil: '2027-02-08' })];
  const { getReconciledRequests } = await setUpReconciliation({ reminders });

  expect(await getReconciledRequests()).toMatchObject([{ date: '2027-02-08' }]);
});

test('schedules nothing for a completed reminder', async () => {
  const { getReconciledRequests } = await setUpReconciliation({
    reminders: [buildReminder({ status: 'done' })],
  });

  expect(await getReconciledRequests()).toEqual([]);
});

test('schedules the earliest 60 of 100 reminders', async () => {
  const { getReconciledRequests } = await setUpReconciliation({
    reminders: buildDailyReminders(100),
  });

  const dates = (await getReconciledRequests()).map(({ date }) => date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, '2027-01-12', '2027-03-12']);
});

test('schedules later reminders once earlier ones have passed', async () => {
  const { clock, getReconciledRequests } = await setUpReconciliation({
    reminders: buildDailyReminders(100),
  });
  await getReconciledRequests();

  clock.setNow(new Date(2027, 0, 21, 12));
  const dates = (await getReconciledRequests()).map(({ date }) => date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, '2027-01-22', '2027-03-22']);
});

test('makes no scheduling call when nothing changed', async () => {
  const { notifications, getReconciledRequests } = await setUpReconciliation({
    reminders: buildDailyReminders(100),
  });
  await getReconciledRequests();
  notifications.schedulingCallCount = 0;

  await getReconciledRequests();

  expect(notifications.schedulingCallCount).toBe(0);
});

test('schedules again after travel to another time zone', async () => {
  setTimeZone('Europe/Berlin');
  const { notifications, getReconciledRequests } = await setUpReconciliation({
    reminders: [buildReminder()],
  });
  await getReconciledRequests();

  setTimeZone('America/Los_Angeles');
  await getReconciledRequests();

  expect(notifications.schedulingCallCount).toBe(2);
});

describe.each([
  ['America/Los_Angeles', '2027-02-01T17:00:00Z'],
  ['Europe/Berlin', '2027-02-01T08:00:00Z'],
  ['Pacific/Auckland', '2027-01-31T20:00:00Z'],
])('in %s', (timeZone, dueInstant) => {
  beforeEach(() => setTimeZone(timeZone));

  test('schedules a reminder a minute before 9:00 on its due date', async () => {
    const { clock, getReconciledRequests } = await setUpReconciliation({
      reminders: [buildReminder()],
    });
    clock.setNow(new Date(Date.parse(dueInstant) - 60_000));

    expect(await getReconciledRequests()).toMatchObject([{ date: '2027-02-01', hour: 9 }]);
  });

  test('skips a reminder a minute after 9:00 on its due date', async () => {
    const { clock, getReconciledRequests } = await setUpReconciliation({
      reminders: [buildReminder()],
    });
    clock.setNow(new Date(Date.parse(dueInstant) + 60_000));

    expect(await getReconciledRequests()).toEqual([]);
  });
});
