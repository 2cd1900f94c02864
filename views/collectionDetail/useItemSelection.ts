// The set of selected items in Collection Detail.

import { useCallback, useState } from 'react';

import type { Item } from '../../core/records/types';

export interface ItemSelection {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters selection mode with exactly `items` selected. */
  selectItems: (items: readonly Item[]) => void;
  /** Enters selection mode if necessary. */
  toggleItem: (itemId: string) => void;
  endSelection: () => void;
}

export function useItemSelection(): ItemSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();

  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(itemId)) nextIds.add(itemId);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    selectItems: (items) => setSelectedIds(new Set(items.map(({ id }) => id))),
    toggleItem,
    endSelection: () => setSelectedIds(undefined),
  };
}
