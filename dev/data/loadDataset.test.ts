import { createAppCore } from '../../core/appCore';
import { createFakeServices } from '../fakes/createFakeServices';
import { mockPictureServer, SERVED_PICTURE } from '../testing/pictureServer';
import { type DatasetName, loadDataset } from './loadDataset';

async function loadRecords(datasetName: DatasetName) {
  const services = createFakeServices();
  await loadDataset(services, datasetName);
  return { files: services.files, records: createAppCore(services).repository.records.getValue() };
}

beforeEach(() => mockPictureServer());
afterEach(() => jest.restoreAllMocks());

test('writes a file for each sample photo', async () => {
  const { files, records } = await loadRecords('sample');

  const contents = records.photos.getAll().map((photo) => files.getBytes(photo.filePath));
  expect(contents).toEqual(Array(21).fill(SERVED_PICTURE));
});

test('backs the 40,000 large photos with one file per picture', async () => {
  const { files, records } = await loadRecords('large');

  const storedPhotos = records.photos.getAll().filter((photo) => files.hasFile(photo.filePath));
  expect(storedPhotos.length).toBe(40_000);
  expect(files.listDirectory('documents/photos')).toHaveLength(15);
});

test('names the status of a failed picture request', async () => {
  mockPictureServer(404);

  await expect(loadRecords('sample')).rejects.toThrow('failed with status 404');
});
