import { buildReminder } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { ValidationError } from '../records/validation';
import { completeReminder, saveReminder, snoozeReminder } from './reminders';

/** Commits each operation on `reminder` in turn. Today is 2027-01-11. */
async function applyOperations(reminder, ...operations) {
  const { core, getRecords } = await createTestCore({ dataset: { reminders: [reminder] } });
  for (const operation of operations) {
    await core.commitOperation((context) => operation(context, reminder.id));
  }
  return getRecords().reminders.getAll();
}

function createEdit(dueDate, fields) {
  return (context, id) =>
    saveReminder(context, {
      id,
      dueDate,
      fields: { ...context.records.reminders.getById(id), ...fields },
    });
}

test('completing a reminder that does not repeat marks it done', async () => {
  const reminders = await applyOperations(buildReminder(), completeReminder);

  expect(reminders).toMatchObject([{ status: 'done' }]);
});

test('completing a repeating reminder moves it on and keeps a completed copy', async () => {
  const reminder = buildReminder({
    dueAt: '2027-02-01T09:00:00',
    repeat: 'every_n_months',
    repeatMonths: 18,
  });

  expect(await applyOperations(reminder, completeReminder)).toMatchObject([
    { id: reminder.id, status: 'pending', dueAt: '2028-08-01T09:00:00' },
    { status: 'done', dueAt: '2027-02-01T09:00:00', repeat: 'none' },
  ]);
});

test('snoozing an overdue reminder counts from today', async () => {
  const [reminder] = await applyOperations(
    buildReminder({ dueAt: '2026-11-01T09:00:00' }),
    snoozeReminder,
  );

  expect(reminder).toMatchObject({ status: 'snoozed', snoozedUntil: '2027-01-18' });
});

test('snoozing a future reminder counts from its due date', async () => {
  const [reminder] = await applyOperations(
    buildReminder({ dueAt: '2027-02-01T09:00:00' }),
    snoozeReminder,
  );

  expect(reminder.snoozedUntil).toBe('2027-02-08');
});

test('snoozing does not move the recurrence', async () => {
  const yearlyReminder = buildReminder({ dueAt: '2027-01-06T09:00:00', repeat: 'yearly' });

  const [reminder] = await applyOperations(yearlyReminder, snoozeReminder, completeReminder);

  expect(reminder).toMatchObject({ dueAt: '2028-01-06T09:00:00', snoozedUntil: null });
});

test('editing the title keeps a snooze', async () => {
  const [reminder] = await applyOperations(
    buildReminder(),
    snoozeReminder,
    createEdit('2027-02-01', { title: 'Call the broker' }),
  );

  expect(reminder).toMatchObject({ title: 'Call the broker', snoozedUntil: '2027-02-08' });
});

test('editing the due date restarts the recurrence', async () => {
  const yearlyReminder = buildReminder({ repeat: 'yearly' });

  const [reminder] = await applyOperations(
    yearlyReminder,
    createEdit('2027-06-15'),
    completeReminder,
  );

  expect(reminder.dueAt).toBe('2028-06-15T09:00:00');
});

test('editing the interval counts from the current occurrence', async () => {
  const yearlyReminder = buildReminder({ repeat: 'yearly', recurrenceStartDate: '2026-02-01' });
  const edit = createEdit('2027-02-01', { repeat: 'every_n_months', repeatMonths: 5 });

  const [reminder] = await applyOperations(yearlyReminder, edit, completeReminder);

  expect(reminder.dueAt).toBe('2027-07-01T09:00:00');
});

test('refuses a monthly repeat without a number of months', async () => {
  const edit = createEdit('2027-02-01', { repeat: 'every_n_months', repeatMonths: null });

  await expect(applyOperations(buildReminder(), edit)).rejects.toThrow(/number of months/);
});

test('refuses to snooze an imported reminder past the year 9999', async () => {
  const reminder = buildReminder({ dueAt: '9999-12-31T09:00:00' });

  await expect(applyOperations(reminder, snoozeReminder)).rejects.toThrow(ValidationError);
});
