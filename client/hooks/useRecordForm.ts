import { useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { useRuntime } from "@/contexts/RuntimeContext";

import { useBusy } from "./useBusy";
import { type JudgedForm, useJudgedForm } from "./useJudgedForm";

/** Changes the diary and gives the toast to show, or nothing if the farmer backed out. */
type Write = () => Promise<string | undefined>;

interface Options<Typed, Result> extends JudgedForm<Typed, Result> {
  save(record: Result): ReturnType<Write>;
  close?(): void;
}

/** A form that writes to the diary. It closes only once the write has succeeded. */
export function useRecordForm<Typed extends FieldValues, Result>(options: Options<Typed, Result>) {
  const { services, messages } = useRuntime();
  const { form, whenSound } = useJudgedForm(options);
  const [isBusy, run] = useBusy();
  const [writeFailed, setWriteFailed] = useState(false);
  const done = useRef(false);

  async function finish(write: Write) {
    if (done.current) return;
    setWriteFailed(false);
    const toast = await write().catch(() => setWriteFailed(true));
    if (!toast) return;
    done.current = true;
    options.close?.();
    messages.toast(toast);
    services.confirmByTouch();
  }

  return {
    form,
    isBusy,
    writeFailed,
    isDone: () => done.current,
    submit: () => run(() => whenSound((record) => finish(() => options.save(record)))),
    /** Ends the form in another way than saving, such as deleting. */
    finishWith: (write: Write) => run(() => finish(write)),
  };
}

export type RecordForm<Typed extends FieldValues> = ReturnType<
  typeof useRecordForm<Typed, unknown>
>;
