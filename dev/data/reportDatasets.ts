// The data sets of report tests: plain numbered items, and one with every input at its limit.

import { createPhotoPath } from '../../core/photos/photoPaths';
import type { Dataset } from '../../core/storage/records';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildValueEntry,
  DEFAULT_ITEM_ID,
} from './builders';

/** Returns "Lot 1" to "Lot `itemCount`", each with a serial number, a cover and 100 USD. */
export function createLotDataset(itemCount: number): Dataset {
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItem({
      id: `lot-${index + 1}`,
      title: `Lot ${index + 1}`,
      serialNumber: `SN-${index + 1}-X`,
    }),
  );
  return {
    collections: [buildCollection()],
    items,
    photos: items.map(({ id }) =>
      buildPhoto({ itemId: id, isCover: true, filePath: createPhotoPath(id) }),
    ),
    values: items.map(({ id }) => buildValueEntry({ itemId: id, amountCents: 10_000 })),
    events: [],
    reminders: [],
  };
}

/** Joins numbered copies of `word`, so that a test notices any lost or repeated line. */
function createNumberedText(word: string, separator: string, length: number): string {
  const words = Array.from({ length }, (_, index) => `${word}${index}`);
  return words.join(separator).slice(0, length).trim();
}

export const LONG_TEXTS = {
  title: 'W'.repeat(120),
  serialNumber: createNumberedText('MW', '', 80),
  description: createNumberedText('description', ' ', 10_000),
  conditionNotes: createNumberedText('line', '\n', 1500),
  customFieldValue: createNumberedText('UNBROKEN', '', 3000),
  eventNotes: createNumberedText('Service', ' ', 10_000),
  blankLines: `Before the gap${'\n'.repeat(5000)}After the gap`,
  cjk: '江戸時代の根付、象牙に精緻な彫刻。清代青花瓷瓶，保存完好。'.repeat(12),
  arabic: 'ساعة جيب ذهبية من القرن التاسع عشر مع سلسلة أصلية '.repeat(12).trim(),
  hebrew: 'פמוט כסף עתיק מעבודת יד עם חותמת הצורף '.repeat(12).trim(),
  cyrillic: 'Широкая шкатулка, жемчуг и эмаль ЖШЩЮМ '.repeat(12).trim(),
  script: '<script>alert("x")</script> & <img src=x>',
};

export const TWELVE_CURRENCIES = 'USD AUD BRL CAD CHF CNY EUR GBP HKD JPY MXN SEK'.split(' ');

/** The item `DEFAULT_ITEM_ID` holds the long texts. Each other item has its own currency. */
export function createLongTextDataset(): Dataset {
  const { title, serialNumber, description, conditionNotes, cjk, arabic, hebrew } = LONG_TEXTS;
  const longLine = createNumberedText('Maker', ' ', 200);
  const customFields = [
    { label: longLine, value: LONG_TEXTS.customFieldValue },
    { label: '銘', value: cjk },
    { label: 'Arabic', value: arabic },
    { label: 'Hebrew', value: hebrew },
    { label: 'Cyrillic', value: LONG_TEXTS.cyrillic },
    { label: 'Blank lines', value: LONG_TEXTS.blankLines },
  ].map((field) => ({ ...field, showInReports: true }));
  const longItem = buildItem({
    ...{ id: DEFAULT_ITEM_ID, title, serialNumber, description, conditionNotes, customFields },
    ...{ maker: longLine, model: longLine, acquiredFrom: longLine, acquiredOn: '2019-03-04' },
    ...{ acquisitionPriceCents: 99_999_999_999, acquisitionCurrency: 'MWK' },
  });
  const otherTitles = [LONG_TEXTS.script, cjk, arabic, hebrew, '⌚️ 💎 Émail “Œuvre”'];
  const otherItems = TWELVE_CURRENCIES.slice(1).map((currency, index) =>
    buildItem({ title: otherTitles[index]?.slice(0, 120) ?? `Coin in ${currency}` }),
  );
  const items = [longItem, ...otherItems];
  const event = buildEvent({
    type: 'appraised',
    counterparty: longLine,
    notes: LONG_TEXTS.eventNotes,
  });

  return {
    collections: [buildCollection({ name: 'M'.repeat(60), policyNumber: longLine })],
    items,
    events: [event, buildEvent({ type: 'other', date: '2025', title: longLine, notes: arabic })],
    values: items.map(({ id }, index) =>
      buildValueEntry({
        itemId: id,
        amountCents: 99_999_999_999,
        currency: TWELVE_CURRENCIES[index],
        note: LONG_TEXTS.script,
      }),
    ),
    photos: [
      buildPhoto({ isCover: true }),
      buildPhoto({ order: 1 }),
      buildPhoto({ kind: 'receipt' }),
      buildPhoto({ kind: 'document', eventId: event.id }),
    ],
    reminders: [],
  };
}
