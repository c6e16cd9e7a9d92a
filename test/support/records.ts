/** Short ways to write a diary. Every record goes through the app's own schema. */
import * as v from "valibot";

import { presetCrops } from "@/lib/diary/crop";
import { emptyDiary, ordered } from "@/lib/diary/diary";
import { doseUnitsOf, presetFertilizers } from "@/lib/diary/fertilizer";
import { fieldSchema } from "@/lib/diary/field";
import { treatmentSchema } from "@/lib/diary/treatment";

export const SEASON = { from: "2026-07-01", to: "2027-06-30" };
export const SMALL_FARM = { areaHa: "8", livestockUnits: "0" };

let serial = 0;
function stamps() {
  serial += 1;
  const createdAt = new Date(Date.UTC(2026, 0, 1) + serial * 1000).toISOString();
  return { id: `id-${serial}`, createdAt, updatedAt: createdAt };
}

export const crop = (name) => name && (presetCrops.find((each) => each.name === name) ?? { name });

export function field(name, areaHa, { grows, ...rest } = {}) {
  const own = stamps();
  const cropChanges = grows
    ? [{ date: "2026-01-01", createdAt: own.createdAt, crop: crop(grows) }]
    : [];
  return v.parse(fieldSchema, {
    ...own,
    name,
    areaHa,
    cropChanges,
    steepSlope: false,
    archived: false,
    ...rest,
  });
}

export const on = ({ id, areaHa, cropChanges }, rest = {}) => ({
  fieldId: id,
  crop: cropChanges[0]?.crop,
  fieldAreaHa: areaHa,
  cropAreaHa: areaHa,
  treatedAreaHa: areaHa,
  ...rest,
});

/** `places` are fields, or lines made with `on`. */
export const work = (type, date, places, rest = {}) =>
  v.parse(treatmentSchema, {
    ...stamps(),
    type,
    date,
    lines: places.map((place) => ("fieldId" in place ? place : on(place))),
    ...rest,
  });

export function application(presetId, dose, rest = {}) {
  const { nContent, ...fertilizer } = presetFertilizers().find(({ id }) => id === presetId);
  return { fertilizer, nContent, dose, doseUnit: doseUnitsOf(fertilizer)[0], ...rest };
}

export const spread = (date, places, presetId = "saletra-amonowa-34", dose = "150", rest = {}) =>
  work(presetId.startsWith("wapno") ? "liming" : "fertilization", date, places, {
    application: application(presetId, dose, rest),
  });

export const manure = (date, places, dose = "30", rest = {}) =>
  spread(date, places, "obornik-bydlecy", dose, rest);

export const ploughIn = (date, places, { id }) =>
  work("ploughingIn", date, places, { fertilizationId: id, steepSlope: false });

export const product = (name, rest = {}) => ({ id: stamps().id, name, ...rest });

export const spray = (date, places, products, rest = {}) =>
  work("protection", date, places, {
    products: products.map((each) => ({
      dose: "1",
      doseUnit: "lPerHa",
      target: "chwasty",
      ...each,
    })),
    ...rest,
  });

export const diaryOf = (fields = [], treatments = [], { farm, ...rest } = {}) =>
  ordered({
    ...emptyDiary(),
    farm: { areaHa: "25", livestockUnits: "12", createdAt: "2026-01-01T00:00:00.000Z", ...farm },
    fields,
    treatments,
    ...rest,
  });
