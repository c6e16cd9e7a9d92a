import { toNestErrors } from "@hookform/resolvers";
import { useState } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";

import type { Verdict } from "@/lib/entry/verdict";

export interface JudgedForm<Typed, Result> {
  initial(): Typed;
  judge(typed: Typed): Verdict<Result>;
}

/** A form whose errors are a verdict's problems. */
export function useJudgedForm<Typed extends FieldValues, Result>({
  initial,
  judge,
}: JudgedForm<Typed, Result>) {
  const [defaultValues] = useState(initial);
  const form = useForm<Typed>({
    defaultValues: defaultValues as DefaultValues<Typed>,
    resolver(values, _, options) {
      const { record, problems } = judge(values);
      if (record) return { values, errors: {} };
      const errors = Object.entries(problems).map(([box, message]) => [
        box,
        { type: "rule", message },
      ]);
      return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
    },
  });

  /** Shows the problems, or hands on what the boxes make. */
  async function whenSound(take: (result: Result) => unknown) {
    const { record } = judge(form.getValues());
    // Submitting draws the whole form again, which is only worth it when there are errors to show.
    await (record ? take(record) : form.handleSubmit(() => undefined)());
  }

  return { form, whenSound };
}
