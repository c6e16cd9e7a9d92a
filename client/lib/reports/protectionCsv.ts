/** The protection journal in machine-readable form, as a Polish spreadsheet expects it. */
import Papa from "papaparse";

import type { Diary } from "@/lib/diary/diary";
import type { Scope } from "@/types/reports";

import { parcelText, polish } from "./cells";
import { type ProtectionRow, protectionRows, TYPE_OF_USE } from "./protectionRows";

/** What a spreadsheet would run as a formula, or turn into a number or a date: =1+1, 007, 12/3. */
const NOT_READ_AS_TEXT = /^[=+\-@]|^[\d\s.,:/%()+-]+$|^[\d.,]+e[+-]?\d+$/i;

const text = (typed = "") => (NOT_READ_AS_TEXT.test(typed) ? `'${typed}` : typed);

const COLUMNS: Record<string, (row: ProtectionRow) => string | undefined> = {
  Data: ({ treatment }) => treatment.date,
  "Godzina rozpoczęcia": ({ treatment }) => treatment.startTime,
  "Rodzaj zastosowania": () => TYPE_OF_USE,
  Pole: ({ field }) => text(field.name),
  Działka: ({ field }) => parcelText(field),
  Uprawa: ({ line }) => text(line.crop?.name),
  "Kod EPPO": ({ line }) => line.crop?.eppo,
  "Powierzchnia zabiegu (ha)": ({ line }) => polish.number(line.treatedAreaHa),
  Środek: ({ product }) => text(product.name),
  "Numer zezwolenia": ({ authorisationNo }) => text(authorisationNo),
  "Substancja czynna": ({ product }) => text(product.activeSubstance),
  Dawka: ({ product }) => polish.number(product.dose),
  "Jednostka dawki": ({ product }) => polish.t(`units.${product.doseUnit}`),
  "Woda (l/ha)": ({ treatment }) => polish.number(treatment.waterLPerHa ?? ""),
  "Zwalczany agrofag": ({ product }) => text(product.target),
  // The prefix keeps a span such as 10-12 from becoming a date.
  "Faza BBCH": ({ treatment }) => treatment.bbch && `BBCH ${treatment.bbch}`,
  Przyczyna: ({ reason }) => text(reason),
};

export function protectionCsv(diary: Diary, scope: Scope) {
  const cells = Object.values(COLUMNS);
  const data = protectionRows(diary, scope).map((row) => cells.map((cell) => cell(row)));
  // Excel needs the byte order mark to read UTF-8. The quotes keep LibreOffice, which by default
  // splits at commas too, from cutting a decimal in two.
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    { delimiter: ";", quotes: true },
  );
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
