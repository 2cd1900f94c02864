import { fromByteArray } from 'base64-js';

import { EARLIER_OWNER_TITLE } from '../../constants/labels';
import {
  buildCollection,
  buildEvent,
  buildItem,
  buildPhoto,
  buildValueEntry,
  DEFAULT_ITEM_ID,
} from '../../dev/data/builders';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { createReportCore, PROVENANCE_REQUEST } from '../../dev/testing/generateTestReport';
import type { Photo } from '../records/types';

const PUBLIC_PHOTOS = [buildPhoto({ isCover: true }), buildPhoto({ kind: 'condition' })];
const PRIVATE_PHOTOS = [
  buildPhoto({ kind: 'receipt' }),
  buildPhoto({ kind: 'document' }),
  buildPhoto({ kind: 'document', eventId: 'appraisal' }),
  buildPhoto({ kind: 'item', eventId: 'appraisal', order: 1 }),
];

const DATASET = {
  collections: [buildCollection({ name: 'Private collection', policyNumber: 'Private policy' })],
  items: [
    buildItem({
      id: DEFAULT_ITEM_ID,
      maker: 'Atelier Nord',
      serialNumber: 'AN-2648',
      description: 'Private description',
      conditionNotes: 'Private condition',
      acquiredOn: '2019-03-04',
      acquiredFrom: 'Private seller',
      acquisitionPriceCents: 11_111,
      acquisitionCurrency: 'USD',
      customFields: [
        { label: 'Materials', value: 'Steel', showInReports: true },
        { label: 'Storage location', value: 'Private safe', showInReports: true },
        { label: 'Subject', value: 'Hidden subject', showInReports: false },
      ],
    }),
  ],
  events: [
    buildEvent({
      id: 'appraisal',
      type: 'appraised',
      date: '2026-09-12',
      counterparty: 'Private appraiser',
      location: 'Private address',
      notes: 'Private notes',
    }),
    buildEvent({ type: 'other', date: '1965', title: EARLIER_OWNER_TITLE }),
    buildEvent({ type: 'other', date: '2020', title: 'Private title' }),
    buildEvent({ type: 'exhibited', date: '2021', location: 'Providence' }),
    buildEvent({ type: 'lost', date: '2022', reference: 'Private reference' }),
    buildEvent({ type: 'sold', date: '2027-01', amountCents: 22_222, currency: 'USD' }),
  ],
  values: [buildValueEntry({ amountCents: 33_333, note: 'Private valuation' })],
  photos: [...PUBLIC_PHOTOS, ...PRIVATE_PHOTOS],
};

const PRIVATE_TEXTS = [
  ...['owner', 'policy', 'description', 'condition', 'seller', 'safe', 'appraiser', 'address']
    .concat('notes', 'title', 'reference', 'valuation')
    .map((noun) => `Private ${noun}`),
  '111.11 USD',
  '222.22 USD',
  '333.33 USD',
];

async function printProvenance(isBuyersCopy: boolean) {
  const { printReport } = await createReportCore(DATASET);
  return printReport(PROVENANCE_REQUEST, { ownerName: 'Private owner', isBuyersCopy });
}

function getInlinedPhotos(html: string): Photo[] {
  return DATASET.photos.filter(({ filePath }) =>
    html.includes(fromByteArray(createFakeJpeg(filePath))),
  );
}

describe('the owner’s copy', () => {
  test('prints every detail', async () => {
    const { text } = await printProvenance(false);

    expect(PRIVATE_TEXTS.filter((privateText) => !text.includes(privateText))).toEqual([]);
  });

  test('prints every photo and document', async () => {
    expect(getInlinedPhotos((await printProvenance(false)).html)).toEqual(DATASET.photos);
  });

  test('lists the oldest event first', async () => {
    const { text } = await printProvenance(false);

    expect(text).toMatch(/Earlier owner[^]*Exhibited[^]*Appraised[^]*Sold/);
  });

  test('refers from an event to its numbered documents', async () => {
    const { text } = await printProvenance(false);

    expect(text).toMatch(/See documents 1 to 2[^]*Document 2 · Appraised · Sep 12, 2026/);
  });

  test('leaves out a custom field that is hidden from reports', async () => {
    expect((await printProvenance(false)).text).not.toContain('Hidden subject');
  });
});

describe('the buyer’s copy', () => {
  test('has no price, value, name, note or policy number', async () => {
    expect((await printProvenance(true)).html).not.toMatch(
      /Private|Hidden|USD|\d{3}\.\d\d\b(?!pt)/,
    );
  });

  test('has the photos of the item, and no receipt or document', async () => {
    expect(getInlinedPhotos((await printProvenance(true)).html)).toEqual(PUBLIC_PHOTOS);
  });

  test('keeps the identity and the dated history', async () => {
    const { text } = await printProvenance(true);

    expect(text).toMatch(/Atelier Nord[^]*AN-2648[^]*Steel[^]*1965\nEarlier owner[^]*Providence/);
  });

  test('says in its file name that it is a buyer’s copy', async () => {
    const { report } = await printProvenance(true);

    expect(report.parts[0]?.path).toContain('provenance-field-chronograph-buyers-copy');
  });
});
