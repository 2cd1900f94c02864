// Shows a brief message above the current screen.

import { createContext, use } from 'react';

export interface Toast {
  message: string;
  isError?: boolean;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastContext');
  return showToast;
}
