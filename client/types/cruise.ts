/** A GPS fix without its position. Unknown values are null or negative; unknown accuracy also 0. */
export interface Fix {
  time: number;
  /** How old it was on arrival. */
  ageMs: number;
  speedMps: number | null;
  accuracyM: number | null;
}

export type Cue = "fast" | "slow" | "back";
