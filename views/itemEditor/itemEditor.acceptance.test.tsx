import { screen } from '@testing-library/react-native';

import { openNewItemEditor } from '../../dev/testing/editors';
import { pressControl, typeText } from '../../dev/testing/renderApp';

test('acceptance 3: Automatic acquired event', async () => {
  await openNewItemEditor();

  await typeText('Title', 'Field chronograph');
  await typeText('Acquisition date', '2021-03-04');
  await pressControl('Save');

  await pressControl('Timeline', 'tab');
  expect(screen.getByRole('button', { name: /^Acquired/ })).toHaveTextContent(/Mar 4, 2021/);
  await pressControl('Back');
  expect(screen.getByRole('button', { name: /^Field chronograph/ })).toBeOnTheScreen();
});
