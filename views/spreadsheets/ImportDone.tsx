// The result of a committed import.

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import type { ImportPreview } from '../../core/spreadsheet/previewImport';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ImportSummary } from './ImportSummary';

interface ImportDoneProps {
  preview: ImportPreview;
  /** The collection that the import was opened from, which Done returns to. */
  originCollectionId: string | undefined;
}

export function ImportDone({ preview, originCollectionId }: ImportDoneProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatCount } = useFormatter();
  const { entries, badRows, collections } = preview;
  const collectionId = collections.length === 1 ? collections[0]?.id : undefined;
  const title = `${formatCount(entries.length, 'item')} imported`;
  const skippedText = badRows.length > 0 ? `${formatCount(badRows.length, 'row')} skipped. ` : '';
  useAnnouncement(title);

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="checkmark"
          tint="green"
          title={title}
          message={`${skippedText}Open an item to add its photos and receipts.`}
        />
        <ImportSummary preview={preview} />
      </ScreenScrollView>
      <BottomBar>
        {collectionId !== undefined && collectionId !== originCollectionId && (
          <Button
            label="View collection"
            variant="secondary"
            onPress={() => navigation.replace('CollectionDetail', { collectionId })}
          />
        )}
        <Button label="Done" onPress={() => navigation.goBack()} />
      </BottomBar>
    </Screen>
  );
}
