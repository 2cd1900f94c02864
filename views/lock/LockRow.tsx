// The switch that turns the app lock on or off.

import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/Row';
import { getUserMessage } from '../../core/errors';
import { useLock, useLockState } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

export function LockRow({ subtitle }: { subtitle?: string }): ReactElement {
  const lock = useLock();
  const { isEnabled } = useLockState();
  const { dialogs } = useServices();
  const showToast = useToast();

  async function changeLockSetting(shouldEnable: boolean): Promise<void> {
    try {
      const result = await lock.setEnabled(shouldEnable);
      if (result === 'failure') {
        const message = `Couldn’t confirm it’s you. App lock is still ${isEnabled ? 'on' : 'off'}.`;
        showToast({ message, isError: true });
      }
      if (result === 'noPasscode') {
        await dialogs.showDialog({
          title: 'Set a passcode first',
          message:
            'App lock uses your phone’s own screen lock. Set a passcode in your phone’s settings, then turn it on here.',
          choices: [],
          cancelLabel: 'OK',
        });
      }
    } catch (error) {
      showToast({ message: getUserMessage(error), isError: true });
    }
  }

  return (
    <SwitchRow
      title="App lock"
      subtitle={subtitle}
      icon="finger-print"
      tint="green"
      isOn={isEnabled}
      onChange={(shouldEnable) => void changeLockSetting(shouldEnable)}
    />
  );
}
