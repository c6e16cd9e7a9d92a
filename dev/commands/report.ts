import { readFile, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { dayOf } from "@/lib/diary/days";
import { protectionCsv } from "@/lib/reports/protectionCsv";
import { renderJournal } from "@/lib/reports/render";
import { WORDING } from "@/lib/wording";
import { openBackup } from "@/store/backupFile";
import { JOURNALS } from "@/types/reports";

import { htmlToPdf } from "../node/chromium";
import { command, wholeNumber } from "../node/command";
import { generateDiary } from "../sample/generate";

const { t } = WORDING.en;

async function diaryIn(file: string) {
  const { size } = await stat(file);
  const opened = await openBackup({ size, text: () => readFile(file, "utf8") });
  if ("diary" in opened) return opened.diary;
  throw new Error(t(`backup.refusals.${opened.reason}`, { place: opened.place ?? "" }));
}

command(async () => {
  const { values } = parseArgs({
    options: {
      journal: { type: "string", default: "nitrogen" },
      treatments: { type: "string", default: "500" },
      seed: { type: "string", default: "1" },
      backup: { type: "string" },
      out: { type: "string", default: "" },
    },
  });
  const journal = JOURNALS.find((name) => name === values.journal.trim().toLowerCase());
  if (!journal) throw new Error(`--journal takes one of: ${JOURNALS.join(", ")}.`);
  const extension = path.extname(values.out).toLowerCase();
  const isCsv = extension === ".csv" && journal === "protection";
  if (!isCsv && extension !== ".pdf") {
    throw new Error("--out takes a .pdf file, or a .csv file for the protection journal.");
  }

  const diary = values.backup
    ? await diaryIn(values.backup)
    : generateDiary({
        treatments: wholeNumber("treatments", values.treatments),
        seed: wholeNumber("seed", values.seed),
      });
  const today = dayOf(new Date());
  const { treatments } = diary;
  const request = {
    journal,
    from: treatments.at(-1)?.date ?? today,
    to: treatments[0]?.date ?? today,
  };
  const printout = renderJournal(diary, request, { language: "pl", today });
  if (!printout) throw new Error(t("reports.emptyTitle"));
  await writeFile(
    values.out,
    isCsv ? protectionCsv(diary, request) : await htmlToPdf(printout.html),
  );
});
