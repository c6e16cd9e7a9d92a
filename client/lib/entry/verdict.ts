import * as v from "valibot";

import type { Problem } from "@/i18n/problems";
import { sameName } from "@/lib/names";

/** Problems by the dotted path of their box, such as "lines.0.crop". */
export type Problems = Record<string, Problem>;

/** The record that a form's boxes make, or what stands in its way. */
export interface Verdict<T> {
  record?: T;
  problems: Problems;
}

/** Checks typed values against a record's schema and any rules that hold only while typing. */
export function judge<T>(
  schema: v.GenericSchema<unknown, T>,
  typed: unknown,
  entryProblems: Problems = {},
): Verdict<T> {
  const result = v.safeParse(schema, typed);
  const problems = { ...entryProblems };
  for (const issue of result.issues ?? []) {
    problems[v.getDotPath(issue) ?? "root"] ??= issue.message as Problem;
  }
  const isSound = result.success && Object.keys(problems).length === 0;
  return { record: isSound ? result.output : undefined, problems };
}

interface Named {
  id: string;
  name: string;
}

export const nameClash = (typed: Named, others: Named[]): Problems =>
  others.some((other) => other.id !== typed.id && sameName(other.name, typed.name))
    ? { name: "nameTaken" }
    : {};
