import * as v from "valibot";

export const STEP_KMH = 0.5;

export const LIMITS = {
  targetKmh: { min: 1, max: 40 },
  toleranceKmh: { min: 0.5, max: 3 },
};

export type SpeedSetting = keyof typeof LIMITS;

const stepped = ({ min, max }: { min: number; max: number }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max), v.multipleOf(STEP_KMH));

export const cruiseSettingsSchema = v.strictObject({
  targetKmh: stepped(LIMITS.targetKmh),
  toleranceKmh: stepped(LIMITS.toleranceKmh),
  soundOn: v.boolean(),
});

export type CruiseSettings = v.InferOutput<typeof cruiseSettingsSchema>;

export const DEFAULT_CRUISE: CruiseSettings = { targetKmh: 8, toleranceKmh: 1, soundOn: true };
