import { useMemo, useState } from "react";

import { type JournalFilter, matching } from "@/lib/diary/journalList";
import type { Treatment } from "@/lib/diary/treatment";

/** The filter is dropped when it would hide a treatment just saved, which would then look lost. */
export function useJournalFilter(treatments: Treatment[]) {
  const [chosen, setChosen] = useState<{ filter: JournalFilter; known: Set<Treatment> }>();
  const shown = useMemo(
    () => (chosen ? matching(treatments, chosen.filter) : treatments),
    [treatments, chosen],
  );
  if (chosen && treatments.some((each) => !chosen.known.has(each) && !shown.includes(each))) {
    setChosen(undefined);
  }
  const setFilter = (filter: JournalFilter) => setChosen({ filter, known: new Set(treatments) });
  return { filter: chosen?.filter ?? {}, shown, setFilter };
}
