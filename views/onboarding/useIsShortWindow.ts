// Detects a window too short for onboarding's large type.

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
