// Detects a window too short for onboarding's large type, given the user's text size.

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
