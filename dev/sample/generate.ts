import { presetCrops } from "@/lib/diary/crop";
import { addDays, type Day } from "@/lib/diary/days";
import { sum } from "@/lib/diary/decimal";
import { type Diary, emptyDiary, ordered } from "@/lib/diary/diary";
import type { Field } from "@/lib/diary/field";
import { seasonOf, seasonPeriod } from "@/lib/diary/periods";
import { newestFirst, type Treatment, treatmentSchema } from "@/lib/diary/treatment";
import * as v from "valibot";

import { type Chance, createChance } from "./chance";
import { MEADOW, PRODUCTS, type Programme, ROTATION } from "./programmes";

const FOUNDED = "2020-01-06T08:00:00.000Z";
const NAMES = [
  "Za stodołą",
  "Górka",
  "Pod lasem",
  "Przy drodze",
  "Łąka za Źródłem",
  "Długie",
  "Klin",
  "Za torami",
];
const NOTES = ["Bezwietrznie, 14°C.", "Po deszczu, gleba wilgotna.", "Przy rowie zostawiony pas."];

function makeField(index: number, chance: Chance): Field {
  const round = Math.floor(index / NAMES.length);
  const name = `${NAMES[index % NAMES.length]}${round > 0 ? ` ${round + 1}` : ""}`;
  return {
    id: chance.id(),
    name,
    areaHa: String(chance.between(120, 520) / 100),
    parcelNo: `${chance.between(20, 480)}/${chance.between(1, 6)}`,
    cropChanges: [],
    steepSlope: name.startsWith("Górka"),
    archived: false,
    createdAt: FOUNDED,
    updatedAt: FOUNDED,
  };
}

/** Fields that share a crop and are worked together. */
function blocksOf(fields: Field[], chance: Chance) {
  const blocks: Field[][] = [];
  for (const field of fields) {
    if (blocks.length >= ROTATION.length && chance.oneIn(3)) blocks.at(-1)?.push(field);
    else blocks.push([field]);
  }
  return blocks;
}

function seasonOn(
  block: Field[],
  { crop: cropName, jobs }: Programme,
  season: number,
  chance: Chance,
) {
  const crop = presetCrops.find(({ name }) => name === cropName);
  const delay = chance.between(0, 5);
  const done: Treatment[] = [];
  for (const [day, job] of jobs) {
    const values = job(chance);
    const date = addDays(seasonPeriod(season).from, day + delay);
    const createdAt = `${date}T${10 + done.length}:00:00.000Z`;
    const lines = block.map(({ id, areaHa }) => {
      const isPart = values.type === "fertilization" && chance.oneIn(8);
      const treatedAreaHa = isPart ? (Number(areaHa) * 0.6).toFixed(2) : areaHa;
      return { fieldId: id, crop, fieldAreaHa: areaHa, cropAreaHa: areaHa, treatedAreaHa };
    });
    const link = values.type === "ploughingIn" && {
      fertilizationId: done.at(-1)?.id,
      steepSlope: block.some((field) => field.steepSlope),
    };
    const notes = chance.oneIn(9) ? chance.pick(NOTES) : undefined;
    const common = { id: chance.id(), date, lines, notes, createdAt, updatedAt: createdAt };
    done.push(v.parse(treatmentSchema, { ...common, ...values, ...link }));
  }
  return done;
}

interface Size {
  treatments: number;
  seed: number;
  fields?: number;
  lastDay?: Day;
}

/** Works back from the last day, season by season, until there are enough treatments. */
export function generateDiary({ seed, lastDay = "2026-06-30", ...size }: Size): Diary {
  const chance = createChance(seed);
  const length = size.fields ?? Math.max(3, Math.round(size.treatments / 25));
  const fields = Array.from({ length }, (_, index) => makeField(index, chance));
  const isMeadow = ({ name }: Field) => name.startsWith("Łąka");
  const blocks = blocksOf(
    fields.filter((field) => !isMeadow(field)),
    chance,
  );

  let treatments: Treatment[] = [];
  const addSeason = (season: number) => {
    const arable = blocks.flatMap((block, index) =>
      seasonOn(block, ROTATION[(index + season) % ROTATION.length] ?? MEADOW, season, chance),
    );
    const grass = fields
      .filter(isMeadow)
      .flatMap((field) => seasonOn([field], MEADOW, season, chance));
    treatments = [...treatments, ...arable, ...grass].filter(({ date }) => date <= lastDay);
  };
  let season = seasonOf(lastDay);
  while (treatments.length < size.treatments) addSeason(season--);
  // One more, for the harvests that fall within the earliest season kept.
  addSeason(season);

  return ordered({
    ...emptyDiary(),
    farm: {
      name: "Gospodarstwo przykładowe",
      areaHa: sum(fields.map(({ areaHa }) => areaHa)).toFixed(),
      livestockUnits: "12",
      createdAt: FOUNDED,
    },
    fields,
    products: PRODUCTS,
    treatments: treatments.sort(newestFirst).slice(0, size.treatments),
  });
}

export const sampleFarm = (today: Day) =>
  generateDiary({ treatments: 90, fields: 8, seed: 1, lastDay: today });
