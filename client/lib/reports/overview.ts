import type { Diary } from "@/lib/diary/diary";
import type { ReportRequest } from "@/types/reports";

import { nitrogenQueries, protectionQueries, type Query } from "./checks";
import { type NitrogenRow, nitrogenRows } from "./nitrogenRows";
import { protectionRows } from "./protectionRows";
import { workIn } from "./selection";

/** What the Reports tab says about a journal before it is drawn. */
export interface Overview {
  rowCount: number;
  /** Unset for a journal that has no checks. */
  queries?: Query[];
  nitrogen?: NitrogenRow[];
}

export function overviewOf(diary: Diary, request: ReportRequest): Overview {
  switch (request.journal) {
    case "field":
      return { rowCount: workIn(diary, diary.treatments, request).length };
    case "nitrogen": {
      const rows = nitrogenRows(diary, request);
      return { rowCount: rows.length, queries: nitrogenQueries(diary, rows), nitrogen: rows };
    }
    case "protection": {
      const rows = protectionRows(diary, request);
      return { rowCount: rows.length, queries: protectionQueries(rows) };
    }
  }
}
