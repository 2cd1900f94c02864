// The state of a screen while a long task runs.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import type { Progress } from '../utils/async';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

interface TaskProgressProps {
  title: string;
  /** Says what is being counted, such as "12 of 300 photos". */
  message?: string;
  icon: IconName;
  progress: Progress | undefined;
  /** If absent, the task cannot be cancelled. */
  onCancel?: () => void;
}

export function TaskProgress({
  progress,
  onCancel,
  ...stateProps
}: TaskProgressProps): ReactElement {
  const fraction = progress ? progress.completedCount / progress.totalCount : 0;
  return (
    <EmptyState {...stateProps}>
      <View gap={24}>
        <ProgressBar label={stateProps.title} fraction={fraction} />
        {onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
      </View>
    </EmptyState>
  );
}
