import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  advanceTime,
  launchApp,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';

async function renderNameStep() {
  const services = await renderApp();
  await pressControl('Skip');
  return services;
}

async function submitName(name: string) {
  await typeText('Collection name', name);
  await pressControl('Create collection');
}

function scrollPager(pageCount: number) {
  const contentOffset = { x: Dimensions.get('window').width * pageCount, y: 0 };
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });
}

describe('introduction', () => {
  test('starts with privacy and says that an export is the only backup', async () => {
    await renderApp();

    expect(screen.getByRole('heading')).toHaveTextContent('What you own stays on your phone');
    expect(screen.getByText(/An export is your only backup/)).toBeVisible();
  });

  test.each([
    [1, 'Values are the ones you declare'],
    [2, 'Free for your first 10 items'],
    [3, 'Name your first collection'],
  ])('after %i presses of Continue shows "%s"', async (pressCount, expectedHeading) => {
    await renderApp();

    for (let index = 0; index < pressCount; index += 1) await pressControl('Continue');

    expect(screen.getByRole('heading')).toHaveTextContent(expectedHeading);
  });

  test('follows a swipe', async () => {
    await renderApp();

    scrollPager(2);

    expect(screen.getByLabelText('Page 3 of 3')).toBeVisible();
  });

  test.each([0, 0.3])(
    'keeps the next panel while Continue scrolls past page %d',
    async (pageCount) => {
      await renderApp();
      await pressControl('Continue');

      scrollPager(pageCount);

      expect(screen.getByLabelText('Page 2 of 3')).toBeVisible();
    },
  );

  test('keeps the last panel while two presses of Continue scroll past the second', async () => {
    await renderApp();
    await pressControl('Continue');
    await pressControl('Continue');

    scrollPager(1);

    expect(screen.getByLabelText('Page 3 of 3')).toBeVisible();
  });

  test('follows a swipe that interrupts Continue', async () => {
    await renderApp();
    await pressControl('Continue');

    fireEvent(screen.getByTestId('onboarding-pager'), 'scrollBeginDrag');
    scrollPager(0);

    expect(screen.getByLabelText('Page 1 of 3')).toBeVisible();
  });
});

describe('first collection', () => {
  test('is stored with its trimmed name', async () => {
    const services = await renderNameStep();

    await submitName('  Watches ');

    expect(readStoredRecords(services).collections.getAll()).toMatchObject([{ name: 'Watches' }]);
  });

  test('leads to Collections', async () => {
    await renderNameStep();

    await submitName('Watches');

    expect(screen.getByRole('heading', { name: 'Collections' })).toBeVisible();
  });

  test('ends onboarding for later launches', async () => {
    const services = await renderNameStep();
    await submitName('Watches');

    screen.unmount();
    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Collections' })).toBeVisible();
  });

  test('takes a suggested name', async () => {
    await renderNameStep();

    await pressControl('Coins', 'radio');

    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Coins');
  });

  test('accepts a name of 60 characters', async () => {
    const services = await renderNameStep();

    await submitName('x'.repeat(60));

    expect(readStoredRecords(services).settings.onboarded).toBe(true);
  });

  test.each([
    ['a blank name', '   ', 'Enter a name'],
    ['a name of 61 characters', 'x'.repeat(61), 'Use at most 60 characters'],
  ])('refuses %s', async (_description, name, expectedMessage) => {
    const services = await renderNameStep();

    await submitName(name);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(readStoredRecords(services).settings.onboarded).toBe(false);
  });

  test('is created once on a double tap', async () => {
    const services = await renderNameStep();
    await typeText('Collection name', 'Watches');
    const button = screen.getByRole('button', { name: 'Create collection' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(readStoredRecords(services).collections.getAll()).toHaveLength(1);
  });

  test('keeps its name after a return to the introduction', async () => {
    await renderNameStep();
    await typeText('Collection name', 'Medals');

    await pressControl('Back');
    await pressControl('Skip');

    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Medals');
  });

  test('keeps its name and reports a full disk', async () => {
    const services = await renderNameStep();
    services.disk.availableByteCount = 0;

    await submitName('Watches');

    expect(screen.getByText(/Not enough storage/)).toBeVisible();
    expect(screen.getByLabelText('Collection name')).toHaveDisplayValue('Watches');
  });
});

test.each([
  ['the first panel', renderApp],
  ['the name step', renderNameStep],
])('opens the import from %s', async (_description, renderStep) => {
  await renderStep();

  await pressControl('Restore from an export');

  expect(screen.getByRole('heading', { name: /^Import/ })).toBeVisible();
});
