// One event of the timeline: its icon on the connecting line, and its card.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Badge } from '../../../components/Badge';
import { Card, Separator } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getEventChoice } from '../../../core/records/eventForm';
import { getEventTitle } from '../../../core/records/events';
import type { TimelineEntry } from '../../../core/records/itemRecords';
import { useFormatter } from '../../../hooks/useAppCore';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinDetails } from '../../../utils/text';
import { CHOICE_APPEARANCES } from '../../eventEditor/choiceAppearances';
import { PhotoGrid } from '../PhotoGrid';

const DOCUMENT_SIZE = { width: 48, height: 60 };

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
}

export function TimelineRow({ entry, isLast }: TimelineRowProps): ReactElement {
  const { event, documents } = entry;
  const navigation = useAppNavigation();

  return (
    <XStack gap={12}>
      <View paddingTop={6} gap={6} alignItems="center">
        <IconTile {...CHOICE_APPEARANCES[getEventChoice(event)]} />
        {!isLast && <View flex={1} width={2} borderRadius="$full" backgroundColor="$border" />}
      </View>
      {/* The card's buttons are siblings, because screen readers cannot reach a nested one. */}
      <Card flex={1} marginBottom={12}>
        <Touchable
          accessibilityHint="Edits this event"
          onPress={() =>
            navigation.navigate('EventEditor', { itemId: event.itemId, eventId: event.id })
          }
        >
          <EventSummary entry={entry} />
        </Touchable>
        {documents.length > 0 && (
          <View paddingHorizontal={16} paddingBottom={14} marginTop={-4}>
            <PhotoGrid photos={documents} thumbnailSize={DOCUMENT_SIZE} />
          </View>
        )}
        {event.type === 'lost' && (
          <>
            <Separator />
            <Row
              title="Loss report"
              onPress={() => navigation.navigate('LossReport', { lossEventId: event.id })}
            />
          </>
        )}
      </Card>
    </XStack>
  );
}

function EventSummary({ entry: { event, linkedValue } }: { entry: TimelineEntry }): ReactElement {
  const { formatDate, formatMoney } = useFormatter();
  const { amountCents, currency } = event;
  const details = joinDetails([event.counterparty, event.location]);

  return (
    <View paddingHorizontal={16} paddingVertical={14} gap={6}>
      <View gap={2}>
        <XStack columnGap={12} flexWrap="wrap" alignItems="center" justifyContent="space-between">
          <Text weight="semibold" style={{ maxWidth: '100%' }}>
            {getEventTitle(event)}
          </Text>
          <Text variant="caption" isSecondary>
            {formatDate(event.date)}
          </Text>
        </XStack>
        {details !== '' && (
          <Text fontSize={14} isSecondary>
            {details}
          </Text>
        )}
      </View>
      {linkedValue && <Badge label={formatMoney(linkedValue)} tint="violet" />}
      {amountCents !== null && currency !== null && (
        <Badge label={`Sale price ${formatMoney({ amountCents, currency })}`} tint="gray" />
      )}
      {event.notes !== null && <Text fontSize={14}>{event.notes}</Text>}
      {event.reference !== null && (
        <Text fontSize={14} weight="medium">
          Police reference: {event.reference}
        </Text>
      )}
    </View>
  );
}
