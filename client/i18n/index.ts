// Hermes has no Intl.PluralRules, and Polish has three plural forms.
import "intl-pluralrules";

import { createInstance } from "i18next";

import * as backup from "./backup";
import * as common from "./common";
import * as diary from "./diary";
import * as farm from "./farm";
import type { Language } from "./languages";
import * as problems from "./problems";
import * as reports from "./reports";
import * as speed from "./speed";
import * as terms from "./terms";

const textsIn = <L extends Language>(language: L) => ({
  ...common[language],
  ...terms[language],
  ...diary[language],
  problems: problems[language],
  speed: speed[language],
  reports: reports[language],
  farm: farm[language],
  backup: backup[language],
});

export type Texts = ReturnType<typeof textsIn<"en">>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: textsIn("en") }, pl: { translation: textsIn("pl") } },
  initAsync: false,
  // React and the sheet renderer escape what they show.
  interpolation: { escapeValue: false },
});

/** Texts without values are looked up once: a journal asks for the same unit on every row. */
export function translator(language: Language) {
  const translate = i18n.getFixedT(language);
  const lookUp = translate as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  const remembering: typeof lookUp = (key, values) =>
    values ? lookUp(key, values) : (known[key] ??= lookUp(key));
  return remembering as typeof translate;
}
