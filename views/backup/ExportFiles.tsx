// Hands each file of a finished export to the share sheet, and asks whether all were saved.

import { type ReactElement, useState } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { BottomBar, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ExportPart, ExportResult } from '../../core/backup/exportBackup';
import { useFormatter } from '../../hooks/useAppCore';
import { useShareFile } from '../../hooks/useShareFile';
import { useToast } from '../../hooks/useToast';
import { joinDetails } from '../../utils/text';
import { SummaryCard } from './SummaryCard';
import { useExportHistory } from './useExportHistory';

interface ExportFilesProps {
  result: ExportResult;
  onConfirmed: () => void;
}

export function ExportFiles({ result, onConfirmed }: ExportFilesProps): ReactElement {
  const { exportedAt, parts, counts, missingPhotoCount } = result;
  const { formatByteCount, formatCount } = useFormatter();
  const { updateHistory } = useExportHistory();
  const shareFile = useShareFile();
  const showToast = useToast();
  const [sharedParts, setSharedParts] = useState<ReadonlySet<ExportPart>>(new Set());
  const isSplit = parts.length > 1;
  const isEveryPartShared = sharedParts.size === parts.length;
  const totalByteCount = parts.reduce((sum, part) => sum + part.byteCount, 0);

  async function sharePart(part: ExportPart): Promise<void> {
    if (await shareFile(part.path, 'json')) setSharedParts((shared) => new Set(shared).add(part));
  }

  function confirmExport(): void {
    updateHistory({ exportedAt });
    showToast({ message: 'Export recorded' });
    onConfirmed();
  }

  return (
    <>
      <ScreenScrollView>
        <SummaryCard
          title="Your export is ready"
          subtitle={joinDetails([
            formatCount(parts.length, 'JSON file'),
            formatByteCount(totalByteCount),
          ])}
          counts={counts}
        />
        {missingPhotoCount > 0 && (
          <Banner
            tint="accent"
            icon="image-outline"
            title={`${formatCount(missingPhotoCount, 'photo')} couldn’t be included`}
            message="Missing or unreadable on this phone. Everything else is in the export."
          />
        )}
        <Banner
          icon="lock-open-outline"
          title={isSplit ? 'These files are not encrypted' : 'This file is not encrypted'}
          message="Anyone who gets a copy can see your photos, serial numbers and values."
        />
        <Group
          title={isSplit ? 'Save every part away from this phone' : 'Save it away from this phone'}
          footnote="Choose a computer, a drive or cloud storage you trust. A copy that stays on this phone is lost with it."
        >
          {parts.map((part, index) => (
            <PartRow
              key={part.path}
              title={isSplit ? `Part ${index + 1} of ${parts.length}` : 'Vitrine backup'}
              byteCount={part.byteCount}
              isShared={sharedParts.has(part)}
              onShare={() => void sharePart(part)}
            />
          ))}
        </Group>
      </ScreenScrollView>
      {isEveryPartShared && (
        <BottomBar background="surface">
          <Text variant="caption" isSecondary textAlign="center" maxFontSizeMultiplier={1.5}>
            Vitrine can’t tell if it arrived. Check, then confirm.
          </Text>
          <Button
            label={isSplit ? 'I’ve saved every part' : 'I’ve saved it elsewhere'}
            icon="checkmark"
            onPress={confirmExport}
          />
        </BottomBar>
      )}
    </>
  );
}

interface PartRowProps {
  title: string;
  byteCount: number;
  isShared: boolean;
  onShare: () => void;
}

function PartRow({ title, byteCount, isShared, onShare }: PartRowProps): ReactElement {
  const { formatByteCount } = useFormatter();
  return (
    <View role="group" aria-label={title} paddingTop={4}>
      <Row
        title={title}
        subtitle={joinDetails([formatByteCount(byteCount), isShared && 'Share sheet opened'])}
        icon={isShared ? 'checkmark' : 'document-text-outline'}
        tint={isShared ? 'green' : 'blue'}
      />
      <View paddingHorizontal={16} paddingTop={2} paddingBottom={16}>
        <Button
          label="Share / Save"
          icon="share-outline"
          variant={isShared ? 'secondary' : 'primary'}
          onPress={onShare}
        />
      </View>
    </View>
  );
}
