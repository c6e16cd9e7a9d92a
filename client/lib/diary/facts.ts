/** A treatment in full, for the detail screen and the field journal alike. */
import type { Unit, Wording } from "@/lib/wording";

import { authorisationOf } from "./catalogue";
import { formatDay } from "./days";
import type { Decimal } from "./decimal";
import { joinParts, spreadingLabel } from "./describe";
import type { Diary } from "./diary";
import { fieldOf } from "./field";
import { nitrogenOn, nitrogenPerHa, nitrogenSpreadings } from "./nitrogen";
import { linkedFertilization, ploughingInOf } from "./ploughingIn";
import type { Treatment } from "./treatment";

export interface Fact {
  label: string;
  value: string;
}

/** The values particular to the treatment's type. The operator's name is private unless asked for. */
export function factsOf(
  diary: Diary,
  treatment: Treatment,
  words: Wording,
  { withOperator = false } = {},
): Fact[] {
  const { t } = words;
  const fact = (label: string, value?: string): Fact[] => (value ? [{ label, value }] : []);
  const measure = (label: string, value: Decimal | undefined, unit: Unit) =>
    fact(label, value && words.amount(value, unit));
  const flag = (label: string, value: boolean) =>
    fact(label, t(value ? "common.yes" : "common.no"));

  switch (treatment.type) {
    case "ploughing":
      return measure(t("labels.depth"), treatment.depthCm, "cm");
    case "sowing":
      return [
        ...fact(t("labels.variety"), treatment.variety),
        ...measure(t("labels.rate"), treatment.rateKgPerHa, "kgPerHa"),
        ...flag(t("labels.autumnSowing"), treatment.autumnSowing),
      ];
    case "fertilization":
    case "liming": {
      const { fertilizer, nContent } = treatment.application;
      return [
        ...fact(t("labels.fertilizer"), words.fertilizer(fertilizer)),
        ...measure(t("labels.nContent"), nContent, fertilizer.nUnit),
        ...measure(t("labels.density"), fertilizer.density, "kgPerL"),
        ...fact(t("labels.dose"), words.dose(treatment.application)),
      ];
    }
    case "protection":
      return [
        ...treatment.products.flatMap((product) => [
          ...fact(t("labels.product"), product.name),
          ...fact(t("labels.activeSubstance"), product.activeSubstance),
          ...fact(t("labels.authorisationNo"), authorisationOf(diary, product)),
          ...fact(t("labels.dose"), words.dose(product)),
          ...fact(t("labels.target"), product.target),
        ]),
        ...measure(t("labels.water"), treatment.waterLPerHa, "lPerHa"),
        ...fact(t("labels.bbch"), treatment.bbch),
        ...fact(t("labels.startTime"), treatment.startTime),
        ...fact(t("labels.reason"), treatment.reason),
        ...(withOperator ? fact(t("labels.operator"), treatment.operator) : []),
      ];
    case "harvest":
      return measure(t("labels.yield"), treatment.yieldTPerHa, "tPerHa");
    case "ploughingIn": {
      const spread = linkedFertilization(diary, treatment);
      return [
        ...fact(t("labels.link"), spread ? spreadingLabel(spread, words) : t("entry.noLink")),
        ...flag(t("labels.steepSlope"), treatment.steepSlope),
      ];
    }
    case "cultivation":
    case "harrowing":
    case "mowing":
    case "other":
      return [];
  }
}

/** One fact for each field: its crop, area, nitrogen and ploughing-in. */
export function lineFacts(diary: Diary, treatment: Treatment, words: Wording): Fact[] {
  const { t } = words;
  const [perHa] = nitrogenSpreadings([treatment]).map(({ application }) =>
    nitrogenPerHa(application),
  );
  return treatment.lines.map((line) => {
    const whole = words.amount(line.cropAreaHa, "ha");
    const isWhole = line.treatedAreaHa === line.cropAreaHa;
    const area = isWhole
      ? whole
      : t("detail.partOf", { part: words.number(line.treatedAreaHa), whole });
    const kg = perHa && words.nitrogen(nitrogenOn(line, perHa), { isAboveZero: true });
    const ploughingIn = ploughingInOf(diary, { treatment, line });
    const parts = [
      line.crop && words.crop(line.crop),
      joinParts([area, kg && `${kg} ${t("units.kgN")}`]),
      ploughingIn && t("detail.ploughedIn", { date: formatDay(ploughingIn.date) }),
    ];
    return { label: fieldOf(diary, line).name, value: joinParts(parts, "\n") };
  });
}
