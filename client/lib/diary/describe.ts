/** Records in a few words, for lists, chips and messages. */
import type { Wording } from "@/lib/wording";

import { cropOn } from "./cropHistory";
import { type Day, formatDay } from "./days";
import type { Diary } from "./diary";
import type { Fertilizer } from "./fertilizer";
import { type Field, fieldOf } from "./field";
import { nitrogenPerHa } from "./nitrogen";
import type { Excess } from "./nitrogenLimits";
import { isSpreading, type Line, type Spreading, type Treatment } from "./treatment";

export const joinParts = (parts: (string | false | undefined)[], separator = " · ") =>
  parts.filter(Boolean).join(separator);

export function fieldNames(
  diary: Pick<Diary, "fields">,
  lines: Pick<Line, "fieldId">[],
  limit = 2,
) {
  const names = lines.slice(0, limit).map((line) => fieldOf(diary, line).name);
  return names.join(", ") + (lines.length > limit ? ` +${lines.length - limit}` : "");
}

/** The fertilizer, products or variety that the job used. */
export function materialOf(treatment: Treatment, words: Wording): string | undefined {
  if (isSpreading(treatment)) return words.fertilizer(treatment.application.fertilizer);
  if (treatment.type === "protection")
    return treatment.products.map(({ name }) => name).join(" + ");
  return treatment.type === "sowing" ? treatment.variety : undefined;
}

/** What the machine was set to: a dose, a rate or a depth. */
export function settingOf(treatment: Treatment, words: Wording): string | undefined {
  if (isSpreading(treatment)) return words.dose(treatment.application);
  switch (treatment.type) {
    case "protection":
      return treatment.products.map(words.dose).join(" + ");
    case "sowing":
      return treatment.rateKgPerHa && words.amount(treatment.rateKgPerHa, "kgPerHa");
    case "ploughing":
      return treatment.depthCm && words.amount(treatment.depthCm, "cm");
    default:
      return undefined;
  }
}

/** The one figure that a Journal row shows. */
export function keyValueOf(treatment: Treatment, words: Wording): string | undefined {
  if (isSpreading(treatment)) {
    const perHa = nitrogenPerHa(treatment.application);
    if (perHa.gt(0)) return `N ${words.nitrogen(perHa)} ${words.t("units.kgPerHa")}`;
  }
  if (treatment.type === "protection" && treatment.products.length > 1) {
    return words.t("counts.products", { count: treatment.products.length });
  }
  if (treatment.type === "harvest" && treatment.yieldTPerHa) {
    return words.amount(treatment.yieldTPerHa, "tPerHa");
  }
  return settingOf(treatment, words);
}

export const excessText = ({ kind, kgPerHa, year }: Excess, words: Wording) =>
  words.t(`reports.notices.${kind}`, { kg: words.nitrogen(kgPerHa), year });

export const spreadingLabel = (spread: Spreading, words: Wording) =>
  `${words.fertilizer(spread.application.fertilizer)}, ${formatDay(spread.date)}`;

export const datesOf = (treatments: Treatment[]) =>
  treatments.map(({ date }) => formatDay(date)).join(", ");

export function fieldSummary(diary: Diary, field: Field, today: Day, words: Wording) {
  const crop = cropOn(diary, field, today);
  return joinParts([
    field.archived && words.t("farm.archived"),
    words.amount(field.areaHa, "ha"),
    crop && words.crop(crop),
  ]);
}

export const fertilizerSummary = ({ category, nContent, nUnit }: Fertilizer, words: Wording) =>
  joinParts([
    words.t(`categories.${category}`),
    nContent && `${words.amount(nContent, nUnit)}${nUnit === "percent" ? " N" : ""}`,
  ]);

export const contentsOf = ({ farm, fields, treatments }: Diary, { t }: Wording) =>
  joinParts(
    [
      farm?.name,
      t("counts.fields", { count: fields.length }),
      t("counts.treatments", { count: treatments.length }),
    ],
    ", ",
  );
