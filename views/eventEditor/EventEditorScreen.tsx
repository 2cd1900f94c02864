// Adds, edits or deletes one provenance event.

import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { EditorScrollView } from '../../components/form/EditorScreen';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { PhotoEditorScreen } from '../../components/photos/PhotoEditorScreen';
import { PhotoField } from '../../components/photos/PhotoField';
import type { EventType } from '../../constants/enums';
import type { ProvenanceEvent } from '../../core/records/types';
import { useAppCore } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { EventFields } from './EventFields';
import { useEventDeletion } from './useEventDeletion';
import { type EventSubject, useEventEditor } from './useEventEditor';

const NEW_EVENT_TITLES: Partial<Record<EventType, string>> = {
  sold: 'Mark sold',
  lost: 'Mark lost',
  recovered: 'Mark recovered',
};

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { itemId, eventId, type = 'serviced' } = route.params;
  const getRecords = useAppCore().repository.records.getValue;
  const [item] = useState(() => getRecords().items.getById(itemId));
  const [storedEvent] = useState(() => getRecords().events.getById(eventId));

  if (!item) return <MissingRecordScreen noun="item" />;
  if (eventId !== undefined && !storedEvent) return <MissingRecordScreen noun="event" />;
  return <EventEditor item={item} storedEvent={storedEvent} initialType={type} />;
}

function EventEditor(subject: EventSubject): ReactElement {
  const { item, storedEvent, initialType } = subject;
  const { editor, attachments, choices } = useEventEditor(subject);
  const title = storedEvent ? 'Edit event' : (NEW_EVENT_TITLES[initialType] ?? 'New event');

  return (
    <PhotoEditorScreen editor={editor} attachments={attachments} title={title}>
      <EditorScrollView>
        <EventFields
          control={editor.control}
          choices={choices}
          itemTitle={item.title}
          mirrorsAcquisition={item.acquiredEventId === (storedEvent?.id ?? null)}
        />
        <PhotoField attachments={attachments} kind="document" title="Documents" />
        {storedEvent && <DeleteButton event={storedEvent} runTask={editor.runTask} />}
      </EditorScrollView>
    </PhotoEditorScreen>
  );
}

interface DeleteButtonProps {
  event: ProvenanceEvent;
  runTask: (task: () => Promise<void>) => void;
}

function DeleteButton({ event, runTask }: DeleteButtonProps): ReactElement {
  const confirmDeletion = useEventDeletion(event);
  return (
    <Button
      label="Delete event"
      variant="destructive"
      icon="trash-outline"
      onPress={() => runTask(confirmDeletion)}
    />
  );
}
