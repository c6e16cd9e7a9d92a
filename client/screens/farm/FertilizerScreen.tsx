import { useWatch } from "react-hook-form";

import { SelectBox } from "@/components/form/SelectBox";
import { TextBox } from "@/components/form/TextBox";
import { DeleteRow } from "@/components/Row";
import { useWording } from "@/contexts/AppearanceContext";
import { CATEGORIES, type Fertilizer, N_UNITS_OF } from "@/lib/diary/fertilizer";
import { judgeFertilizer, mayBeLiquid } from "@/lib/entry/fertilizerDraft";
import type { ScreenProps } from "@/types/navigation";

import { FormScreen } from "./FormScreen";
import { useCatalogueForm } from "./useCatalogueForm";

export default function FertilizerScreen({ route }: ScreenProps<"Fertilizer">) {
  const { t, number } = useWording();
  const { id, name = "", isLime } = route.params;
  const { editor, control, saved, remove } = useCatalogueForm("fertilizers", id, {
    initial: (own): Fertilizer => ({
      ...(own ?? { id, name, category: isLime ? "lime" : "mineralN", nUnit: "percent" }),
      nContent: number(own?.nContent ?? (isLime ? "0" : "")),
      density: number(own?.density ?? ""),
    }),
    judge: (typed, diary) => judgeFertilizer(diary, typed, new Date()),
  });
  const [category, nUnit] = useWatch({ control, name: ["category", "nUnit"] });

  return (
    <FormScreen title={t(saved ? "farm.fertilizers.one" : "farm.fertilizers.add")} editor={editor}>
      <TextBox control={control} name="name" label={t("labels.name")} autoFocus={!saved && !name} />
      <SelectBox
        control={control}
        name="category"
        label={t("labels.category")}
        options={CATEGORIES}
        labelOf={(each) => t(`categories.${each}`)}
        onChosen={(each) => editor.form.setValue("nUnit", N_UNITS_OF[each][0])}
      />
      <TextBox
        control={control}
        name="nContent"
        label={t("labels.nContent")}
        unit={nUnit}
        optional
      />
      {N_UNITS_OF[category].length > 1 && (
        <SelectBox
          control={control}
          name="nUnit"
          label={t("labels.unit")}
          options={N_UNITS_OF[category]}
          labelOf={(unit) => t(`units.${unit}`)}
        />
      )}
      {mayBeLiquid({ category, nUnit }) && (
        <TextBox
          control={control}
          name="density"
          label={t("labels.density")}
          unit="kgPerL"
          hint={t("farm.densityHint")}
          optional
        />
      )}
      {saved && <DeleteRow onPress={() => remove(saved.name)} />}
    </FormScreen>
  );
}
