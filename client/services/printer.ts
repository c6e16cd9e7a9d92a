import { File, Paths } from "expo-file-system";
import * as Print from "expo-print";

import { createQueue } from "@/lib/queue";
import type { PrinterService } from "@/types/services";

/** A4 landscape in points. Without `textZoom`, Android scales the text by the phone's font size. */
const PAGE = { width: 842, height: 595, textZoom: 100 };
const TIME_LIMIT_MS = 120_000;

const inTurn = createQueue();

/** The system's web view can die without ever answering. */
const withinLimit = <T>(job: Promise<T>) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("The PDF took too long")), TIME_LIMIT_MS);
    job.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const printer: PrinterService = {
  toPdf: (html, name) =>
    inTurn(async () => {
      const { uri } = await withinLimit(Print.printToFileAsync({ html, ...PAGE }));
      const named = new File(Paths.cache, name);
      await new File(uri).move(named, { overwrite: true });
      return { uri: named.uri, name, mimeType: "application/pdf" };
    }),

  async print({ uri }) {
    try {
      await Print.printAsync({ uri, orientation: Print.Orientation.landscape });
      return "handedOver";
    } catch (error) {
      // This is how iOS reports that the farmer closed the dialog.
      if ((error as { code?: string }).code === "ERR_PRINT_INCOMPLETE") return "cancelled";
      throw error;
    }
  },
};
