import type { Language } from "@/i18n/languages";
import { type Day, formatDay } from "@/lib/diary/days";
import { joinParts } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import { sortedFields } from "@/lib/diary/field";
import { formatPeriod, periodSlug } from "@/lib/diary/periods";
import type { Journal, ReportRequest } from "@/types/reports";

import { polish } from "./cells";
import { fieldJournal } from "./fieldJournal";
import { type Block, escapeHtml, headingBlock, stack, wrap } from "./markup";
import { nitrogenJournal } from "./nitrogenJournal";
import { paginate } from "./paginate";
import { protectionJournal } from "./protectionJournal";
import {
  FONTS,
  GAP,
  PREVIEW_WIDTH,
  SHEET,
  SHEET_CSS,
  SIGNATURE_HEIGHT,
  TEXT_WIDTH,
} from "./sheetStyle";
import type { Report } from "./table";
import { tableBlocks } from "./tableBlocks";
import { textHeight } from "./textMetrics";

const JOURNALS: Record<Journal, { file: string; build(diary: Diary, ask: ReportRequest): Report }> =
  {
    field: { file: "dziennik-polowy", build: fieldJournal },
    nitrogen: { file: "ewidencja-azotu", build: nitrogenJournal },
    protection: { file: "ewidencja-ochrony-roslin", build: protectionJournal },
  };

const LONGEST_FIELD_LIST = 120;
const LINE_FOR_A_PEN = ".".repeat(48);
const SIGNATURE: Block = {
  html: '<p class="signature"><span>Data</span><span>Podpis</span></p>',
  height: SIGNATURE_HEIGHT,
};

export const fileNameOf = (request: ReportRequest, extension: "pdf" | "csv") =>
  `${JOURNALS[request.journal].file}-${periodSlug(request)}.${extension}`;

function chosenFields({ fields }: Diary, { fieldIds }: ReportRequest) {
  const chosen = sortedFields(fields).filter(({ id }) => fieldIds?.includes(id) ?? true);
  if (chosen.length === fields.length) return "wszystkie";
  const names = chosen.map(({ name }) => name).join(", ");
  return names.length <= LONGEST_FIELD_LIST ? names : `${chosen.length} z ${fields.length}`;
}

function pageHead(diary: Diary, request: ReportRequest, report: Report, inEnglish: boolean) {
  const { name = LINE_FOR_A_PEN, areaHa = "", livestockUnits = "" } = diary.farm ?? {};
  const particulars: [string, string][] = [
    ["Gospodarstwo", name],
    ["Użytki rolne", polish.amount(areaHa, "ha")],
    ["Obsada", polish.amount(livestockUnits, "livestock")],
    ["Okres", formatPeriod(request)],
    ["Pola", chosenFields(diary, request)],
    ...(report.particulars ?? []),
  ];
  const line = (write: (value: string) => string) =>
    joinParts(particulars.map(([label, value]) => `${label}: ${write(value)}`));
  return stack(
    wrap("<h1>", headingBlock(report.title, TEXT_WIDTH, FONTS.title, inEnglish), "</h1>"),
    {
      html: `<p class="footnote">${line((value) => `<b>${escapeHtml(value)}</b>`)}</p>`,
      height: textHeight(line(String), TEXT_WIDTH, FONTS.strong) + GAP,
    },
  );
}

interface Printout {
  html: string;
  pages: number;
}

/** The journal as one HTML page for both the preview and the PDF; nothing when it has no rows. */
export function renderJournal(
  diary: Diary,
  request: ReportRequest,
  { language, today }: { language: Language; today: Day },
): Printout | undefined {
  const report = JOURNALS[request.journal].build(diary, request);
  if (!report.tables[0]?.rows.length) return undefined;

  const inEnglish = language === "en";
  const head = pageHead(diary, request, report, inEnglish);
  const room = SHEET.height - SHEET.top - SHEET.bottom - FONTS.body.lineHeight - GAP - head.height;
  const tables = report.tables.map((table) => tableBlocks(table, inEnglish));
  const contents = paginate(tables, SIGNATURE, room);
  const origin = joinParts([report.basis, "Miedza", formatDay(today)]);
  const sheets = contents.map(
    (content, index) =>
      `<section>${head.html}${content}<footer><span>${origin}</span>` +
      `<span>Strona ${index + 1} z ${contents.length}</span></footer></section>`,
  );
  const html =
    `<!DOCTYPE html><html lang="pl"><head><meta charset="utf-8">` +
    `<meta name="viewport" content="width=${PREVIEW_WIDTH}"><title>${report.title[0]}</title>` +
    `<style>${SHEET_CSS}</style></head><body>${sheets.join("")}</body></html>`;
  return { html, pages: sheets.length };
}
