// The header of Collection Detail in selection mode.

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import type { Item } from '../../core/records/types';
import { useFormatter } from '../../hooks/useAppCore';
import type { ItemSelection } from './useItemSelection';

interface SelectionHeaderProps {
  selection: ItemSelection;
  selectedCount: number;
  /** The items that match the search and the filter, which "Select all" selects. */
  matchingItems: readonly Item[];
}

export function SelectionHeader({
  selection: { selectedIds, selectItems, endSelection },
  selectedCount,
  matchingItems,
}: SelectionHeaderProps): ReactElement {
  const { formatInteger } = useFormatter();
  const isAllSelected = selectedCount > 0 && matchingItems.every(({ id }) => selectedIds?.has(id));

  return (
    <Header
      title={selectedCount === 0 ? 'Select items' : `${formatInteger(selectedCount)} selected`}
      leading={<IconButton icon="close" label="Cancel selection" onPress={endSelection} />}
      trailing={
        <Button
          label={isAllSelected ? 'Deselect all' : 'Select all'}
          variant="link"
          isCompact
          onPress={() => selectItems(isAllSelected ? [] : matchingItems)}
        />
      }
    />
  );
}
