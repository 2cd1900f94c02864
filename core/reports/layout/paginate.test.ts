import fc from 'fast-check';

import { type Block, createGap, createImage, createText, overlayBlocks } from './blocks';
import { type Page, paginateBlocks } from './paginate';
import { getContentArea, PAPERS } from './paper';

const AREA = getContentArea(PAPERS.letter);

function createLines(lineCount: number, prefix = 'Line'): Block {
  const lines = Array.from({ length: lineCount }, (_, index) => `${prefix} ${index}`);
  return createText(lines.join('\n'), 'body', AREA.column);
}

function getPages(blocks: Block[]) {
  return [...paginateBlocks(blocks, AREA)];
}

function getTexts(page: Page = []) {
  return page.flatMap((shape) => (shape.kind === 'text' ? [shape.text] : []));
}

const blocksArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 150 }), fc.integer({ min: 10, max: 280 })), {
    minLength: 1,
  })
  .map((sizes) =>
    sizes.map(([lineCount, imageHeightPt], index) =>
      overlayBlocks([
        createImage({ photoPath: 'documents/a.jpg', size: 'full' }, AREA.column, imageHeightPt),
        createLines(lineCount, `Block ${index}`),
      ]),
    ),
  );

test('moves a short block whole to the next page', () => {
  const pages = getPages([createLines(50), createLines(10)]);

  expect(pages.map((page) => page.length)).toEqual([50, 10]);
});

test('labels the continuation of a long block', () => {
  const pages = getPages([{ ...createLines(80), continuationLabel: 'Description' }]);

  expect(getTexts(pages[1])[0]).toBe('Continued: Description');
});

test('starts no page for a trailing gap', () => {
  expect(getPages([createLines(50), createGap(200)])).toHaveLength(1);
});

test('prints every line once and in order', () => {
  fc.assert(
    fc.property(blocksArbitrary, (blocks) => {
      const expectedTexts = blocks.flatMap(({ shapes }) => getTexts(shapes));
      expect(getPages(blocks).flatMap(getTexts)).toEqual(expectedTexts);
    }),
  );
});

test('keeps every shape inside the content area', () => {
  fc.assert(
    fc.property(blocksArbitrary, (blocks) => {
      const outsideShapes = getPages(blocks)
        .flat()
        .filter(({ topPt, heightPt }) => topPt < AREA.topPt || topPt + heightPt > AREA.bottomPt);
      expect(outsideShapes).toEqual([]);
    }),
  );
});

test('produces no blank page', () => {
  fc.assert(
    fc.property(blocksArbitrary, (blocks) => {
      expect(getPages(blocks)).not.toContainEqual([]);
    }),
  );
});
