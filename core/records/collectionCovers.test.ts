import { buildCollection, buildItem, buildPhoto } from '../../dev/data/builders';
import { buildRecords } from '../../dev/data/buildRecords';
import { getCollectionCovers, getCoverCandidates } from './collectionCovers';

const items = [buildItem(), buildItem(), buildItem()];
const firstCover = buildPhoto({ itemId: items[1].id, isCover: true });
const secondCover = buildPhoto({ itemId: items[2].id, isCover: true });
const detailPhoto = buildPhoto({ itemId: items[2].id, order: 1 });
const receipt = buildPhoto({ itemId: items[0].id, kind: 'receipt' });
const records = buildRecords({ items, photos: [receipt, firstCover, secondCover, detailPhoto] });

test('uses the cover of the first item that has a photo', () => {
  expect(getCollectionCovers(records, buildCollection(), 1)).toEqual([firstCover]);
});

test('puts the chosen photo first and does not repeat its item', () => {
  const collection = buildCollection({ coverPhotoId: detailPhoto.id });

  expect(getCollectionCovers(records, collection, 3)).toEqual([detailPhoto, firstCover]);
});

test('offers item photos as covers, but no receipts', () => {
  expect(getCoverCandidates(records, buildCollection().id)).toEqual([
    firstCover,
    secondCover,
    detailPhoto,
  ]);
});
