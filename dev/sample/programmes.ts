/** A year of work on each crop of a mixed farm. The products and their numbers are made up. */
import { findById } from "@/lib/collections";
import { doseUnitsOf, presetFertilizers } from "@/lib/diary/fertilizer";
import type { Product } from "@/lib/diary/product";
import type { TreatmentType } from "@/lib/diary/treatment";

import type { Chance } from "./chance";

/** A treatment's type and the values particular to it. */
type Job = (chance: Chance) => { type: TreatmentType };

export interface Programme {
  crop: string;
  /** Each job with its day, counted from the 1 July before the harvest year. */
  jobs: [day: number, job: Job][];
}

const SPRAYS = {
  herbicide: ["Chwastex 500 SC", "diflufenikan", "0.25", "lPerHa", "chwasty dwuliścienne"],
  granules: ["Tribex 75 WG", "tribenuron metylowy", "0.02", "kgPerHa", "przytulia czepna"],
  fungicide: ["Tebusan 250 EW", "tebukonazol", "1", "lPerHa", "choroby liści"],
  insecticide: ["Acetin 20 SP", "acetamipryd", "0.12", "kgPerHa", "słodyszek rzepakowy"],
  maize: ["Mezotin 100 SC", "mezotrion", "1.2", "lPerHa", "komosa biała"],
} as const;

export const PRODUCTS: Product[] = Object.entries(SPRAYS).map(
  ([id, [name, activeSubstance]], index) => ({
    id,
    name,
    activeSubstance,
    authorisationNo: `R-${901 + index}/2022`,
  }),
);

const FERTILIZERS = presetFertilizers();

const plain = (type: TreatmentType) => () => ({ type });

const plough: Job = ({ between }) => ({ type: "ploughing", depthCm: String(between(20, 28)) });

const sample: Job = () => ({ type: "other", notes: "Pobranie próbek gleby do analizy." });

const sow =
  (variety: string, rate: number, autumnSowing: boolean): Job =>
  () => ({ type: "sowing", variety, rateKgPerHa: String(rate), autumnSowing });

const harvest =
  (tonnes: number): Job =>
  ({ between }) => ({ type: "harvest", yieldTPerHa: (tonnes + between(-6, 6) / 10).toFixed(1) });

function spread(id: string, ...doses: number[]): Job {
  const preset = findById(FERTILIZERS, id);
  if (!preset) throw new Error(`There is no preset ${id}`);
  const { nContent, ...fertilizer } = preset;
  return ({ pick }) => ({
    type: fertilizer.category === "lime" ? "liming" : "fertilization",
    application: {
      fertilizer,
      nContent,
      dose: String(pick(doses)),
      doseUnit: doseUnitsOf(preset)[0],
    },
  });
}

const spray =
  (bbch: string, ...ids: (keyof typeof SPRAYS)[]): Job =>
  ({ pick }) => ({
    type: "protection",
    products: ids.map((id) => {
      const [, , dose, doseUnit, target] = SPRAYS[id];
      return { ...findById(PRODUCTS, id), dose, doseUnit, target };
    }),
    waterLPerHa: pick(["200", "250"]),
    bbch,
    startTime: ids.includes("insecticide") ? "20:30" : undefined,
  });

export const ROTATION: Programme[] = [
  {
    crop: "Rzepak ozimy",
    jobs: [
      [42, spread("obornik-bydlecy", 25, 30)],
      [43, plain("ploughingIn")],
      [50, plain("cultivation")],
      [53, sow("Kuga", 3, true)],
      [80, spray("14", "herbicide")],
      [246, spread("saletrosan-26", 300, 350)],
      [266, spread("saletra-amonowa-34", 180, 200)],
      [290, spray("55", "insecticide", "fungicide")],
      [382, harvest(3.6)],
    ],
  },
  {
    crop: "Pszenica ozima",
    jobs: [
      [45, spread("wapno-weglanowe", 2, 2.5)],
      [68, plough],
      [80, spread("polifoska-6", 250, 300)],
      [86, sow("Euforia", 170, true)],
      [108, spray("12", "herbicide")],
      [248, spread("saletra-amonowa-34", 150, 180)],
      [282, spread("rsm-32", 150, 200)],
      [298, spray("31", "granules", "fungicide")],
      [393, harvest(7.2)],
    ],
  },
  {
    crop: "Kukurydza na kiszonkę",
    jobs: [
      [70, sample],
      [284, spread("gnojowica-bydleca", 25, 30)],
      [284, plain("ploughingIn")],
      [294, spread("mocznik-z-inhibitorem-ureazy", 150, 200)],
      [299, sow("Rosomak", 28, false)],
      [326, spray("14", "maize")],
      [440, harvest(48)],
    ],
  },
  {
    crop: "Jęczmień jary",
    jobs: [
      [125, plough],
      [256, plain("harrowing")],
      [262, spread("npk-15-15-15", 300, 350)],
      [266, sow("Radek", 150, false)],
      [308, spread("saletrzak", 120, 150)],
      [314, spray("25", "granules")],
      [390, harvest(5.1)],
    ],
  },
];

export const MEADOW: Programme = {
  crop: "Łąka",
  jobs: [
    [12, plain("mowing")],
    [18, spread("saletrzak", 120, 150)],
    [66, plain("mowing")],
    [258, spread("gnojowica-bydleca", 15, 20)],
    [268, plain("harrowing")],
    [324, plain("mowing")],
  ],
};
