// A horizontal bar that shows a fraction.

import type { ReactElement } from 'react';
import { View as NativeView } from 'react-native';
import { View } from 'tamagui';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <NativeView
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ alignSelf: 'stretch', height: 6, borderRadius: 3, overflow: 'hidden' }}
    >
      <View position="absolute" inset={0} backgroundColor="$text" opacity={0.12} />
      <View
        height={6}
        borderRadius={3}
        backgroundColor="$accent"
        style={{ width: `${percent}%` }}
      />
    </NativeView>
  );
}
