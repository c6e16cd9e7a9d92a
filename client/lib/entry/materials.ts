/** The answers that bring a fertilizer or a product into the treatment form. */
import { findById } from "@/lib/collections";
import {
  authorisationOf,
  lastSpreadingOf,
  lastUseOf,
  presentNContent,
} from "@/lib/diary/catalogue";
import type { Diary } from "@/lib/diary/diary";
import { type Application, doseUnitsOf, type Fertilizer } from "@/lib/diary/fertilizer";
import type { Product, ProductUse } from "@/lib/diary/product";
import { isSpreading, type Treatment, type TreatmentType } from "@/lib/diary/treatment";

import type { Answer } from "./autofill";
import { jobOf, typedUse } from "./draft";

export const suitsType = ({ category }: Fertilizer, type?: TreatmentType) =>
  type !== "liming" || category === "lime";

/** The fertilizer as it stands today, at an earlier dose if that dose's unit still suits it. */
function applicationOf(
  diary: Diary,
  fertilizer: Fertilizer,
  earlier?: Pick<Application, "dose" | "doseUnit">,
): Application {
  const { id, name, category, nUnit, density } = fertilizer;
  const units = doseUnitsOf(fertilizer);
  const { dose = "", doseUnit = units[0] } =
    earlier && units.includes(earlier.doseUnit) ? earlier : {};
  const nContent = presentNContent(diary, fertilizer) ?? "";
  return { fertilizer: { id, name, category, nUnit, density }, nContent, dose, doseUnit };
}

const tankEntry = (diary: Diary, product: Product, earlier?: ProductUse): ProductUse => ({
  ...product,
  activeSubstance: product.activeSubstance ?? earlier?.activeSubstance,
  authorisationNo: authorisationOf(diary, product),
  dose: earlier?.dose ?? "",
  doseUnit: earlier?.doseUnit ?? "lPerHa",
  target: earlier?.target ?? "",
});

export const chooseFertilizer =
  (chosen: Fertilizer): Answer =>
  ({ diary, draft: { type, application: typed }, number }) => {
    if (chosen.id === typed.fertilizer?.id && chosen.nUnit === typed.fertilizer.nUnit) {
      return { application: { ...applicationOf(diary, chosen, typed), nContent: typed.nContent } };
    }
    const last = type === "liming" ? undefined : lastSpreadingOf(diary, chosen)?.application;
    const { fertilizer, nContent, doseUnit } = applicationOf(diary, chosen, last);
    // 150 typed as kg/ha of nitrate must not quietly become 150 t/ha of manure.
    const dose = !typed.fertilizer || typed.doseUnit === doseUnit ? typed.dose : "";
    return { application: { fertilizer, nContent: number(nContent), dose, doseUnit } };
  };

export const addProduct =
  (product: Product): Answer =>
  ({ diary, draft, number }) => ({
    products: [
      ...draft.products,
      typedUse(tankEntry(diary, product, lastUseOf(diary, product)), number),
    ],
  });

export const dropProduct =
  (index: number): Answer =>
  ({ draft }) => ({ products: draft.products.filter((_, other) => other !== index) });

/** An old job with whatever has been corrected in the farmer's lists since. */
function upToDate(diary: Diary, job: Treatment): Treatment {
  if (isSpreading(job)) {
    const { fertilizer } = job.application;
    const own = findById(diary.fertilizers, fertilizer.id);
    const present = own && suitsType(own, job.type) ? own : fertilizer;
    return { ...job, application: applicationOf(diary, present, job.application) };
  }
  if (job.type !== "protection") return job;
  const products = job.products.map((use) =>
    tankEntry(diary, findById(diary.products, use.id) ?? use, use),
  );
  return { ...job, products };
}

export const doAgain =
  (job: Treatment): Answer =>
  ({ diary, number }) =>
    jobOf(upToDate(diary, job), number);
