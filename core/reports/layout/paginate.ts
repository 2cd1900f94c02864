// Distributes blocks over pages. Print engines cannot repeat a footer, so the app breaks the pages.

import {
  type Block,
  createGap,
  createText,
  type Shape,
  shiftShapes,
  stackBlocks,
  truncateText,
} from './blocks';
import type { ContentArea } from './paper';

/** Shapes positioned relative to the top of the paper. */
export type Page = Shape[];

/** A block up to this height moves to the next page rather than break. */
const MAX_UNBROKEN_HEIGHT_PT = 460;
/** A taller block starts on the current page if this much remains, which holds its leading image. */
const MIN_FRAGMENT_HEIGHT_PT = 260;

export function* paginateBlocks(blocks: Iterable<Block>, area: ContentArea): Generator<Page> {
  let page: Page = [];
  let cursorPt = area.topPt;

  for (const block of blocks) {
    const requiredHeightPt =
      block.heightPt <= MAX_UNBROKEN_HEIGHT_PT ? block.heightPt : MIN_FRAGMENT_HEIGHT_PT;
    if (block.shapes.length > 0 && cursorPt + requiredHeightPt > area.bottomPt) {
      yield page;
      page = [];
      cursorPt = area.topPt;
    }

    let remainingBlock = block;
    for (;;) {
      const { fittingShapes, overflow } = splitBlock(remainingBlock, area.bottomPt - cursorPt);
      page = page.concat(shiftShapes(fittingShapes, cursorPt));
      if (!overflow) break;
      yield page;
      page = [];
      cursorPt = area.topPt;
      remainingBlock = stackBlocks([createContinuationHeading(block, area), overflow]);
    }
    cursorPt += remainingBlock.heightPt;
  }
  yield page;
}

interface BlockSplit {
  fittingShapes: Shape[];
  overflow?: Block;
}

/** Text lines and images move whole to the overflow. A box continues in it. */
function splitBlock(block: Block, availableHeightPt: number): BlockSplit {
  if (block.heightPt <= availableHeightPt) return { fittingShapes: block.shapes };

  const isOverflowing = (shape: Shape): boolean => shape.topPt + shape.heightPt > availableHeightPt;
  const cutPt = block.shapes
    .filter((shape) => shape.kind !== 'box' && isOverflowing(shape))
    .reduce((topPt, shape) => Math.min(topPt, shape.topPt), Infinity);

  const fittingShapes = block.shapes.flatMap((shape) => {
    if (shape.kind === 'box') return cropBox(shape, 0, Math.min(cutPt, availableHeightPt));
    return isOverflowing(shape) ? [] : [shape];
  });
  if (cutPt === Infinity) return { fittingShapes };

  const overflowShapes = block.shapes.flatMap((shape) => {
    if (shape.kind === 'box') return cropBox(shape, cutPt, Infinity);
    return isOverflowing(shape) ? [shape] : [];
  });
  return {
    fittingShapes,
    overflow: { heightPt: block.heightPt - cutPt, shapes: shiftShapes(overflowShapes, -cutPt) },
  };
}

function cropBox(box: Shape, minTopPt: number, maxBottomPt: number): Shape[] {
  const topPt = Math.max(box.topPt, minTopPt);
  const heightPt = Math.min(box.topPt + box.heightPt, maxBottomPt) - topPt;
  return heightPt > 0 ? [{ ...box, topPt, heightPt }] : [];
}

function createContinuationHeading({ continuationLabel }: Block, { column }: ContentArea): Block {
  if (continuationLabel === undefined) return createGap(0);
  const text = truncateText(`Continued: ${continuationLabel}`, 'small', column.widthPt);
  return stackBlocks([createText(text, 'small', column), createGap(6)]);
}
