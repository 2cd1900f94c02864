// Shows what a backup holds, and offers Merge or Replace all.

import { type ReactElement, useRef, useState } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { BottomBar, ScreenScrollView } from '../../components/Screen';
import { SelectionMark } from '../../components/SelectionMark';
import { Touchable } from '../../components/Touchable';
import type { Backup } from '../../core/backup/assembleBackup';
import type { ImportMode, ImportPreview } from '../../core/backup/importBackup';
import { countRows } from '../../core/storage/records';
import { useAppCore } from '../../hooks/useAppCore';
import { type ConfirmationRequest, useConfirmation } from '../../hooks/useConfirmation';
import { getLocalDate } from '../../utils/calendarDates';
import { ImportWarnings } from './ImportWarnings';
import { SummaryCard } from './SummaryCard';

const MODES: readonly { mode: ImportMode; title: string; subtitle: string }[] = [
  {
    mode: 'merge',
    title: 'Merge',
    subtitle: 'Keeps what’s on this phone. Where both have a record, the file’s version wins.',
  },
  {
    mode: 'replace',
    title: 'Replace all',
    subtitle: 'Deletes what’s on this phone and keeps only what’s in the file.',
  },
];

interface ImportReviewProps {
  backup: Backup;
  preview: ImportPreview;
  errorMessage: string | undefined;
  isBusy: boolean;
  /** Resolves when the import has succeeded or failed. */
  onImport: (mode: ImportMode) => Promise<void>;
  onChooseAgain: () => void;
}

export function ImportReview(props: ImportReviewProps): ReactElement {
  const { backup, preview, errorMessage, isBusy, onImport, onChooseAgain } = props;
  const { formatter, repository } = useAppCore();
  const { formatCount, formatDate } = formatter;
  const requestConfirmation = useConfirmation();
  const [selectedMode, setSelectedMode] = useState<ImportMode>('merge');
  const isSubmittingRef = useRef(false);

  function getConfirmationRequest(): ConfirmationRequest | undefined {
    if (selectedMode !== 'replace') return undefined;
    const storedItems = formatCount(repository.records.getValue().items.rowCount, 'item');
    const importedItems = formatCount(preview.dataset.items.length, 'item');
    return {
      title: 'Replace everything on this phone?',
      message: `This phone has ${storedItems}. Afterwards it will have only the ${importedItems} in the file. This can’t be undone.`,
      confirmLabel: 'Replace all',
      isDestructive: true,
    };
  }

  async function submitImport(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const request = getConfirmationRequest();
    if (!request || (await requestConfirmation(request))) await onImport(selectedMode);
    isSubmittingRef.current = false;
  }

  return (
    <>
      <ScreenScrollView>
        <SummaryCard
          title="Ready to import"
          subtitle={`Exported ${formatDate(getLocalDate(new Date(backup.exportedAt)))}`}
          counts={countRows(preview.dataset)}
        />
        <ImportWarnings backup={backup} preview={preview} mode={selectedMode} />
        <View role="radiogroup" aria-label="How to import">
          <Group title="How to import">
            {MODES.map(({ mode, title, subtitle }) => (
              <Touchable
                key={mode}
                role="radio"
                aria-label={title}
                accessibilityHint={subtitle}
                aria-checked={mode === selectedMode}
                disabled={isBusy}
                style={{ paddingVertical: 4 }}
                onPress={() => setSelectedMode(mode)}
              >
                <Row
                  title={title}
                  subtitle={subtitle}
                  leading={<SelectionMark isSelected={mode === selectedMode} />}
                />
              </Touchable>
            ))}
          </Group>
        </View>
        <Button
          label="Choose another file"
          variant="link"
          isCompact
          isDisabled={isBusy}
          onPress={onChooseAgain}
        />
      </ScreenScrollView>
      <BottomBar>
        {errorMessage !== undefined && (
          <Banner tint="red" title={errorMessage} message="Nothing was changed." />
        )}
        <Button
          label={
            preview.unavailablePhotoCount > 0
              ? `Import without ${formatCount(preview.unavailablePhotoCount, 'photo')}`
              : 'Import'
          }
          isBusy={isBusy}
          onPress={() => void submitImport()}
        />
      </BottomBar>
    </>
  );
}
