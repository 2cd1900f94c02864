// The development entry point. It serves a development build and the browser preview.

import { registerRootComponent } from 'expo';
import { lazy, type ReactElement, Suspense } from 'react';
import { Platform } from 'react-native';

// A conditional `require` would bundle the native PDF view for the browser, where it fails.
const DevelopmentApp = lazy(async () => {
  const { createRoot } = await (Platform.OS === 'web'
    ? import('./browser/createRoot')
    : import('./phone/createRoot'));
  return { default: await createRoot() };
});

function Root(): ReactElement {
  return (
    <Suspense>
      <DevelopmentApp />
    </Suspense>
  );
}

registerRootComponent(Root);
