// Names the missing and foreign parts, the missing photos and the newer records before an import.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import type { Backup } from '../../core/backup/assembleBackup';
import { quoteText } from '../../core/backup/errors';
import type { ImportMode, ImportPreview } from '../../core/backup/importBackup';
import { useFormatter } from '../../hooks/useAppCore';

const MAX_LISTED_PART_COUNT = 10;

interface ImportWarningsProps {
  backup: Backup;
  preview: ImportPreview;
  mode: ImportMode;
}

export function ImportWarnings({
  backup: { missingPartNumbers, partCount, foreignFileNames },
  preview: { newerRecordCount, unavailablePhotoCount },
  mode,
}: ImportWarningsProps): ReactElement | null {
  const { formatCount } = useFormatter();
  const unavailablePhotos = formatCount(unavailablePhotoCount, 'photo');
  const warnings: { title: string; message: string }[] = [];

  if (missingPartNumbers.length > 0) {
    warnings.push({
      title: formatMissingParts(missingPartNumbers, partCount),
      message:
        unavailablePhotoCount > 0
          ? `Choose all parts together, or go on without ${unavailablePhotos}. Photos this phone still has are kept.`
          : 'This phone still has those photos, and keeps them.',
    });
  } else if (unavailablePhotoCount > 0) {
    warnings.push({
      title: `${unavailablePhotos} can’t be restored`,
      message: 'Already missing when the export was made. Everything else imports.',
    });
  }
  if (foreignFileNames.length > 0) {
    warnings.push({
      title: `${formatCount(foreignFileNames.length, 'file')} from another export`,
      message: `${foreignFileNames.map(quoteText).join(', ')} will be left out.`,
    });
  }
  if (newerRecordCount > 0) {
    warnings.push({
      title: `${formatCount(newerRecordCount, 'record is', 'records are')} newer on this phone`,
      message: `${mode === 'merge' ? 'Merge' : 'Replace all'} goes back to the older version in the file.`,
    });
  }
  if (warnings.length === 0) return null;

  return (
    <View gap={8}>
      {warnings.map((warning) => (
        <Banner key={warning.title} tint="accent" icon="warning-outline" {...warning} />
      ))}
    </View>
  );
}

function formatMissingParts(partNumbers: readonly number[], partCount: number): string {
  const lastPart = `${partNumbers.at(-1)} of ${partCount}`;
  if (partNumbers.length === 1) return `Part ${lastPart} is missing`;
  if (partNumbers.length > MAX_LISTED_PART_COUNT) {
    return `${partNumbers.length} of ${partCount} parts are missing, starting with part ${partNumbers[0]}`;
  }
  return `Parts ${partNumbers.slice(0, -1).join(', ')} and ${lastPart} are missing`;
}
