// Renders pages as HTML. All text passes through `escapeHtml`, and the only sources are inline images.

import { BRAND_MARK } from '../../../constants/brandMark';
import { LIGHT_COLORS } from '../../../constants/colors';
import type { ImageSource, Shape, TextShape } from './blocks';
import type { Page } from './paginate';
import { createPageFooter, createPageHeader, type PageFrame } from './pageFrame';
import { getContentArea, MARGIN_PT, type Paper } from './paper';
import { TEXT_STYLES } from './textStyles';

export type GetImageBase64 = (source: ImageSource) => string;

/** A page element as tall as the paper would round up onto a second, blank page. */
const PAGE_HEIGHT_TOLERANCE_PT = 4;

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

const BRAND_MARK_SVG =
  `<svg viewBox="${BRAND_MARK.viewBox}"><path d="${BRAND_MARK.domePath}" fill="none" ` +
  `stroke="${LIGHT_COLORS.text}" stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round"/>` +
  `<path d="${BRAND_MARK.gemPath}" fill="${LIGHT_COLORS.gem}"/></svg>`;

export function renderDocument(
  pages: readonly Page[],
  frame: Omit<PageFrame, 'pageNumber' | 'pageCount'>,
  paper: Paper,
  getImageBase64: GetImageBase64,
): string {
  const area = getContentArea(paper);
  const pageElements = pages.map((page, index) => {
    const pageFrame = { ...frame, pageNumber: index + 1, pageCount: pages.length };
    const header = renderShapes(createPageHeader(pageFrame, area), getImageBase64);
    const footer = renderShapes(createPageFooter(pageFrame, area), getImageBase64);
    return (
      `<section><header>${header}${BRAND_MARK_SVG}</header>` +
      `<article>${renderShapes(page, getImageBase64)}</article><footer>${footer}</footer></section>`
    );
  });
  return (
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    '<meta name="format-detection" content="telephone=no">' +
    `<title>${escapeHtml(`${frame.label}: ${frame.title}`)}</title>` +
    `<style>${renderStyleSheet(paper)}</style></head><body>${pageElements.join('')}</body></html>`
  );
}

export function renderShapes(shapes: readonly Shape[], getImageBase64: GetImageBase64): string {
  return shapes.map((shape) => renderShape(shape, getImageBase64)).join('');
}

function renderShape(shape: Shape, getImageBase64: GetImageBase64): string {
  const position = `left:${shape.leftPt}pt;top:${shape.topPt}pt;width:${shape.widthPt}pt`;
  if (shape.kind === 'text') return renderText(shape, position);
  const style = `style="${position};height:${shape.heightPt}pt"`;
  if (shape.kind === 'box') return `<div class="${shape.styleName}" ${style}></div>`;
  return `<img class="frame" alt="" ${style} src="data:image/jpeg;base64,${getImageBase64(shape)}">`;
}

function renderText(shape: TextShape, position: string): string {
  const className =
    shape.alignment === 'left' ? shape.styleName : `${shape.styleName} ${shape.alignment}`;
  const direction = shape.isRightToLeft ? ' dir="rtl"' : '';
  return `<p class="${className}"${direction} style="${position}">${escapeHtml(shape.text)}</p>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

function renderStyleSheet({ widthPt, heightPt }: Paper): string {
  const textRules = Object.entries(TEXT_STYLES).map(
    ([styleName, { sizePt, lineHeightPt, isBold, color }]) =>
      `.${styleName}{font-size:${sizePt}pt;line-height:${lineHeightPt}pt;` +
      `font-weight:${isBold ? 700 : 400};color:${color}}`,
  );
  return `
@page{size:${widthPt}pt ${heightPt}pt;margin:0}
html{-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0;font-family:"Helvetica Neue",Roboto,Arial,sans-serif;font-variant-ligatures:no-common-ligatures}
section{position:relative;width:${widthPt}pt;height:${heightPt - PAGE_HEIGHT_TOLERANCE_PT}pt;background:${LIGHT_COLORS.surface}}
section+section{page-break-before:always}
p,div,img,svg{position:absolute;margin:0}
p{white-space:pre;text-align:left}
img{object-fit:contain}
svg{top:${MARGIN_PT - 1}pt;right:${MARGIN_PT + 33}pt;width:13pt;height:13pt}
${textRules.join('\n')}
.title,.longTitle{letter-spacing:-0.02em}
.overline{letter-spacing:0.06em}
.center{text-align:center}
.right{text-align:right}
.rule{background:${LIGHT_COLORS.border}}
.panel{background:${LIGHT_COLORS.accentSubtle};border-radius:9pt}
.frame{background:${LIGHT_COLORS.background};border-radius:5pt}
.dot{background:${LIGHT_COLORS.accent};border-radius:50%}
`;
}
