// Suggests an export after a large import, or when changes have long gone without one.

import { type ReactElement, useMemo } from 'react';
import { View, XStack } from 'tamagui';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  EXPORT_INTERVAL_DAYS,
  type ExportNoticeReason,
  getExportNoticeReason,
} from '../../core/backup/exportHistory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordsWhileFocused } from '../../hooks/useRecordsWhileFocused';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { getLocalNoon } from '../../utils/calendarDates';
import { useExportHistory } from './useExportHistory';

const MESSAGES: Record<ExportNoticeReason, string> = {
  largeImport: 'Many new items aren’t in an export yet.',
  overdueChanges: `Changes from over ${EXPORT_INTERVAL_DAYS} days ago are only on this phone.`,
};

export function ExportNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const records = useRecordsWhileFocused();
  const today = useToday();
  const { history, updateHistory } = useExportHistory();
  const reason = useMemo(
    () => getExportNoticeReason(records, history, getLocalNoon(today)),
    [records, history, today],
  );
  if (!reason) return null;

  return (
    <XStack alignItems="center" paddingRight={4} borderRadius="$card" backgroundColor="$blueSoft">
      <Touchable style={{ flex: 1 }} onPress={() => navigation.navigate('Export')}>
        <XStack paddingLeft={16} paddingVertical={12} gap={12} alignItems="center">
          <Icon name="share-outline" size={20} color="blue" />
          <View flex={1} gap={2}>
            <Text weight="semibold" fontSize={14} color="$blue">
              Export a backup
            </Text>
            <Text variant="caption">{MESSAGES[reason]}</Text>
          </View>
        </XStack>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss"
        color="blue"
        background={null}
        onPress={() => updateHistory({ dismissedAt: clock.getNow().toISOString() })}
      />
    </XStack>
  );
}
