// Deletes an event after a question that names the consequences.

import type { ItemStatus } from '../../constants/enums';
import { deleteEvent, type DeletionEffects, getDeletionEffects } from '../../core/records/events';
import type { ProvenanceEvent } from '../../core/records/types';
import { useAppCore } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DialogChoice } from '../../services/dialogs';
import type { Formatter } from '../../utils/formatter';

type Answer = 'keepValue' | 'deleteAll';

const PLAIN_CHOICES: DialogChoice<Answer>[] = [
  { value: 'deleteAll', label: 'Delete', isDestructive: true },
];
const LINKED_VALUE_CHOICES: DialogChoice<Answer>[] = [
  { value: 'keepValue', label: 'Delete, keep value' },
  { value: 'deleteAll', label: 'Delete both', isDestructive: true },
];

const STATUS_MESSAGES: Record<ItemStatus, string> = {
  owned: 'The item is marked as owned again and returns to your totals.',
  lost: 'The item is marked as lost or stolen again.',
  sold: 'The item is marked as sold.',
};

/** Returns a task that asks, deletes `event` and leaves the screen. */
export function useEventDeletion(event: ProvenanceEvent): () => Promise<void> {
  const { repository, formatter, services, commitOperation } = useAppCore();
  const navigation = useAppNavigation();

  return async () => {
    const effects = getDeletionEffects(repository.records.getValue(), event);
    const answer = await services.dialogs.showDialog({
      title: 'Delete this event?',
      message: describeEffects(effects, formatter),
      choices: effects.linkedValue ? LINKED_VALUE_CHOICES : PLAIN_CHOICES,
      cancelLabel: 'Cancel',
    });
    if (answer === null) return;
    const keepsValue = answer === 'keepValue';
    await commitOperation((context) => deleteEvent(context, event.id, { keepsValue }));
    navigation.goBack();
  };
}

function describeEffects(
  { newStatus, clearsAcquisitionDate, documentCount, linkedValue }: DeletionEffects,
  { formatCount, formatMoney }: Formatter,
): string {
  const sentences = [
    newStatus && STATUS_MESSAGES[newStatus],
    clearsAcquisitionDate && 'This clears the item’s acquisition date.',
    documentCount > 0 && `This also deletes ${formatCount(documentCount, 'document')}.`,
    linkedValue && `You can keep its declared value of ${formatMoney(linkedValue)}.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'This can’t be undone.';
}
