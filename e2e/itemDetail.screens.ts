import { MAX_AMOUNT_CENTS } from '../constants/limits';
import type { Item, ValueEntry } from '../core/records/types';
import type { Dataset } from '../core/storage/records';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildValueEntry,
} from '../dev/data/builders';
import { buildItemDataset } from '../dev/testing/editorFixtures';
import type { AppPage } from './support/AppPage';
import { openDataset } from './support/openDataset';
import { defineTour } from './support/screens';
import { openWatch } from './support/watches';

const LONG_TEXT = 'Perpetual calendar minute repeater with a hand-engraved case and enamel dial';

const VALUE_HISTORIES: Record<string, Partial<ValueEntry>[]> = {
  single: [{}],
  equal: [{ date: '2019' }, { date: '2020' }],
  zero: ['2026-01-20', '2026-11-05'].map((date) => ({ date, amountCents: 0 })),
  'same-day': [80_000, 100_000, 140_000].map((amountCents) => ({ amountCents })),
  centuries: [{ date: '1650', amountCents: 4000 }, { date: '1921-03' }, { amountCents: 950_000 }],
  dense: Array.from({ length: 500 }, (_, index) => ({
    date: new Date(Date.UTC(2016, 0, 1 + 7 * index)).toISOString().slice(0, 10),
    amountCents: 100 * Math.round(2000 + 6 * index + 300 * Math.sin(index / 11)),
  })),
};

async function openSeededItem(app: AppPage, fields: Partial<Item>, records: Partial<Dataset> = {}) {
  await openDataset(app, buildItemDataset(fields, records));
  await openWatch(app, fields.title ?? 'Field chronograph');
}

defineTour('Item Detail', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample' });
  await openWatch(app, 'Field chronograph');
  await captureScreen('item-overview');
  await app.getText('Reminders').scrollIntoViewIfNeeded();
  await captureScreen('item-overview-scrolled');
  await app.pressControl('More');
  await captureScreen('item-menu');
  await app.pressControl('Close');

  await app.pressControl('Timeline', 'tab');
  await captureScreen('item-timeline');
  await app.pressControl('Values', 'tab');
  await captureScreen('item-values');
  await app.pressControl(/^Appraisal/);
  await captureScreen('value-editor-linked');
  await app.pressControl('Cancel');
  await app.pressControl('Add value');
  await app.typeText('Amount', '12,5,0');
  await app.typeText('Date', '2999');
  await app.pressControl('Save');
  await captureScreen('value-editor-errors');
});

defineTour('Photo viewer', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', libraryPermission: 'denied' });
  await openWatch(app, 'Field chronograph');
  await app.pressControl('Photo 1 of 3');
  await captureScreen('viewer');
  await app.pressControl('Close');

  await app.pressControl('Receipt 1 of 1');
  await app.pressControl('Rotate');
  await app.pressControl('Save to gallery');
  await captureScreen('viewer-rotated-denied');
});

defineTour('Item Detail without records', async (app, captureScreen) => {
  await openSeededItem(app, {});
  await captureScreen('item-overview-empty');
  await app.pressControl('Timeline', 'tab');
  await captureScreen('item-timeline-empty');
  await app.pressControl('Values', 'tab');
  await captureScreen('item-values-empty');
});

defineTour('Item Detail with extreme records', async (app, captureScreen) => {
  const loss = buildEvent({ type: 'lost', date: '2026-12-01', reference: 'CR-2026-118842' });
  const maximum = { amountCents: MAX_AMOUNT_CENTS, currency: 'USD' };
  await openSeededItem(
    app,
    { title: LONG_TEXT, status: 'lost', serialNumber: 'A1B2C3D4E5'.repeat(8), model: LONG_TEXT },
    {
      photos: [buildPhoto({ isCover: true }), buildPhoto({ kind: 'document', eventId: loss.id })],
      events: [
        { ...loss, notes: 'Taken from a hotel safe.' },
        buildEvent({ type: 'other', title: LONG_TEXT, counterparty: LONG_TEXT }),
        buildEvent({ type: 'other', title: 'Earlier owner', date: '1964' }),
      ],
      values: [
        ...['EUR', 'GBP', 'CHF', 'JPY', 'USD'].map((currency, index) =>
          buildValueEntry({ currency, date: String(2010 + index) }),
        ),
        buildValueEntry({ ...maximum, source: 'insurance_schedule', note: LONG_TEXT }),
      ],
    },
  );
  await captureScreen('item-overview-extreme');
  await app.pressControl('Photo 1 of 1');
  await captureScreen('viewer-missing');
  await app.pressControl('Close');
  await app.pressControl('Timeline', 'tab');
  await captureScreen('item-timeline-extreme');
  await app.pressControl('Values', 'tab');
  await captureScreen('item-values-extreme');
});

defineTour('Value chart', async (app, captureScreen) => {
  const items = Object.keys(VALUE_HISTORIES).map((name) => buildItem({ id: name, title: name }));
  const values = Object.entries(VALUE_HISTORIES).flatMap(([itemId, history]) =>
    history.map((fields) => buildValueEntry({ ...fields, itemId })),
  );
  await openDataset(app, { collections: [buildCollection()], items, values });
  await app.pressControl(/^Watches/);

  for (const { title } of items) {
    await app.pressControl(new RegExp(`^${title}`));
    await app.pressControl('Values', 'tab');
    await captureScreen(`item-values-${title}`);
    await app.pressControl('Back');
  }
});
