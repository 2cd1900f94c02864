// The camera's permission and viewfinder.

import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
