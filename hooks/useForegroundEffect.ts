// Runs a callback whenever the app returns to the foreground.

import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

export function useForegroundEffect(onForeground: () => void): void {
  const { system } = useServices();
  const handleForeground = useEffectEvent(onForeground);

  useEffect(
    () =>
      system.subscribeToLifecycle((state) => {
        if (state === 'active') handleForeground();
      }),
    [system],
  );
}
