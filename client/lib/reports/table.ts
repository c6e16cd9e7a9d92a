/** What a journal hands to the sheet renderer. All text is plain; only the renderer makes HTML. */

export interface Cell {
  text: string;
  /** A smaller line underneath, such as the parcel under a field. */
  under?: string;
}

/** Polish, with a short line for farmers who use the app in English. */
export type Heading = [polish: string, english: string];

export interface ColumnLook {
  heading: Heading;
  /** Neighbours that share this object get it as a common heading above their own. */
  group?: Heading;
  /** A share of the table's width. */
  weight: number;
  align?: "centre" | "right";
  bold?: boolean;
}

export interface Column<Item> extends ColumnLook {
  cell(item: Item, index: number): Cell | string;
}

export interface Row {
  cells: Cell[];
  /** Runs across the whole table, under the cells. */
  note?: string;
}

export interface Table {
  caption?: Heading;
  columns: ColumnLook[];
  rows: Row[];
  total?: { label: string; value: string; column: number };
  /** Stands under the table on each of its pages. */
  footnote?: string;
}

export interface Report {
  title: Heading;
  /** Pairs of label and value for each page's head, after the farm, period and fields. */
  particulars?: [string, string][];
  tables: Table[];
  /** The start of each page's foot. */
  basis?: string;
}

export const rowOf = <Item>(columns: Column<Item>[], item: Item, index: number): Row => ({
  cells: columns.map((column) => {
    const cell = column.cell(item, index);
    return typeof cell === "string" ? { text: cell } : cell;
  }),
});

export const tableOf = <Item>(columns: Column<Item>[], items: Item[]): Table => ({
  columns,
  rows: items.map((item, index) => rowOf(columns, item, index)),
});
