// The frame of the screens that replace the whole app: a message above its buttons.

import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { BottomBar, Screen, ScreenScrollView } from '../../components/Screen';

type RecoveryLayoutProps = Omit<ComponentProps<typeof EmptyState>, 'children'> & {
  /** The buttons. */
  children: ReactNode;
};

export function RecoveryLayout({ children, ...stateProps }: RecoveryLayoutProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState {...stateProps} />
      </ScreenScrollView>
      <BottomBar>{children}</BottomBar>
    </Screen>
  );
}
