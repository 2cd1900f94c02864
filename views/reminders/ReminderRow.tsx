// One reminder in the list, with its controls to complete and snooze it.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Chip } from '../../components/Chip';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Reminder } from '../../core/records/types';
import {
  describeDueDate,
  describeRepeat,
  describeSubject,
} from '../../core/reminders/descriptions';
import { getDueDate } from '../../core/reminders/dueDates';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/text';
import { DateTile } from './DateTile';
import { SNOOZE_LABEL, useReminderActions } from './useReminderActions';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const subject = describeSubject(useRecords(), reminder);
  const { toggleCompletion, snoozeForWeek } = useReminderActions(reminder);

  const dueDate = getDueDate(reminder);
  const isDone = reminder.status === 'done';
  const isOverdue = !isDone && dueDate < today;
  const canSnooze = !isDone && dueDate <= today;
  const openTint = isOverdue ? 'red' : 'accent';
  const timing = joinDetails([
    isDone ? `Was due ${formatDate(dueDate)}` : describeDueDate(dueDate, today),
    reminder.status === 'snoozed' && 'Snoozed',
    describeRepeat(reminder),
  ]);

  return (
    <View>
      <XStack alignItems="center">
        <Touchable
          aria-label={[reminder.title, subject, formatDate(dueDate), timing].join(', ')}
          onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
          style={{ flex: 1 }}
        >
          <XStack
            paddingLeft={16}
            paddingTop={12}
            paddingBottom={canSnooze ? 2 : 12}
            gap={12}
            alignItems="center"
          >
            <DateTile date={dueDate} tint={isDone ? 'gray' : openTint} />
            <View flex={1} gap={1}>
              <Text variant="label" weight="semibold" isSecondary={isDone} numberOfLines={2}>
                {reminder.title}
              </Text>
              <Text variant="caption" isSecondary numberOfLines={2}>
                {subject}
              </Text>
              <Text variant="caption" color={isOverdue ? '$red' : '$textSecondary'}>
                {timing}
              </Text>
            </View>
          </XStack>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={`Done: ${reminder.title}`}
          onPress={toggleCompletion}
          style={{ padding: 16 }}
        >
          <SelectionMark isSelected={isDone} />
        </Touchable>
      </XStack>
      {canSnooze && (
        <XStack paddingLeft={74} paddingRight={16} paddingBottom={8}>
          <Chip
            label={SNOOZE_LABEL}
            icon="time-outline"
            background="fill"
            onPress={snoozeForWeek}
          />
        </XStack>
      )}
    </View>
  );
}
