// The open reminders that are linked to the item.

import type { ReactElement } from 'react';

import { Group } from '../../../components/Group';
import { Row } from '../../../components/Row';
import type { Reminder } from '../../../core/records/types';
import { getDueDate } from '../../../core/reminders/dueDates';
import { useFormatter } from '../../../hooks/useAppCore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useToday';

export function ItemReminders({ reminders }: { reminders: readonly Reminder[] }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();

  return (
    <Group title="Reminders">
      {reminders.map((reminder) => {
        const dueDate = getDueDate(reminder);
        const isOverdue = dueDate < today;
        return (
          <Row
            key={reminder.id}
            title={reminder.title}
            subtitle={`${isOverdue ? 'Overdue since' : 'Due'} ${formatDate(dueDate)}`}
            icon="notifications-outline"
            tint={isOverdue ? 'red' : 'blue'}
            onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
          />
        );
      })}
    </Group>
  );
}
