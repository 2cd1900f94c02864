// The progress of a task over the rows of a spreadsheet.

import type { ReactElement } from 'react';

import { ScreenScrollView } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { useFormatter } from '../../hooks/useAppCore';
import type { Progress } from '../../utils/async';

interface RowProgressProps {
  title: string;
  progress: Progress | undefined;
  onCancel?: () => void;
}

export function RowProgress(props: RowProgressProps): ReactElement {
  const { formatInteger, formatCount } = useFormatter();
  const { progress } = props;
  const message =
    progress &&
    `${formatInteger(progress.completedCount)} of ${formatCount(progress.totalCount, 'row')}`;
  return (
    <ScreenScrollView>
      <TaskProgress {...props} icon="grid-outline" message={message} />
    </ScreenScrollView>
  );
}
