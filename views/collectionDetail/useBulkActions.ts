// Applies an action to the selected items and reports its result.

import type { Category } from '../../constants/enums';
import { CATEGORY_LABELS } from '../../constants/labels';
import { changeCategory, moveItems } from '../../core/records/bulkEdits';
import { deleteItems } from '../../core/records/items';
import type { Operation } from '../../core/records/operation';
import type { Collection, Item } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCommitWithToast } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

interface BulkActions {
  moveToCollection: (collection: Pick<Collection, 'id' | 'name'>) => void;
  applyCategory: (category: Category) => void;
  confirmDeletion: () => void;
  /** False if every selected item is sold. */
  canReportLoss: boolean;
  reportLoss: () => void;
}

/** `onDone` is not called after a failure, so the selection remains for a retry. */
export function useBulkActions(items: readonly Item[], onDone: () => void): BulkActions {
  const { system } = useServices();
  const navigation = useAppNavigation();
  const commitWithToast = useCommitWithToast();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const countText = useFormatter().formatCount(items.length, 'item');
  const itemIds = items.map(({ id }) => id);
  const unsoldItemIds = items.filter(({ status }) => status !== 'sold').map(({ id }) => id);

  async function commitAction(operation: Operation, message: string): Promise<void> {
    if (!(await commitWithToast(operation))) return;
    system.playHaptic();
    showToast({ message });
    onDone();
  }

  return {
    moveToCollection: ({ id, name }) =>
      commitAction((context) => moveItems(context, itemIds, id), `${countText} moved to ${name}`),
    applyCategory: (category) =>
      commitAction(
        (context) => changeCategory(context, itemIds, category),
        `${countText} changed to ${CATEGORY_LABELS[category]}`,
      ),
    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: `Delete ${countText}?`,
        message: 'Photos, history, values and reminders are deleted too. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await commitAction((context) => deleteItems(context, itemIds), `${countText} deleted`);
    },
    canReportLoss: unsoldItemIds.length > 0,
    reportLoss() {
      navigation.navigate('LossReport', { itemIds: unsoldItemIds });
      onDone();
    },
  };
}
