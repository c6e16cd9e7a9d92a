import type { IconName } from "@/components/Icon";
import { authorisationOf } from "@/lib/diary/catalogue";
import { dayOf } from "@/lib/diary/days";
import { fertilizerSummary, fieldSummary, joinParts } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import type { Wording } from "@/lib/wording";
import type { Catalogue } from "@/types/navigation";

interface Listing {
  icon: IconName;
  form: "Field" | "Fertilizer" | "Product";
  entries(
    diary: Diary,
    words: Wording,
  ): { id: string; name: string; detail: string; archived?: boolean }[];
}

export const CATALOGUES: Record<Catalogue, Listing> = {
  fields: {
    icon: "texture-box",
    form: "Field",
    entries: (diary, words) =>
      diary.fields.map((field) => ({
        ...field,
        detail: fieldSummary(diary, field, dayOf(new Date()), words),
      })),
  },
  fertilizers: {
    icon: "sack-outline",
    form: "Fertilizer",
    entries: (diary, words) =>
      diary.fertilizers.map((each) => ({ ...each, detail: fertilizerSummary(each, words) })),
  },
  products: {
    icon: "flask-outline",
    form: "Product",
    entries: (diary) =>
      diary.products.map((each) => ({
        ...each,
        detail: joinParts([each.activeSubstance, authorisationOf(diary, each)]),
      })),
  },
};
