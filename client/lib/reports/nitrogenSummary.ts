/** The table that closes the nitrogen journal: totals per field and crop, with the field's dates. */
import type Big from "big.js";

import { chunk, groupBy } from "@/lib/collections";
import { formatDay } from "@/lib/diary/days";
import { joinParts } from "@/lib/diary/describe";
import { type Diary, type FieldWork, historyOf } from "@/lib/diary/diary";
import type { Field } from "@/lib/diary/field";
import { averagedOver } from "@/lib/diary/nitrogen";
import { isWithin, type Period } from "@/lib/diary/periods";
import { nameKey } from "@/lib/names";

import { areaText, DASH, fieldCell, nitrogenText } from "./cells";
import { bySource, type NitrogenRow, rowsByField, totalKg } from "./nitrogenRows";
import { type Column, type Heading, type Table, tableOf } from "./table";

/** More dates go on further rows, so that no row can outgrow a page. */
const DATES_PER_ROW = 3;
const PER_HA: Heading = ["kg N na ha uprawy", "Per ha of crop"];

function cropTotals(rows: [NitrogenRow, ...NitrogenRow[]]) {
  const areas = rows.map(({ line }) => line.cropAreaHa).sort((a, b) => Number(a) - Number(b));
  const extremes = new Set([...areas.slice(0, 1), ...areas.slice(-1)]);
  return {
    name: rows[0].line.crop?.name ?? DASH,
    area: [...extremes].map(areaText).join(" – "),
    kg: totalKg(rows),
    ...bySource(rows, (line, perHa) => averagedOver(line.cropAreaHa, line, perHa)),
  };
}

type CropTotals = ReturnType<typeof cropTotals>;

interface SummaryRow {
  field: Field;
  crop?: CropTotals;
  harvests: string;
  sowings: string;
}

const figure = (heading: Heading, pick: (crop: CropTotals) => Big | undefined) =>
  ({
    heading,
    weight: 72,
    align: "right",
    cell: ({ crop }) => {
      const kg = crop && pick(crop);
      return kg ? nitrogenText(kg) : DASH;
    },
  }) satisfies Column<SummaryRow>;

const COLUMNS: Column<SummaryRow>[] = [
  { heading: ["Pole", "Field"], weight: 130, cell: ({ field }) => fieldCell(field) },
  { heading: ["Uprawa", "Crop"], weight: 125, cell: ({ crop }) => crop?.name ?? DASH },
  {
    heading: ["Pow. uprawy (ha)", "Crop area"],
    weight: 68,
    align: "right",
    cell: ({ crop }) => crop?.area ?? DASH,
  },
  { ...figure(["Łącznie kg N", "Total"], ({ kg }) => kg), bold: true, weight: 80 },
  { ...figure(["mineralny", "mineral"], ({ mineral }) => mineral), group: PER_HA },
  { ...figure(["naturalny", "natural"], ({ natural }) => natural), group: PER_HA },
  { ...figure(["razem", "together"], ({ together }) => together), group: PER_HA, bold: true },
  { heading: ["Zbiory na polu", "Harvests"], weight: 195, cell: ({ harvests }) => harvests },
  {
    heading: ["Siewy jesienne na polu", "Autumn sowings"],
    weight: 180,
    cell: ({ sowings }) => sowings,
  },
];

const cropKey = ({ line }: FieldWork) => nameKey(line.crop?.name ?? "");

const dateCells = (work: FieldWork[] = []) =>
  chunk(
    work.map(({ treatment, line }) => joinParts([formatDay(treatment.date), line.crop?.name], " ")),
    DATES_PER_ROW,
  ).map((dates) => dates.join("\n"));

/**
 * A date stands beside its own crop. If that crop got no nitrogen in the period, its harvest goes
 * with the field's first crop, as a forecrop's would, and its sowing with the last.
 */
function fieldRows(field: Field, rows: NitrogenRow[], history: FieldWork[]): SummaryRow[] {
  const byCrop = groupBy(rows, cropKey);
  const crops = [...byCrop.keys()];
  const beside = (otherwise: string | undefined, work: FieldWork[]) =>
    groupBy(work, (each) => (byCrop.has(cropKey(each)) ? cropKey(each) : otherwise));
  const harvested = beside(
    crops[0],
    history.filter(({ treatment }) => treatment.type === "harvest"),
  );
  const sown = beside(
    crops.at(-1),
    history.filter(({ treatment }) => treatment.type === "sowing" && treatment.autumnSowing),
  );

  return [...byCrop].flatMap(([crop, ownRows]) => {
    const harvests = dateCells(harvested.get(crop));
    const sowings = dateCells(sown.get(crop));
    return Array.from({ length: Math.max(1, harvests.length, sowings.length) }, (_, index) => ({
      field,
      crop: index === 0 ? cropTotals(ownRows) : undefined,
      harvests: harvests[index] ?? DASH,
      sowings: sowings[index] ?? DASH,
    }));
  });
}

export function nitrogenSummary(diary: Diary, period: Period, rows: NitrogenRow[]): Table {
  const summary = rowsByField(rows).flatMap(([field, ownRows]) => {
    const history = historyOf(diary, field.id).filter((work) =>
      isWithin(work.treatment.date, period),
    );
    return fieldRows(field, ownRows, history.reverse());
  });
  return {
    ...tableOf(COLUMNS, summary),
    caption: ["Podsumowanie według pól i upraw", "Summary by field and crop"],
  };
}
