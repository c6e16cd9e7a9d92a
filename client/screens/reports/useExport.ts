import { useState } from "react";

import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useBusy } from "@/hooks/useBusy";
import { dayOf } from "@/lib/diary/days";
import { joinParts } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import { formatPeriod } from "@/lib/diary/periods";
import { protectionCsv } from "@/lib/reports/protectionCsv";
import { fileNameOf, renderJournal } from "@/lib/reports/render";
import type { ReportRequest } from "@/types/reports";
import type { Handover, LocalFile } from "@/types/services";

/** Makes a journal's file, hands it over and logs the export. */
export function useExport(diary: Diary, request: ReportRequest) {
  const { t, language } = useWording();
  const { services, diaryStore, messages } = useRuntime();
  const [isBusy, run] = useBusy();
  const [pagesInHand, setPagesInHand] = useState(0);

  async function pdf(ownCopy = request.ownCopy) {
    const printout = renderJournal(
      diary,
      { ...request, ownCopy },
      { language, today: dayOf(new Date()) },
    );
    if (!printout) throw new Error("The journal has no rows");
    setPagesInHand(printout.pages);
    return services.printer
      .toPdf(printout.html, fileNameOf(request, "pdf"))
      .finally(() => setPagesInHand(0));
  }

  const csv = async () =>
    services.files.create(
      { name: fileNameOf(request, "csv"), mimeType: "text/csv" },
      protectionCsv(diary, request),
    );

  function mailOrShare(attachment: LocalFile) {
    const parts = [t(`reports.titles.${request.journal}`), formatPeriod(request), diary.farm?.name];
    return services
      .mail({ subject: joinParts(parts), attachment })
      .catch(() => services.share(attachment));
  }

  const send = (
    make: () => Promise<LocalFile>,
    handOver: (file: LocalFile) => Promise<Handover>,
    failure: string,
  ) =>
    run(async () => {
      const file = await make().catch(() => messages.toast(t("reports.fileFailed")));
      const outcome = file && (await handOver(file).catch(() => messages.toast(failure)));
      if (outcome !== "handedOver") return;
      const { journal, from, to } = request;
      await diaryStore
        .save("exports", {
          id: services.newId(),
          journal,
          from,
          to,
          createdAt: new Date().toISOString(),
        })
        .catch(() => messages.toast(t("common.notNoted")));
    });

  return {
    isBusy,
    /** How many pages are being turned into a file right now. */
    pagesInHand,
    share: () => send(pdf, services.share, t("reports.shareFailed")),
    print: () => send(pdf, services.printer.print, t("reports.printFailed")),
    mail: () => send(() => pdf(false), mailOrShare, t("reports.shareFailed")),
    shareCsv: () => send(csv, services.share, t("reports.shareFailed")),
  };
}
