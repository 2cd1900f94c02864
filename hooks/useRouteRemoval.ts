// Tells a screen that the user has left it for good.

import { useRoute } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useAppNavigation } from './useAppNavigation';

/**
 * Calls the stable function `onRemove` when the screen unmounts because its route left the stack.
 * It is not called when the whole app unmounts, as it does when Android destroys the activity.
 */
export function useRouteRemoval(onRemove: () => void): void {
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;

  // The navigator discards its state in a passive effect, which runs after this cleanup.
  useLayoutEffect(
    () => () => {
      if (!navigation.getState().routes.some(({ key }) => key === routeKey)) onRemove();
    },
    [navigation, routeKey, onRemove],
  );
}
