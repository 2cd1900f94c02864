// What Report Preview shows while it has no PDF: progress, or the reason that there is none.

import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TaskProgress } from '../../components/TaskProgress';
import { getUserMessage } from '../../core/errors';
import type { ReportProgress } from '../../core/reports/generateReport';
import { EmptyInventoryError } from '../../core/reports/inventoryReport';
import { PlusRequiredError } from '../../core/subscription/limits';
import { useFormatter } from '../../hooks/useAppCore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlanGuard } from '../../hooks/usePlus';
import type { Progress } from '../../utils/async';
import type { Formatter } from '../../utils/formatter';

/** The range of the progress bar, in percent, that each kind of work fills. */
const PROGRESS_RANGES = {
  photo: { startPercent: 0, endPercent: 70 },
  page: { startPercent: 70, endPercent: 100 },
};

export function ReportProgressState({
  progress,
}: {
  progress: ReportProgress | undefined;
}): ReactElement {
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <TaskProgress
      icon="document-text-outline"
      title="Creating the report"
      message={progress ? formatProgress(formatter, progress) : 'Laying out the pages'}
      progress={progress && getOverallProgress(progress)}
      onCancel={() => navigation.goBack()}
    />
  );
}

function formatProgress(
  { formatCount, formatInteger }: Formatter,
  { unit, completedCount, totalCount }: ReportProgress,
): string {
  const total = formatCount(totalCount, unit);
  if (completedCount > 0) return `${formatInteger(completedCount)} of ${total} done`;
  return `${unit === 'photo' ? 'Preparing' : 'Writing'} ${total}`;
}

function getOverallProgress({ unit, completedCount, totalCount }: ReportProgress): Progress {
  const { startPercent, endPercent } = PROGRESS_RANGES[unit];
  const percent = startPercent + ((endPercent - startPercent) * completedCount) / totalCount;
  return { completedCount: percent, totalCount: 100 };
}

interface ReportFailureProps {
  error: Error;
  onRetry: () => void;
}

export function ReportFailure({ error, onRetry }: ReportFailureProps): ReactElement {
  const navigation = useAppNavigation();
  const guardByPlan = usePlanGuard();

  if (error instanceof EmptyInventoryError) {
    return (
      <EmptyState icon="document-text-outline" title="No items to list" message={error.userMessage}>
        <Button label="Back to the collection" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  if (error instanceof PlusRequiredError) {
    return (
      <EmptyState title="PDF reports need Plus" message="Your records stay yours either way.">
        <Button label="Get Plus" onPress={() => guardByPlan(error.reason, onRetry)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="red"
      title="Couldn't create the report"
      message={getUserMessage(error, 'Your records are unchanged. Try again.')}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
