import * as v from "valibot";

import { stemsOf } from "@/lib/names";

import { eppoCode, name, optional, required } from "./values";
import presets from "../../../assets/crops.json";

export const cropSchema = v.strictObject({ name: required(name), eppo: optional(eppoCode) });

export type Crop = v.InferOutput<typeof cropSchema>;

export const presetCrops: Crop[] = presets.map(({ name, eppo }) => ({ name, eppo }));

const presetNamed = new Map(presets.map((preset) => [preset.name, preset]));

export const englishCropName = (crop: Crop) => presetNamed.get(crop.name)?.english ?? crop.name;

export const isPerennial = (crop?: Crop) => Boolean(crop && presetNamed.get(crop.name)?.perennial);

export const isGrassland = (crop?: Crop) => Boolean(crop && presetNamed.get(crop.name)?.grassland);

/** Whether the typed text is this crop's name in either language, marks, case and endings aside. */
export const isCalled = (crop: Crop, typed: string) =>
  [crop.name, englishCropName(crop)].map(stemsOf).includes(stemsOf(typed));
