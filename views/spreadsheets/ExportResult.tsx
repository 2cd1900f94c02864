// The states of a started export: running, failed, or ready to share.

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';
import { getUserMessage } from '../../core/errors';
import type { ExportedSpreadsheet } from '../../core/spreadsheet/exportSpreadsheet';
import { useFormatter } from '../../hooks/useAppCore';
import { useShareFile } from '../../hooks/useShareFile';
import type { TaskState } from '../../hooks/useTask';
import { joinDetails } from '../../utils/text';
import { RowProgress } from './RowProgress';
import { useStepBack } from './useStepBack';

interface ExportResultProps {
  state: TaskState<ExportedSpreadsheet>;
  onClose: () => void;
}

export function ExportResult({ state, onClose }: ExportResultProps): ReactElement {
  useStepBack(true, onClose);
  return (
    <Screen>
      <Header title="Export a spreadsheet" />
      {state.status === 'running' && (
        <RowProgress title="Writing the file" progress={state.progress} onCancel={onClose} />
      )}
      {state.status === 'failed' && (
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle-outline"
            tint="red"
            title="Couldn’t create the spreadsheet"
            message={getUserMessage(state.error)}
          >
            <Button label="Back to spreadsheets" onPress={onClose} />
          </EmptyState>
        </ScreenScrollView>
      )}
      {state.status === 'succeeded' && <ExportedFile file={state.result} />}
    </Screen>
  );
}

function ExportedFile({ file }: { file: ExportedSpreadsheet }): ReactElement {
  const { formatCount, formatByteCount } = useFormatter();
  const shareFile = useShareFile();
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="checkmark"
          tint="green"
          title="Your spreadsheet is ready"
          message="Open it in any spreadsheet app."
        />
        <Group footnote="Anyone who has the file can read every field, including those you hide from reports.">
          <Row
            title={file.fileName}
            subtitle={joinDetails([
              formatCount(file.itemCount, 'item'),
              formatByteCount(file.byteCount),
            ])}
            icon="grid-outline"
            tint="violet"
          />
        </Group>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Share / Save"
          icon="share-outline"
          onPress={() => void shareFile(file.path, 'csv')}
        />
      </BottomBar>
    </>
  );
}
