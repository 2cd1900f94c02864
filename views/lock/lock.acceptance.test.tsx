import { screen } from '@testing-library/react-native';

import { simulateBackgroundInterval } from '../../dev/testing/lifecycle';
import { openTab, renderApp, toggleSwitch } from '../../dev/testing/renderApp';

test('acceptance 8: Lock on return', async () => {
  const services = await renderApp({ dataset: {} });
  await openTab('Settings');
  await toggleSwitch('App lock');
  services.authentication.result = 'failure';

  await simulateBackgroundInterval(services, 120_000);

  expect(screen.getByRole('heading', { name: 'Locked' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Retry' })]);
  expect(screen.getByText('Default currency', { includeHiddenElements: true })).not.toBeVisible();
});
