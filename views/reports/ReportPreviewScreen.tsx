// Shows a report's PDF, with its options and the share sheet.

import { type ReactElement, useState } from 'react';
import { View } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CloseButton, Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { DECLARED_VALUE_NOTICE } from '../../constants/labels';
import type { ReportRequest } from '../../constants/routes';
import type { Report, ReportFile } from '../../core/reports/generateReport';
import { useFormatter } from '../../hooks/useAppCore';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { FilePath } from '../../services/files';
import { PartSelector } from './PartSelector';
import { ReportOptionsSheet } from './ReportOptionsSheet';
import { ReportFailure, ReportProgressState } from './ReportStates';
import { type ReportGeneration, useReport } from './useReport';
import { useReportSubtitle } from './useReportSubtitle';

const SCREEN_TITLES: Record<ReportRequest['kind'], string> = {
  inventory: 'Inventory PDF',
  provenance: 'Provenance PDF',
  loss: 'Loss PDF',
};

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>): ReactElement {
  const request = route.params;
  const generation = useReport(request);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  const [selectedPath, setSelectedPath] = useState<FilePath>();

  const { report, error, progress, startGeneration } = generation;
  const part = report?.parts.find(({ path }) => path === selectedPath) ?? report?.parts[0];
  const subtitle = useReportSubtitle(report, part);

  return (
    <Screen background={report ? 'fill' : 'background'}>
      <Header
        title={SCREEN_TITLES[request.kind]}
        subtitle={subtitle}
        leading={<CloseButton />}
        trailing={
          <IconButton
            icon="options-outline"
            label="Report options"
            onPress={() => setIsOptionsSheetOpen(true)}
          />
        }
      />
      {report && part ? (
        <FinishedReport {...generation} report={report} part={part} onSelect={setSelectedPath} />
      ) : (
        <ScreenScrollView>
          {error ? (
            <ReportFailure error={error} onRetry={startGeneration} />
          ) : (
            <ReportProgressState progress={progress} />
          )}
        </ScreenScrollView>
      )}
      <ReportOptionsSheet
        request={request}
        isOpen={isOptionsSheetOpen}
        onClose={() => setIsOptionsSheetOpen(false)}
      />
    </Screen>
  );
}

interface FinishedReportProps extends Pick<ReportGeneration, 'sharePart' | 'handleViewError'> {
  report: Report;
  part: ReportFile;
  onSelect: (path: FilePath) => void;
}

function FinishedReport({
  report: { parts, missingPhotoCount },
  part,
  onSelect,
  sharePart,
  handleViewError,
}: FinishedReportProps): ReactElement {
  const { PdfView } = useServices();
  const { formatCount } = useFormatter();
  return (
    <>
      {parts.length > 1 && (
        <PartSelector parts={parts} selectedPath={part.path} onSelect={onSelect} />
      )}
      {missingPhotoCount > 0 && (
        <View paddingHorizontal="$screen" paddingBottom={8}>
          <Banner
            tint="accent"
            icon="image-outline"
            title={`${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing`}
            message="The report shows a placeholder instead."
          />
        </View>
      )}
      <View flex={1}>
        <PdfView key={part.path} path={part.path} onError={handleViewError} />
      </View>
      <BottomBar background="surface">
        <Text variant="caption" isSecondary textAlign="center" maxFontSizeMultiplier={1.5}>
          {DECLARED_VALUE_NOTICE}
        </Text>
        <Button label="Share / Save" icon="share-outline" onPress={() => sharePart(part.path)} />
      </BottomBar>
    </>
  );
}
