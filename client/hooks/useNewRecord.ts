import { useEffect, useEffectEvent, useRef } from "react";

import { useRuntime } from "@/contexts/RuntimeContext";
import { findById } from "@/lib/collections";
import { type Diary, type RecordOf, recordsOf } from "@/lib/diary/diary";
import type { Catalogue } from "@/types/navigation";

/** Gives out an id for a record that another screen will add, and reports when it is saved. */
export function useNewRecord<C extends Catalogue>(
  catalogue: C,
  onSaved: (record: RecordOf<C>) => void,
) {
  const { diaryStore, services } = useRuntime();
  const awaitedId = useRef<string>(undefined);

  const lookFor = useEffectEvent((diary: Diary) => {
    const record = findById(recordsOf(diary, catalogue), awaitedId.current);
    if (!record) return;
    awaitedId.current = undefined;
    onSaved(record);
  });
  useEffect(() => diaryStore.subscribe(({ diary }) => lookFor(diary)), [diaryStore]);

  return () => (awaitedId.current = services.newId());
}
