import { formatDay } from "@/lib/diary/days";
import type { Diary, FieldWork } from "@/lib/diary/diary";
import { factsOf } from "@/lib/diary/facts";
import { type Field, fieldOf } from "@/lib/diary/field";
import type { Treatment } from "@/lib/diary/treatment";
import type { ReportRequest } from "@/types/reports";

import { areaText, DASH, fieldCell, NUMBER_COLUMN, polish } from "./cells";
import { workIn } from "./selection";
import { type Column, type Report, type Row, rowOf } from "./table";

/** The values of a big tank mix go on further rows, so that no row can outgrow a page. */
const CHARACTERS_PER_ROW = 600;

interface FieldRow extends FieldWork {
  field: Field;
  values: string;
}

const VALUES_COLUMN: Column<FieldRow> = {
  heading: ["Szczegóły", "Values"],
  weight: 400,
  cell: ({ values }) => values,
};

const COLUMNS: Column<FieldRow>[] = [
  NUMBER_COLUMN,
  {
    heading: ["Data", "Date"],
    weight: 76,
    align: "centre",
    cell: ({ treatment }) => formatDay(treatment.date),
  },
  { heading: ["Pole", "Field"], weight: 150, cell: ({ field }) => fieldCell(field) },
  { heading: ["Uprawa", "Crop"], weight: 135, cell: ({ line }) => line.crop?.name ?? DASH },
  {
    heading: ["Powierzchnia (ha)", "Area"],
    weight: 86,
    align: "right",
    cell: ({ line }) => areaText(line.treatedAreaHa),
  },
  {
    heading: ["Zabieg", "Type"],
    weight: 110,
    bold: true,
    cell: ({ treatment }) => polish.t(`types.${treatment.type}`),
  },
  VALUES_COLUMN,
];

function valueCells(diary: Diary, treatment: Treatment, ownCopy?: boolean): string[] {
  const cells: string[] = [];
  for (const { label, value } of factsOf(diary, treatment, polish, { withOperator: ownCopy })) {
    const text = `${label}: ${value}`;
    const last = cells.at(-1);
    const separator = label === polish.t("labels.product") ? "\n" : "; ";
    if (!last || last.length + text.length > CHARACTERS_PER_ROW) cells.push(text);
    else cells[cells.length - 1] = last + separator + text;
  }
  return cells;
}

export function fieldJournal(diary: Diary, request: ReportRequest): Report {
  const rows = workIn(diary, diary.treatments, request).flatMap((work, index) => {
    const { notes } = work.treatment;
    const [values = DASH, ...more] = valueCells(diary, work.treatment, request.ownCopy);
    const own: Row[] = [
      rowOf(COLUMNS, { ...work, field: fieldOf(diary, work.line), values }, index),
      ...more.map((text) => ({
        cells: COLUMNS.map((column) => ({ text: column === VALUES_COLUMN ? text : "jw." })),
      })),
    ];
    // A note of many short lines would be taller than a page.
    const note = notes && `Notatki (lp. ${index + 1}): ${notes.replace(/\s*\n\s*/g, " · ")}`;
    return own.map((row) => (row === own.at(-1) ? { ...row, note } : row));
  });
  return { title: ["Dziennik polowy", "Field journal"], tables: [{ columns: COLUMNS, rows }] };
}
