// The Reminders tab.

import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'tamagui';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionTitle } from '../../components/Group';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListCell } from '../../components/ListCell';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SCREEN_MARGIN } from '../../constants/layout';
import type { Reminder } from '../../core/records/types';
import { groupReminders, type ReminderSection } from '../../core/reminders/sections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { PermissionBanner } from './PermissionBanner';
import { ReminderRow } from './ReminderRow';

interface ListEntry {
  reminder: Reminder;
  /** Set on the first reminder of a section. */
  sectionTitle: string | undefined;
  isLast: boolean;
}

export function RemindersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const reminders = useRecords().reminders.getAll();
  const today = useToday();
  const entries = useMemo(
    () => groupReminders(reminders, today).flatMap(createEntries),
    [reminders, today],
  );
  const addReminder = (): void => navigation.navigate('ReminderEditor');

  return (
    <Screen>
      <TabHeader
        title="Reminders"
        trailing={
          <IconButton
            icon="add"
            label="New reminder"
            background="accentSoft"
            onPress={addReminder}
          />
        }
      />
      <PermissionBanner hasReminders={reminders.length > 0} />
      {entries.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="notifications-outline"
            title="No reminders yet"
            message="Get a notification at 9:00 on the day a policy renews or an appraisal needs refreshing."
          >
            <Button label="Add reminder" icon="add" onPress={addReminder} />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ reminder }) => reminder.id}
          renderItem={({ item: entry }) => <ReminderCell {...entry} />}
          // Otherwise the list would follow a completed reminder to its new section.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 }}
        />
      )}
    </Screen>
  );
}

function createEntries({ title, reminders }: ReminderSection): ListEntry[] {
  return reminders.map((reminder, index) => ({
    reminder,
    sectionTitle: index === 0 ? title : undefined,
    isLast: index === reminders.length - 1,
  }));
}

function ReminderCell({ reminder, sectionTitle, isLast }: ListEntry): ReactElement {
  return (
    <View paddingBottom={isLast ? 16 : 0}>
      {sectionTitle !== undefined && (
        <View paddingTop={4} paddingBottom={8}>
          <SectionTitle>{sectionTitle}</SectionTitle>
        </View>
      )}
      <ListCell isFirst={sectionTitle !== undefined} isLast={isLast}>
        <ReminderRow reminder={reminder} />
      </ListCell>
    </View>
  );
}
