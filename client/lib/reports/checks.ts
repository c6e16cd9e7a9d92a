/** What an inspector would query. These show on screen only, and never block an export. */
import { distinctBy } from "@/lib/collections";
import { addDays } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import { needsExtendedRecords } from "@/lib/diary/farm";
import type { Field } from "@/lib/diary/field";
import { type Excess, excessOf } from "@/lib/diary/nitrogenLimits";
import { mustBePloughedIn, ploughingInOf } from "@/lib/diary/ploughingIn";
import type { Product } from "@/lib/diary/product";
import type { Treatment } from "@/lib/diary/treatment";

import type { NitrogenRow } from "./nitrogenRows";
import type { ProtectionRow } from "./protectionRows";

/** `treatment` is the record to look at. */
export type Query = { field: Field; treatment: Treatment } & (
  | { kind: "noCrop" | "noPloughingIn" | "latePloughingIn" | "noParcel" }
  | { kind: "noAuthorisation"; product: Product }
  | { kind: "excess"; excess: Excess }
);

function* queriesOn(diary: Diary, row: NitrogenRow): Generator<Query> {
  const { treatment, field } = row;
  if (!row.line.crop && needsExtendedRecords(diary.farm))
    yield { kind: "noCrop", treatment, field };

  if (mustBePloughedIn(diary, row)) {
    const ploughingIn = ploughingInOf(diary, row);
    if (!ploughingIn) {
      yield { kind: "noPloughingIn", treatment, field };
    } else if (ploughingIn.date > addDays(treatment.date, 1)) {
      yield { kind: "latePloughingIn", treatment: ploughingIn, field };
    }
  }

  const excess = excessOf(diary, row);
  if (excess) yield { kind: "excess", excess, treatment, field };
}

/** Newest first. A year over its limit is listed once, at its last dose. */
export const nitrogenQueries = (diary: Diary, rows: NitrogenRow[]) =>
  distinctBy(rows.flatMap((row) => [...queriesOn(diary, row)]).reverse(), (query) =>
    query.kind === "excess" && query.excess.kind === "naturalYear"
      ? `${query.field.id} ${query.excess.year}`
      : `${query.field.id} ${query.treatment.id} ${query.kind}`,
  );

export const protectionQueries = (rows: ProtectionRow[]): Query[] => [
  ...distinctBy(
    rows.filter(({ authorisationNo }) => !authorisationNo),
    ({ product }) => product.id,
  ).map((row) => ({ ...row, kind: "noAuthorisation" as const })),
  ...distinctBy(
    rows.filter(({ field }) => !field.parcelNo),
    ({ field }) => field.id,
  ).map((row) => ({ ...row, kind: "noParcel" as const })),
];
