import { act, screen } from '@testing-library/react-native';

import { exportFiles, parseJsonFile } from '../../dev/testing/backupFiles';
import { openItemEditor } from '../../dev/testing/editors';
import { relaunchApp } from '../../dev/testing/lifecycle';
import { pressControl } from '../../dev/testing/renderApp';
import { setTimeZone } from '../../dev/testing/timeZone';

/** Saves 2021-03-04 as the acquisition date in Berlin, then reopens the item in `timeZone`. */
async function reopenInTimeZone(timeZone: string) {
  setTimeZone('Europe/Berlin');
  const services = await openItemEditor({ billing: 'plus' });
  await pressControl('Open calendar');
  act(() => services.datePicker.props?.onSelect('2021-03-04', true));
  await pressControl('Save');

  setTimeZone(timeZone);
  await relaunchApp(services);
  await pressControl(/^Watches/);
  await pressControl(/^Field chronograph/);
  return services;
}

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a date picked in Berlin and read in %s',
  (timeZone) => {
    test('is the same in the Overview', async () => {
      await reopenInTimeZone(timeZone);

      expect(screen.getByText('Mar 4, 2021')).toBeOnTheScreen();
    });

    test('is the same in the editor', async () => {
      await reopenInTimeZone(timeZone);

      await pressControl('Edit');

      expect(screen.getByLabelText('Acquisition date')).toHaveDisplayValue('Mar 4, 2021');
    });

    test('is the same on the timeline', async () => {
      await reopenInTimeZone(timeZone);

      await pressControl('Timeline', 'tab');

      expect(screen.getByRole('button', { name: /^Acquired/ })).toHaveTextContent(/Mar 4, 2021/);
    });

    test('is the same in the provenance PDF', async () => {
      const services = await reopenInTimeZone(timeZone);

      await pressControl('More');
      await pressControl('Provenance PDF');

      const printedDates = services.printer.lastRequest?.html.match(/Mar \d+, 2021/g);
      expect(new Set(printedDates)).toEqual(new Set(['Mar 4, 2021']));
    });

    test('is the same in the JSON export', async () => {
      const services = await reopenInTimeZone(timeZone);

      const exportedFiles = await exportFiles(services);

      expect(exportedFiles.map(parseJsonFile)).toMatchObject([
        { items: [{ acquiredOn: '2021-03-04' }], events: [{ date: '2021-03-04' }] },
      ]);
    });
  },
);
