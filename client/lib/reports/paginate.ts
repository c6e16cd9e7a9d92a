/** WebKit repeats no table header and splits rows, so the pages are broken here. */
import { type Block, stack } from "./markup";
import type { TableBlocks } from "./tableBlocks";

/**
 * Deals the tables out over sheets with `room` px each, and returns each sheet's content. The
 * ending never stands alone: it takes the last row with it.
 */
export function paginate(tables: TableBlocks[], ending: Block, room: number): string[] {
  const sheets: string[] = [];
  let html = "";
  let used = 0;
  const put = (block: Block) => {
    html += block.html;
    used += block.height;
  };

  for (const table of tables) {
    const { head, foot } = table;
    const mostForRows = room - head.height - foot.height - ending.height;
    const pieces = table.rows.flatMap((parts) => {
      const whole = stack(...parts);
      return whole.height <= mostForRows ? [whole] : parts;
    });

    let isOpen = false;
    for (const piece of pieces) {
      const isLast = table === tables.at(-1) && piece === pieces.at(-1);
      const needed = (isOpen ? 0 : head.height) + piece.height + foot.height;
      if (used > 0 && used + needed + (isLast ? ending.height : 0) > room) {
        if (isOpen) put(foot);
        sheets.push(html);
        [html, used, isOpen] = ["", 0, false];
      }
      if (!isOpen) put(head);
      isOpen = true;
      put(piece);
    }
    if (isOpen) put(foot);
  }
  return [...sheets, html + ending.html];
}
