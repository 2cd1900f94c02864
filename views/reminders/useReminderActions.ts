// Completes, reopens and snoozes a reminder, and confirms the result.

import type { Operation } from '../../core/records/operation';
import type { Reminder } from '../../core/records/types';
import { getDueDate, SNOOZE_DAY_COUNT } from '../../core/reminders/dueDates';
import { completeReminder, reopenReminder, snoozeReminder } from '../../core/reminders/reminders';
import { useAppCore } from '../../hooks/useAppCore';
import { useCommitWithToast } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';

export const SNOOZE_LABEL = `Snooze ${SNOOZE_DAY_COUNT} days`;

/** Each action resolves to whether it was committed. */
interface ReminderActions {
  toggleCompletion: () => Promise<boolean>;
  snoozeForWeek: () => Promise<boolean>;
}

export function useReminderActions(reminder: Reminder): ReminderActions {
  const { repository, formatter, services } = useAppCore();
  const commitWithToast = useCommitWithToast();
  const showToast = useToast();

  /** If the reminder is open afterwards, a toast shows its due date after `datePrefix`. */
  async function commitAction(operation: Operation, datePrefix: string): Promise<boolean> {
    // A double tap must not complete the next occurrence too.
    const isCommitted = await commitWithToast((context) =>
      context.records.reminders.getById(reminder.id) === reminder ? operation(context) : {},
    );
    if (!isCommitted) return false;
    services.system.playHaptic();
    const changedReminder = repository.records.getValue().reminders.getById(reminder.id);
    if (changedReminder && changedReminder.status !== 'done') {
      showToast({ message: `${datePrefix} ${formatter.formatDate(getDueDate(changedReminder))}` });
    }
    return true;
  }

  return {
    toggleCompletion: () =>
      reminder.status === 'done'
        ? commitAction((context) => reopenReminder(context, reminder.id), 'Due')
        : commitAction((context) => completeReminder(context, reminder.id), 'Done. Next due'),
    snoozeForWeek: () =>
      commitAction((context) => snoozeReminder(context, reminder.id), 'Snoozed until'),
  };
}
