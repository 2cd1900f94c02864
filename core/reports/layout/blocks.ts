// The layout model of reports: blocks of shapes at known positions, measured in points.

import type { FilePath } from '../../../services/files';
import { TEXT_STYLES, type TextStyleName } from './textStyles';
import { wrapText } from './wrapText';

/** A horizontal range. */
export interface Column {
  leftPt: number;
  widthPt: number;
}

interface Bounds extends Column {
  topPt: number;
  heightPt: number;
}

type Alignment = 'left' | 'center' | 'right';

/** One line of text. */
export interface TextShape extends Bounds {
  kind: 'text';
  text: string;
  styleName: TextStyleName;
  alignment: Alignment;
  isRightToLeft: boolean;
}

export interface ImageSource {
  photoPath: FilePath;
  size: 'thumbnail' | 'full';
}

export interface ImageShape extends Bounds, ImageSource {
  kind: 'image';
}

type BoxStyleName = 'rule' | 'panel' | 'frame' | 'dot';

/** A filled rectangle. It is the only shape that a page break may cut. */
interface BoxShape extends Bounds {
  kind: 'box';
  styleName: BoxStyleName;
}

export type Shape = TextShape | ImageShape | BoxShape;

export interface Block {
  heightPt: number;
  /** In reading order, and positioned relative to the top of the block. */
  shapes: Shape[];
  /** Names the block on the pages onto which it continues. */
  continuationLabel?: string;
}

export const RULE_THICKNESS_PT = 0.75;

/** Absent text gives a block without height. */
export function createText(
  text: string | null | undefined,
  styleName: TextStyleName,
  { leftPt, widthPt }: Column,
  alignment: Alignment = 'left',
): Block {
  const style = TEXT_STYLES[styleName];
  const lines = text ? wrapText(text, style, widthPt) : [];
  const shapes = lines.map((line, index): TextShape => ({
    kind: 'text',
    leftPt,
    widthPt,
    topPt: index * style.lineHeightPt,
    heightPt: style.lineHeightPt,
    text: line.text,
    styleName,
    // A single line stays next to its label in either direction.
    alignment: line.isRightToLeft && lines.length > 1 ? 'right' : alignment,
    isRightToLeft: line.isRightToLeft,
  }));
  return {
    heightPt: lines.length * style.lineHeightPt,
    shapes: shapes.filter((shape) => shape.text !== ''),
  };
}

/** Shortens `text` to one line. Use it only to repeat text that the report also prints in full. */
export function truncateText(text: string, styleName: TextStyleName, widthPt: number): string {
  const style = TEXT_STYLES[styleName];
  const ellipsisWidthPt = 2 * style.sizePt;
  const [firstLine, secondLine] = wrapText(text, style, widthPt - ellipsisWidthPt);
  return `${firstLine?.text ?? ''}${secondLine ? '…' : ''}`;
}

export function createImage(source: ImageSource, column: Column, heightPt: number): Block {
  return { heightPt, shapes: [{ kind: 'image', ...source, ...column, topPt: 0, heightPt }] };
}

export function createBox(styleName: BoxStyleName, column: Column, heightPt: number): Block {
  return { heightPt, shapes: [{ kind: 'box', styleName, ...column, topPt: 0, heightPt }] };
}

export function createRule(column: Column): Block {
  return createBox('rule', column, RULE_THICKNESS_PT);
}

/** Draws a gray frame with `label` in its center, in place of an image. */
export function createPlaceholder(label: string, column: Column, heightPt: number): Block {
  const text = createText(label, 'small', column, 'center');
  return overlayBlocks([
    createBox('frame', column, heightPt),
    padBlock(text, (heightPt - text.heightPt) / 2),
  ]);
}

export function createGap(heightPt: number): Block {
  return { heightPt, shapes: [] };
}

export function padBlock(block: Block, topPt: number, bottomPt = 0): Block {
  return {
    ...block,
    heightPt: topPt + block.heightPt + bottomPt,
    shapes: shiftShapes(block.shapes, topPt),
  };
}

/** Arranges `blocks` from top to bottom. */
export function stackBlocks(blocks: readonly Block[]): Block {
  const shapes: Shape[] = [];
  let heightPt = 0;
  for (const block of blocks) {
    for (const shape of shiftShapes(block.shapes, heightPt)) shapes.push(shape);
    heightPt += block.heightPt;
  }
  return { heightPt, shapes };
}

/** Aligns the tops of `blocks`, which puts blocks of different columns side by side. */
export function overlayBlocks(blocks: readonly Block[]): Block {
  return {
    heightPt: blocks.reduce((heightPt, block) => Math.max(heightPt, block.heightPt), 0),
    shapes: blocks.flatMap((block) => block.shapes),
  };
}

export function shiftShapes(shapes: Shape[], offsetPt: number): Shape[] {
  if (offsetPt === 0) return shapes;
  return shapes.map((shape) => ({ ...shape, topPt: shape.topPt + offsetPt }));
}

export function insetColumn(column: Column, leftInsetPt: number, rightInsetPt = 0): Column {
  return {
    leftPt: column.leftPt + leftInsetPt,
    widthPt: column.widthPt - leftInsetPt - rightInsetPt,
  };
}

/** Divides `column` into a left column of `widthPt` and the remainder after `gapPt`. */
export function splitColumn(column: Column, widthPt: number, gapPt = 0): [Column, Column] {
  return [{ leftPt: column.leftPt, widthPt }, insetColumn(column, widthPt + gapPt)];
}

interface Grid {
  columnCount: number;
  gapPt: number;
}

/** Arranges `cells` in equal columns, and returns one block for each row. */
export function createGridRows<Cell>(
  cells: readonly Cell[],
  column: Column,
  { columnCount, gapPt }: Grid,
  createCell: (cell: Cell, cellColumn: Column) => Block,
): Block[] {
  const widthPt = Math.floor((column.widthPt - gapPt * (columnCount - 1)) / columnCount);
  const rows: Block[] = [];
  for (let startIndex = 0; startIndex < cells.length; startIndex += columnCount) {
    const rowCells = cells
      .slice(startIndex, startIndex + columnCount)
      .map((cell, index) =>
        createCell(cell, { leftPt: column.leftPt + index * (widthPt + gapPt), widthPt }),
      );
    rows.push(overlayBlocks(rowCells));
  }
  return rows;
}
