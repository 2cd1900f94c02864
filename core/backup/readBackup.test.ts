import fc from 'fast-check';

import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import type { FakeFile } from '../../dev/fakes/fakePickers';
import {
  createTextFile,
  exportDataset,
  importFiles,
  ONE_PHOTO_PER_PART,
  parseJsonFile,
  readFiles,
} from '../../dev/testing/backupFiles';
import { createTestCore, createTestServices } from '../../dev/testing/createTestCore';
import { readStoredState } from '../../dev/testing/storageState';
import { AbortError } from '../../utils/async';
import { MAX_RECORD_COUNT } from '../storage/recordLimit';
import { BackupFileError } from './errors';
import { MAX_RECORD_BYTE_COUNT } from './limits';
import { CHUNK_BYTE_COUNT } from './readPart';

type BackupJson = ReturnType<typeof parseJsonFile>;

let validFile: FakeFile;
beforeAll(async () => {
  [validFile] = await exportDataset(buildLinkedDataset());
});

function editBackup(editJson: (json: BackupJson) => unknown) {
  const json = parseJsonFile(validFile);
  editJson(json);
  return createTextFile(JSON.stringify(json));
}

/** Resolves to the cause of the refusal, after checking that no file is left behind. */
async function readRefusal(...files: FakeFile[]) {
  const services = createTestServices();
  const error = await readFiles(services, files).catch((reason) => reason);
  expect(error).toBeInstanceOf(BackupFileError);
  expect([...services.files.contents.keys()]).toEqual([]);
  return error.detail;
}

async function importState(file: FakeFile) {
  const testCore = await createTestCore();
  await importFiles(testCore, [file], 'replace');
  return readStoredState(testCore.services);
}

function reverseKeys(_: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each<[string, (json: BackupJson) => string]>([
  ['minified', (json) => JSON.stringify(json)],
  ['pretty-printed with CRLF', (json) => JSON.stringify(json, null, '\t').replace(/\n/g, '\r\n')],
  ['key-reordered', (json) => JSON.stringify(json, reverseKeys)],
  ['byte-order-marked', (json) => `\uFEFF${JSON.stringify(json)}`],
  ['null-free', (json) => JSON.stringify(json, (_, value) => value ?? undefined)],
  ['slash-escaped', (json) => JSON.stringify(json).replace(/\//g, '\\/')],
  ['space-separated-time', (json) => JSON.stringify(json).replace(/(\d)T(\d)/g, '$1 $2')],
  ['colonless-offset', (json) => JSON.stringify(json).replace(/\.000Z/g, '+0000')],
  ['extended', (json) => JSON.stringify({ comment: { items: [1] }, ...json })],
])('imports a %s file like the original', async (_, serializeJson) => {
  const file = createTextFile(serializeJson(parseJsonFile(validFile)));

  expect(await importState(file)).toEqual(await importState(validFile));
});

test('imports a character that a chunk boundary splits', async () => {
  const characterOffset = validFile.bytes.findIndex((byte) => byte > 0x7f);
  const padding = ' '.repeat(CHUNK_BYTE_COUNT - characterOffset - 1);
  const file = createTextFile(padding + new TextDecoder().decode(validFile.bytes));

  expect(await importState(file)).toEqual(await importState(validFile));
});

test.each([
  ['', /empty/],
  ['title,serial\nWatch,1', /not a JSON file/],
  ['%PDF-1.7', /not a JSON file/],
  ['{"schemaVersion":1,,}', /not valid JSON/],
  ['{"schemaVersion":1}{}', /not valid JSON/],
  ['[]', /not a Vitrine export/],
  ['{"items":[{"name":"other app"}]}', /not a Vitrine export/],
  ['{"items":[{"kind":"new"}],"schemaVersion":2}', /newer version/],
  [`{"items":${'['.repeat(40)}`, /nested more than 16 levels/],
])('refuses the text %j', async (text, expectedCause) => {
  expect(await readRefusal(createTextFile(text))).toMatch(expectedCause);
});

test.each<[string, (json: BackupJson) => unknown]>([
  ['Field “schemaVersion”: Expected the number 1.', (json) => (json.schemaVersion = '1')],
  ['Field “exportedAt”: It is missing.', (json) => delete json.exportedAt],
  ['The list “events” is missing.', (json) => delete json.events],
  ['The list “items” is missing.', (json) => (json.items = { a: json.items[0] })],
  ['Item 3: Expected a record.', (json) => json.items.push(null)],
  ['Item 2, field “title”: It is missing.', (json) => delete json.items[1].title],
  [
    'Item 2 (“Émail brooch”), field “category”: Expected one',
    (json) => (json.items[1].category = 1),
  ],
  ['field “title”: Use at most 120 characters', (json) => (json.items[0].title = 'é'.repeat(121))],
  ['Event 1, field “date”: Expected a date', (json) => (json.events[0].date = '2021-02-30')],
  ['field “amount”: Expected a number.', (json) => (json.values[0].amount = '12')],
  ['field “amount”: Use at most two decimals.', (json) => (json.values[0].amount = 1.005)],
  ['field “amount”: The amount can’t be negative.', (json) => (json.values[0].amount = -1)],
  ['field “dueAt”: Expected a local time', (json) => (json.reminders[0].dueAt += 'Z')],
  ['field “repeatMonths”: It is missing.', (json) => (json.reminders[0].repeatMonths = null)],
  ['None of the file’s items has the id “x”.', (json) => (json.events[0].itemId = 'x')],
  ['belongs to another item', (json) => (json.values[0].eventId = json.events[5].id)],
  ['appears twice', (json) => json.photos.push(json.photos[0])],
  ['Photo 3, field “base64”: It is missing.', (json) => delete json.photos[2].base64],
  ['not valid base64', (json) => (json.photos[2].base64 = 'AB!=')],
  ['not valid base64', (json) => (json.photos[2].base64 = 'AB==AAAA')],
  ['not valid base64', (json) => (json.photos[2].base64 = 'AAAAA')],
  ['not valid base64', (json) => (json.photos[2].base64 = 'AAA\n')],
  ['not valid base64', (json) => (json.photos[2].base64 = '')],
  ['far more fields', (json) => (json.items[0].extra = Array(10_000).fill(0))],
  ['larger than 20 MB', (json) => (json.photos[0].base64 = 'A'.repeat(27_000_000))],
  ['Expected a time such as', (json) => (json.items[0].createdAt = '9999-12-31T23:00:00-05:00')],
  ['A record is too large', (json) => (json.note = 'A'.repeat(MAX_RECORD_BYTE_COUNT + 1_000_000))],
])('names the cause: %s', async (expectedCause, editJson) => {
  expect(await readRefusal(editBackup(editJson))).toContain(expectedCause);
});

test('refuses more records than the limit', async () => {
  const file = createTextFile(`{"items":[${'0,'.repeat(MAX_RECORD_COUNT + 1)}`);

  expect(await readRefusal(file)).toMatch(/more than 500000 records/);
});

test('refuses a file that is cut off at any byte', async () => {
  const lengthArbitrary = fc.integer({ min: 1, max: validFile.bytes.length - 2 });
  await fc.assert(
    fc.asyncProperty(lengthArbitrary, async (length) => {
      const file = { ...validFile, bytes: validFile.bytes.slice(0, length) };
      expect(await readRefusal(file)).toMatch(/cut off/);
    }),
  );
});

test('names the damaged file among several', async () => {
  const [firstPart, secondPart] = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);
  const damagedPart = { ...secondPart, bytes: secondPart.bytes.slice(0, 99) };

  expect(await readRefusal(firstPart, damagedPart)).toMatch(/part-2-of-4.json”: The file is cut/);
});

test('refuses parts without part 1', async () => {
  const [, ...laterParts] = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);

  expect(await readRefusal(...laterParts)).toMatch(/Part 1 of 4/);
});

test('refuses two different exports', async () => {
  const otherFile = editBackup((json) => (json.exportedAt = '2020-01-01T00:00:00Z'));

  expect(await readRefusal(validFile, otherFile)).toMatch(/are different exports/);
});

test('names missing and foreign parts', async () => {
  const parts = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);
  const foreignParts = await exportDataset(buildLinkedDataset(), ONE_PHOTO_PER_PART);

  const backup = await readFiles(createTestServices(), [parts[0], foreignParts[1], parts[2]]);

  expect(backup).toMatchObject({
    missingPartNumbers: [2, 4],
    foreignFileNames: [foreignParts[1].name],
  });
});

test('stages each photo once when a file is chosen twice', async () => {
  const services = createTestServices();

  await readFiles(services, [validFile, validFile]);

  expect(services.files.listDirectory('documents/staging')).toHaveLength(3);
});

test('leaves no file after a cancellation', async () => {
  const services = createTestServices();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(readFiles(services, [validFile], options)).rejects.toBeInstanceOf(AbortError);
  expect([...services.files.contents.keys()]).toEqual([]);
});

test('checks the free space before it reads', async () => {
  const services = createTestServices();
  services.disk.availableByteCount = validFile.bytes.length - 1;

  await expect(readFiles(services, [validFile])).rejects.toMatchObject({
    userMessage: 'Not enough storage',
  });
});
