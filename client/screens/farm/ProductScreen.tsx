import { TextBox } from "@/components/form/TextBox";
import { DeleteRow } from "@/components/Row";
import { useWording } from "@/contexts/AppearanceContext";
import { authorisationOf } from "@/lib/diary/catalogue";
import { productSchema } from "@/lib/diary/product";
import { judge, nameClash } from "@/lib/entry/verdict";
import type { ScreenProps } from "@/types/navigation";

import { FormScreen } from "./FormScreen";
import { useCatalogueForm } from "./useCatalogueForm";

export default function ProductScreen({ route }: ScreenProps<"Product">) {
  const { t } = useWording();
  const { id, name = "" } = route.params;
  const { editor, control, saved, remove } = useCatalogueForm("products", id, {
    initial: (product = { id, name }, diary) => ({
      ...product,
      activeSubstance: product.activeSubstance ?? "",
      authorisationNo: authorisationOf(diary, product) ?? "",
    }),
    judge: (typed, diary) => judge(productSchema, typed, nameClash(typed, diary.products)),
  });

  return (
    <FormScreen title={t(saved ? "farm.products.one" : "farm.products.add")} editor={editor}>
      <TextBox control={control} name="name" label={t("labels.name")} autoFocus={!saved && !name} />
      <TextBox
        control={control}
        name="authorisationNo"
        label={t("labels.authorisationNo")}
        hint={t("farm.authorisationHint")}
        optional
      />
      <TextBox
        control={control}
        name="activeSubstance"
        label={t("labels.activeSubstance")}
        optional
      />
      {saved && <DeleteRow onPress={() => remove(saved.name)} />}
    </FormScreen>
  );
}
