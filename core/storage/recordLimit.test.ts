import { buildItem, buildValueEntry } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { assertRecordLimit, MAX_RECORD_COUNT } from './recordLimit';
import { createTables } from './records';

const item = buildItem();
const valueEntry = buildValueEntry();
const LIMIT_ERROR = `recordCount must be at most ${MAX_RECORD_COUNT}`;

/** The events are counted but never indexed, so the array needs no rows. */
function createTablesWithCount(recordCount: number) {
  return createTables({ items: [item], events: new Array(recordCount - 1) });
}

test('accepts the record that reaches the limit', () => {
  const tables = createTablesWithCount(MAX_RECORD_COUNT - 1);

  expect(() => assertRecordLimit(tables, { upserts: { values: [valueEntry] } })).not.toThrow();
});

test('accepts an edit at the limit', () => {
  const tables = createTablesWithCount(MAX_RECORD_COUNT);

  expect(() => assertRecordLimit(tables, { upserts: { items: [item] } })).not.toThrow();
});

test('accepts a replacement at the limit', () => {
  const tables = createTablesWithCount(MAX_RECORD_COUNT);
  const changeSet = { upserts: { values: [valueEntry] }, deletes: { items: [item.id] } };

  expect(() => assertRecordLimit(tables, changeSet)).not.toThrow();
});

test('rejects a commit that exceeds the limit', async () => {
  const { core, getRecords } = await createTestCore();
  jest.spyOn(getRecords().events, 'rowCount', 'get').mockReturnValue(MAX_RECORD_COUNT);

  const commit = core.commitOperation(() => ({ upserts: { items: [item] } }));

  await expect(commit).rejects.toThrow(LIMIT_ERROR);
});
