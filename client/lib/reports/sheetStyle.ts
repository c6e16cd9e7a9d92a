/** The sheet's measures in CSS pixels, and the style sheet that is made from them. */
import { PAPER } from "@/constants/theme";

import type { Font } from "./textMetrics";

/** A4 landscape is 1122 × 793 px, but iOS may print it at 1052 × 743. A sheet fits both. */
export const SHEET = { narrowest: 1052, widest: 1122, height: 730, side: 28, top: 30, bottom: 10 };

/** A sheet and the margin that the preview leaves around it. */
export const PREVIEW_WIDTH = SHEET.widest + 48;

export const TEXT_WIDTH = SHEET.narrowest - 2 * SHEET.side;
export const CELL = { padX: 3, padY: 3, border: 1 };
export const GAP = 8;
export const SIGNATURE_HEIGHT = 56;

/** 11 px is 8.25 pt, the smallest size on the page. */
export const FONTS = {
  title: { size: 17, lineHeight: 22, bold: true },
  caption: { size: 13, lineHeight: 22, bold: true },
  body: { size: 11, lineHeight: 14 },
  strong: { size: 11, lineHeight: 14, bold: true },
} satisfies Record<string, Font>;

const font = ({ size, lineHeight, bold }: Font) =>
  `font: ${bold ? 700 : 400} ${size}px/${lineHeight}px Helvetica, Arial, Roboto, sans-serif`;

export const SHEET_CSS = `
@page { size: A4 landscape; margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { ${font(FONTS.body)}; color: ${PAPER.ink}; overflow-wrap: break-word; text-rendering: geometricPrecision }
section { position: relative; min-height: ${SHEET.height}px; padding: ${SHEET.top}px ${SHEET.side}px ${SHEET.bottom + FONTS.body.lineHeight + GAP}px; background: ${PAPER.sheet} }
section + section { page-break-before: always }
h1 { ${font(FONTS.title)} }
h2 { ${font(FONTS.caption)}; padding-top: ${GAP}px }
i { ${font(FONTS.body)}; display: block; font-style: italic }
table { width: 100%; margin-top: ${GAP}px; table-layout: fixed; border-collapse: collapse }
th, td { padding: ${CELL.padY}px ${CELL.padX}px; border: ${CELL.border}px solid ${PAPER.ink}; white-space: pre-line }
th { background: ${PAPER.shade} }
.centre { text-align: center }
.right { text-align: right }
.bold { font-weight: 700 }
.footnote { padding-top: ${GAP}px }
.signature { height: ${SIGNATURE_HEIGHT}px; padding-top: ${SIGNATURE_HEIGHT - 18}px; text-align: right }
.signature span { display: inline-block; width: 220px; margin-left: 32px; border-top: 1px dotted; text-align: center }
footer { position: absolute; left: ${SHEET.side}px; right: ${SHEET.side}px; bottom: ${SHEET.bottom}px; display: flex; justify-content: space-between }
@media screen {
  body { background: ${PAPER.desk} }
  section { width: ${SHEET.widest}px; margin: 24px auto; content-visibility: auto }
}`;
