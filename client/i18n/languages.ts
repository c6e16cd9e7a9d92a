export const LANGUAGES = ["pl", "en"] as const;

export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = { pl: "Polski", en: "English" };

/** The Polish side of some English texts: the same keys, and two more forms for each plural. */
export type Polish<T> = {
  [
    K in keyof T as K extends `${infer Stem}_other` ? K | `${Stem}_few` | `${Stem}_many` : K
  ]: T[K] extends string ? string : Polish<T[K]>;
};
