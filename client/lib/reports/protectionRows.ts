import { authorisationOf } from "@/lib/diary/catalogue";
import type { Diary, FieldWork } from "@/lib/diary/diary";
import { type Field, fieldOf } from "@/lib/diary/field";
import type { ProductUse } from "@/lib/diary/product";
import type { TreatmentOf } from "@/lib/diary/treatment";
import type { Scope } from "@/types/reports";

import { sprayings, workIn } from "./selection";

/** Miedza does not record seed dressing or use in closed spaces. */
export const TYPE_OF_USE = "zabieg powierzchniowy (pola uprawne)";

/** One product on one field. */
export interface ProtectionRow extends FieldWork<TreatmentOf<"protection">> {
  field: Field;
  product: ProductUse;
  authorisationNo?: string;
  reason: string;
}

export const protectionRows = (diary: Diary, scope: Scope): ProtectionRow[] =>
  workIn(diary, sprayings(diary.treatments), scope).flatMap(({ treatment, line }) =>
    treatment.products.map((product) => ({
      treatment,
      line,
      product,
      field: fieldOf(diary, line),
      authorisationNo: authorisationOf(diary, product),
      reason: treatment.reason ?? product.target,
    })),
  );
