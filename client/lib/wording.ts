import type Big from "big.js";
import dayjs from "dayjs";
import "dayjs/locale/pl";

import { type Texts, translator } from "@/i18n";
import type { Language } from "@/i18n/languages";

import { type Crop, englishCropName } from "./diary/crop";
import type { Day } from "./diary/days";
import type { Decimal } from "./diary/decimal";
import { englishFertilizerName, type Fertilizer } from "./diary/fertilizer";
import { roundNitrogen } from "./diary/nitrogen";

export type Unit = keyof Texts["units"];

function createWording(language: Language) {
  const t = translator(language);
  const isPolish = language === "pl";
  const number = (value: Decimal | number) =>
    isPolish ? String(value).replace(".", ",") : String(value);
  const amount = (value: Decimal | number, unit: Unit) =>
    `${number(value)}${unit === "percent" ? "" : " "}${t(`units.${unit}`)}`;

  return {
    language,
    t,
    number,
    amount,
    dose: ({ dose, doseUnit }: { dose: Decimal; doseUnit: Unit }) => amount(dose, doseUnit),

    /**
     * An N figure to two places. `isAboveZero` marks one that was already rounded down to nothing:
     * some nitrogen never shows as none.
     */
    nitrogen(kg: Big, { isAboveZero = kg.gt(0), padded = false } = {}) {
      const rounded = roundNitrogen(kg);
      return number(
        isAboveZero && rounded.eq(0) ? "<0.01" : rounded.toFixed(padded ? 2 : undefined),
      );
    },

    longDay: (day: Day) => dayjs(day).locale(language).format("D MMMM YYYY"),
    month: (day: Day) => dayjs(day).locale(language).format("MMMM YYYY"),
    crop: (crop: Crop) => (isPolish ? crop.name : englishCropName(crop)),
    fertilizer: (fertilizer: Fertilizer) =>
      isPolish ? fertilizer.name : englishFertilizerName(fertilizer),
  };
}

/** Texts, numbers, dates and preset names in one language. */
export type Wording = ReturnType<typeof createWording>;

export const WORDING: Record<Language, Wording> = {
  pl: createWording("pl"),
  en: createWording("en"),
};
