/** A table as measured blocks, which can be dealt out over sheets. */
import { groupBy } from "@/lib/collections";

import { type Block, headingBlock, NOTHING, stack, textBlock, wrap } from "./markup";
import { CELL, FONTS, GAP, TEXT_WIDTH } from "./sheetStyle";
import type { ColumnLook, Heading, Row, Table } from "./table";

const INSET = 2 * CELL.padX + CELL.border;
const ROW_PADDING = 2 * CELL.padY + CELL.border;

/** A column with the width that its text gets on the narrowest sheet. */
type Sized = ColumnLook & { share: number; room: number };

export interface TableBlocks {
  /** Opens the table on each of its sheets. */
  head: Block;
  /** Each inner list stays on one sheet if any sheet can hold it. */
  rows: Block[][];
  /** Closes the table on each of its sheets. */
  foot: Block;
}

function sized(columns: ColumnLook[]): Sized[] {
  const total = columns.reduce((weights, { weight }) => weights + weight, 0);
  return columns.map((column) => {
    const share = column.weight / total;
    return { ...column, share, room: Math.floor(share * (TEXT_WIDTH - CELL.border)) - INSET };
  });
}

const tallest = (cells: Block[]) => Math.max(0, ...cells.map(({ height }) => height));

const tableRow = (cells: Block[]): Block => ({
  html: `<tr>${stack(...cells).html}</tr>`,
  height: tallest(cells) + ROW_PADDING,
});

function headerRows(columns: Sized[], inEnglish: boolean): Block {
  const header = (heading: Heading, room: number, span = "") =>
    wrap(`<th${span}>`, headingBlock(heading, room, FONTS.strong, inEnglish), "</th>");
  const grouped = columns.filter(({ group }) => group);
  if (grouped.length === 0) return tableRow(columns.map((each) => header(each.heading, each.room)));

  const spanning: Block[] = [];
  const upper = [...groupBy(columns, (column) => column.group ?? column).values()].map(
    (members) => {
      const [{ group, heading, room }] = members;
      if (!group) return header(heading, room, ' rowspan="2"');
      const width = members.reduce((total, member) => total + member.room, 0);
      const cell = header(group, width, ` colspan="${members.length}"`);
      spanning.push(cell);
      return cell;
    },
  );
  const first = tableRow(upper);
  const second = tableRow(grouped.map(({ heading, room }) => header(heading, room)));
  return {
    html: first.html + second.html,
    height: Math.max(first.height, tableRow(spanning).height + second.height),
  };
}

function cellRow(columns: Sized[], { cells }: Row) {
  return tableRow(
    columns.map(({ align, bold, room }, index) => {
      const { text = "", under } = cells[index] ?? {};
      const font = bold ? FONTS.strong : FONTS.body;
      const main = textBlock(text, room, font);
      const content = under ? stack(main, wrap("<br>", textBlock(under, room, font), "")) : main;
      const classes = `${align ?? ""} ${bold ? "bold" : ""}`.trim();
      return wrap(classes ? `<td class="${classes}">` : "<td>", content, "</td>");
    }),
  );
}

function spanningCell(columns: Sized[], text: string, isTotal = false) {
  if (columns.length === 0) return NOTHING;
  const room = columns.reduce((total, column) => total + column.room + INSET, -INSET);
  const open = `<td colspan="${columns.length}"${isTotal ? ' class="right bold"' : ""}>`;
  return wrap(open, textBlock(text, room, isTotal ? FONTS.strong : FONTS.body), "</td>");
}

const totalRow = (columns: Sized[], { label, value, column }: NonNullable<Table["total"]>) =>
  tableRow([
    spanningCell(columns.slice(0, column), label, true),
    spanningCell(columns.slice(column, column + 1), value, true),
    spanningCell(columns.slice(column + 1), ""),
  ]);

export function tableBlocks(table: Table, inEnglish: boolean): TableBlocks {
  const { caption, total, footnote } = table;
  const columns = sized(table.columns);
  const widths = columns.map(({ share }) => `<col style="width:${(share * 100).toFixed(3)}%">`);
  const rows = table.rows.map((row) => [
    cellRow(columns, row),
    ...(row.note ? [tableRow([spanningCell(columns, row.note)])] : []),
  ]);
  if (total) rows.at(-1)?.push(totalRow(columns, total));

  return {
    head: stack(
      caption
        ? wrap("<h2>", headingBlock(caption, TEXT_WIDTH, FONTS.caption, inEnglish), "</h2>", GAP)
        : NOTHING,
      wrap(
        `<table>${widths.join("")}<thead>`,
        headerRows(columns, inEnglish),
        "</thead><tbody>",
        GAP + CELL.border,
      ),
    ),
    rows,
    foot: stack(
      { html: "</tbody></table>", height: 0 },
      footnote
        ? wrap('<p class="footnote">', textBlock(footnote, TEXT_WIDTH, FONTS.body), "</p>", GAP)
        : NOTHING,
    ),
  };
}
