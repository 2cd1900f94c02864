// The Event Editor's state, and its save.

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { EventType } from '../../constants/enums';
import type { PhotoAttachments } from '../../core/photos/PhotoAttachments';
import {
  convertToEventInput,
  createEventFormSchema,
  type EventChoice,
  type EventFormOutput,
  type EventFormValues,
  getEventChoices,
  getInitialEventValues,
} from '../../core/records/eventForm';
import { SaleBeforeAcquisitionError, saveEvent } from '../../core/records/events';
import { getEventDocuments } from '../../core/records/photos';
import type { Item, ProvenanceEvent } from '../../core/records/types';
import { ValidationError } from '../../core/records/validation';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type ConfirmationRequest, useConfirmation } from '../../hooks/useConfirmation';
import { type Editor, useEditor } from '../../hooks/useEditor';
import { usePhotoAttachments } from '../../hooks/usePhotoAttachments';
import { useToday } from '../../hooks/useToday';

export interface EventSubject {
  item: Item;
  storedEvent: ProvenanceEvent | undefined;
  /** The type that a new event starts with. */
  initialType: EventType;
}

interface EventEditorState {
  editor: Editor<EventFormValues, EventFormOutput>;
  attachments: PhotoAttachments;
  choices: readonly EventChoice[];
}

const EARLIER_OWNER_REQUEST: ConfirmationRequest = {
  title: 'This sale was before you acquired the item',
  message: 'Record it as an earlier owner? It joins the timeline, and the item stays yours.',
  confirmLabel: 'Record as earlier owner',
  cancelLabel: 'Change date',
};

export function useEventEditor({ item, storedEvent, initialType }: EventSubject): EventEditorState {
  const { repository, formatter, services, commitOperation } = useAppCore();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const today = useToday();
  const getRecords = repository.records.getValue;
  const [id] = useState(() => storedEvent?.id ?? services.system.createId());
  const [defaultValues] = useState(() => {
    const defaults = { itemId: item.id, type: initialType, date: today };
    return getInitialEventValues(getRecords(), formatter, defaults, storedEvent);
  });

  const attachments = usePhotoAttachments(() => ({
    document: getEventDocuments(getRecords(), { id, itemId: item.id }),
  }));
  const form = useForm({
    resolver: zodResolver(createEventFormSchema(formatter, today, storedEvent)),
    defaultValues,
  });

  async function submitEvent(output: EventFormOutput): Promise<void> {
    const documents = attachments.getPhotos('document');
    const input = { ...convertToEventInput(output, storedEvent), id, itemId: item.id, documents };
    try {
      await commitOperation((context) => saveEvent(context, input));
      navigation.goBack();
    } catch (error) {
      if (!(error instanceof ValidationError) || error.fieldName !== 'date') throw error;
      const isEarlierSale = error instanceof SaleBeforeAcquisitionError;
      if (isEarlierSale && (await requestConfirmation(EARLIER_OWNER_REQUEST))) {
        return submitEvent({ ...output, choice: 'earlierOwner' });
      }
      form.setError('date', { message: error.userMessage }, { shouldFocus: true });
    }
  }

  const editor = useEditor(form, submitEvent);
  return { editor, attachments, choices: getEventChoices(defaultValues.choice) };
}
