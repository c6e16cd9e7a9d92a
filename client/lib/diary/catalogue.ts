/** What the forms offer to choose from. "Recent" is always read off the diary, never stored. */
import { distinctBy, findById, groupBy, memoize } from "@/lib/collections";
import { byName, nameKey } from "@/lib/names";

import { type Crop, presetCrops } from "./crop";
import type { Diary } from "./diary";
import { type Fertilizer, presetFertilizers } from "./fertilizer";
import type { Product } from "./product";
import { isSpreading, type Treatment } from "./treatment";

/** These lead the lists until the farmer's own habits take over. */
const COMMON_FERTILIZERS = ["saletra-amonowa-34", "rsm-32", "polifoska-6", "obornik-bydlecy"];
const COMMON_CROPS = ["Pszenica ozima", "Rzepak ozimy", "Kukurydza na ziarno", "Łąka"];

const idOf = ({ id }: { id: string }) => id;

function leadWith<T extends { id: string }>(ids: string[], items: T[]): T[] {
  const leaders = [...new Set(ids)].flatMap((id) => findById(items, id) ?? []);
  return distinctBy([...leaders, ...items], idOf);
}

const spreadings = memoize((treatments: Treatment[]) =>
  groupBy(treatments.filter(isSpreading), ({ application }) => application.fertilizer.id),
);

const productUses = memoize((treatments: Treatment[]) =>
  treatments.flatMap((treatment) => (treatment.type === "protection" ? treatment.products : [])),
);

export const fertilizersByUse = memoize((diary: Diary): Fertilizer[] =>
  leadWith(
    [...spreadings(diary.treatments).keys(), ...COMMON_FERTILIZERS],
    [...[...diary.fertilizers].sort(byName), ...presetFertilizers()],
  ),
);

export const productsByUse = memoize((diary: Diary): Product[] =>
  leadWith(productUses(diary.treatments).map(idOf), [...diary.products].sort(byName)),
);

export const cropsByUse = memoize((diary: Diary): Crop[] => {
  const named = [
    ...diary.treatments.flatMap((treatment) => treatment.lines),
    ...diary.fields.flatMap((field) => field.cropChanges),
  ].flatMap(({ crop }) => crop ?? []);
  const common = COMMON_CROPS.flatMap((name) => presetCrops.filter((crop) => crop.name === name));
  const spellings = distinctBy([...named, ...common, ...presetCrops], (crop) => crop.name);
  return distinctBy(spellings, (crop) => nameKey(crop.name));
});

export const lastSpreadingOf = (diary: Diary, { id, nUnit }: Fertilizer) =>
  spreadings(diary.treatments)
    .get(id)
    ?.find(({ application }) => application.fertilizer.nUnit === nUnit);

/** The N content of the last use, unless the farmer has corrected it in the list since. */
export function presentNContent(diary: Diary, fertilizer: Fertilizer) {
  const last = lastSpreadingOf(diary, fertilizer);
  const { nContent, nContentSetAt = "" } = fertilizer;
  return last && last.createdAt > nContentSetAt ? last.application.nContent : nContent;
}

export const lastUseOf = (diary: Diary, { id }: Product) =>
  findById(productUses(diary.treatments), id);

const presentNumbers = memoize((diary: Diary) => {
  const numbered = [...diary.products, ...productUses(diary.treatments)].filter(
    (product) => product.authorisationNo,
  );
  return new Map(distinctBy(numbered, idOf).map((product) => [product.id, product]));
});

/** A record's own number, else the one in the product list, else the one typed most recently. */
export const authorisationOf = (diary: Diary, product: Product) =>
  product.authorisationNo ?? presentNumbers(diary).get(product.id)?.authorisationNo;
