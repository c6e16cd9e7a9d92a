/** The record of the nitrate programme's annex 10, table 15. */
import { formatDay } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import { needsExtendedRecords } from "@/lib/diary/farm";
import type { Application } from "@/lib/diary/fertilizer";
import { mustBePloughedIn, ploughingInOf } from "@/lib/diary/ploughingIn";
import type { Scope } from "@/types/reports";

import { areaText, DASH, fieldCell, nitrogenText, NUMBER_COLUMN, polish } from "./cells";
import { type NitrogenRow, nitrogenRows, totalKg } from "./nitrogenRows";
import { nitrogenSummary } from "./nitrogenSummary";
import { type Column, type Heading, type Report, tableOf } from "./table";

const AREA: Heading = ["Powierzchnia (ha)", "Area"];
const DOSE: Heading = ["Dawka zastosowanego nawozu", "Nitrogen applied"];

const fertilizerText = ({ fertilizer: { name, density } }: Application) =>
  density ? `${name} (${polish.amount(density, "kgPerL")})` : name;

const contentText = ({ nContent, fertilizer }: Application) =>
  polish.amount(nContent, fertilizer.nUnit);

function ploughingInText(diary: Diary, row: NitrogenRow) {
  const ploughingIn = ploughingInOf(diary, row);
  if (ploughingIn) return formatDay(ploughingIn.date);
  return mustBePloughedIn(diary, row) ? "" : DASH;
}

const KG_COLUMN: Column<NitrogenRow> = {
  heading: ["kg N na zastosowaną powierzchnię uprawy", "total"],
  group: DOSE,
  weight: 88,
  align: "right",
  bold: true,
  cell: ({ kg }) => nitrogenText(kg),
};

const columnsFor = (diary: Diary): Column<NitrogenRow>[] => [
  NUMBER_COLUMN,
  {
    heading: ["Data zastosowania nawozu", "Date"],
    weight: 85,
    align: "centre",
    cell: ({ treatment }) => formatDay(treatment.date),
  },
  {
    heading: ["Pole, na którym zastosowano nawóz", "Field"],
    weight: 104,
    cell: ({ field }) => fieldCell(field),
  },
  {
    heading: ["Uprawa, na której zastosowano nawóz (gatunek)", "Crop"],
    weight: 94,
    cell: ({ line }) => line.crop?.name ?? (needsExtendedRecords(diary.farm) ? "" : DASH),
  },
  {
    heading: ["uprawy", "of crop"],
    group: AREA,
    weight: 63,
    align: "right",
    cell: ({ line }) => areaText(line.cropAreaHa),
  },
  {
    heading: ["na której zastosowano nawóz", "fertilized"],
    group: AREA,
    weight: 82,
    align: "right",
    cell: ({ line }) => areaText(line.treatedAreaHa),
  },
  {
    heading: ["Rodzaj nawozu", "Fertilizer type"],
    weight: 94,
    cell: ({ treatment }) => fertilizerText(treatment.application),
  },
  {
    heading: ["Zawartość N", "N content"],
    weight: 68,
    align: "right",
    cell: ({ treatment }) => contentText(treatment.application),
  },
  {
    heading: ["Ilość nawozu", "Dose"],
    weight: 62,
    align: "right",
    cell: ({ treatment }) => polish.dose(treatment.application),
  },
  {
    heading: ["kg N/ha", "per ha"],
    group: DOSE,
    weight: 53,
    align: "right",
    bold: true,
    cell: ({ perHa }) => nitrogenText(perHa),
  },
  KG_COLUMN,
  {
    heading: ["Data przyorania nawozu naturalnego¹", "Ploughed in"],
    weight: 80,
    align: "centre",
    cell: (row) => ploughingInText(diary, row),
  },
];

export function nitrogenJournal(diary: Diary, scope: Scope): Report {
  const rows = nitrogenRows(diary, scope);
  const columns = columnsFor(diary);
  return {
    title: [
      "Ewidencja zabiegów agrotechnicznych związanych z nawożeniem azotem",
      "Record of nitrogen fertilization",
    ],
    basis: "Układ według załącznika nr 10 do programu azotanowego (Dz.U. 2023 poz. 244)",
    tables: [
      {
        ...tableOf(columns, rows),
        total: {
          label: "Razem kg N",
          value: nitrogenText(totalKg(rows)),
          column: columns.indexOf(KG_COLUMN),
        },
        footnote: "¹ Wymagana dla nawozu naturalnego zastosowanego na terenie o dużym nachyleniu.",
      },
      nitrogenSummary(diary, scope, rows),
    ],
  };
}
