/** The record that Regulation (EU) 2023/564 asks for, with the reason that Poland adds. */
import { formatDay } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import type { ReportRequest } from "@/types/reports";

import { areaText, DASH, fieldCell, polish } from "./cells";
import { type ProtectionRow, protectionRows, TYPE_OF_USE } from "./protectionRows";
import { type Cell, type Column, type Report, tableOf } from "./table";

const over = (text: string, label: string, detail?: string): Cell => ({
  text,
  under: detail && `${label} ${detail}`,
});

const columnsFor = ({ ownCopy }: ReportRequest): Column<ProtectionRow>[] => [
  {
    heading: ["Data zabiegu", "Date"],
    weight: 80,
    align: "centre",
    cell: ({ treatment }) => over(formatDay(treatment.date), "godz.", treatment.startTime),
  },
  { heading: ["Pole i działka", "Field"], weight: 140, cell: ({ field }) => fieldCell(field) },
  {
    heading: ["Uprawa i kod EPPO", "Crop"],
    weight: 130,
    cell: ({ line }) => over(line.crop?.name ?? "", "EPPO", line.crop?.eppo),
  },
  {
    heading: ["Powierzchnia zabiegu (ha)", "Area"],
    weight: 86,
    align: "right",
    cell: ({ line }) => areaText(line.treatedAreaHa),
  },
  {
    heading: ["Środek ochrony roślin i numer zezwolenia", "Product"],
    weight: 150,
    cell: ({ product, authorisationNo }) => over(product.name, "zezw.", authorisationNo),
  },
  {
    heading: ["Dawka", "Dose"],
    weight: 76,
    align: "right",
    bold: true,
    cell: ({ product }) => polish.dose(product),
  },
  { heading: ["Zwalczany agrofag", "Target"], weight: 140, cell: ({ product }) => product.target },
  {
    heading: ["Faza BBCH", "Stage"],
    weight: 48,
    align: "centre",
    cell: ({ treatment }) => treatment.bbch ?? DASH,
  },
  {
    heading: ["Przyczyna zabiegu", "Reason"],
    weight: 146,
    cell: ({ reason, treatment }) =>
      ownCopy ? over(reason, "Wykonawca:", treatment.operator) : reason,
  },
];

export const protectionJournal = (diary: Diary, request: ReportRequest): Report => ({
  title: ["Ewidencja zabiegów ochrony roślin", "Record of plant protection treatments"],
  particulars: [["Rodzaj zastosowania", TYPE_OF_USE]],
  basis: "Zakres danych według rozporządzenia (UE) 2023/564",
  tables: [tableOf(columnsFor(request), protectionRows(diary, request))],
});
