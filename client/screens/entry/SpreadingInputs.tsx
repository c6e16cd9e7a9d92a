import { useNavigation } from "@react-navigation/native";
import { useFormState, useWatch } from "react-hook-form";

import { TextBox } from "@/components/form/TextBox";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { useNewRecord } from "@/hooks/useNewRecord";
import { findById } from "@/lib/collections";
import { fertilizersByUse, presentNContent } from "@/lib/diary/catalogue";
import { fertilizerSummary } from "@/lib/diary/describe";
import { doseUnitsOf, type Fertilizer, isNatural } from "@/lib/diary/fertilizer";
import { chooseFertilizer, suitsType } from "@/lib/entry/materials";
import type { Navigation } from "@/types/navigation";

import { DoseBoxes } from "./DoseBoxes";
import { MaterialBox } from "./MaterialBox";
import type { StepProps } from "./useEntry";

export function SpreadingInputs({ entry }: StepProps) {
  const words = useWording();
  const { t } = words;
  const navigation = useNavigation<Navigation>();
  const diary = useDiary();
  const { control, form } = entry;
  const { fertilizer } = useWatch({
    control,
    name: "application",
    compute: ({ fertilizer }) => ({ fertilizer }),
  });
  const { errors } = useFormState({ control });
  const type = form.getValues("type");
  const isLime = type === "liming";
  const isIndicative =
    fertilizer && isNatural(fertilizer) && !findById(diary.fertilizers, fertilizer.id);

  function choose(chosen: Fertilizer) {
    entry.apply(chooseFertilizer(chosen));
    if (!form.getValues("application.dose")) form.setFocus("application.dose");
  }
  const newId = useNewRecord("fertilizers", (added) => suitsType(added, type) && choose(added));

  return (
    <>
      <MaterialBox
        label={t("labels.fertilizer")}
        value={fertilizer && words.fertilizer(fertilizer)}
        prompt={t("entry.chooseFertilizer")}
        problem={errors.application?.fertilizer?.message}
        choices={fertilizersByUse(diary)
          .filter((each) => suitsType(each, type))
          .map((each) => ({
            key: each.id,
            title: words.fertilizer(each),
            alias: each.name,
            detail: fertilizerSummary({ ...each, nContent: presentNContent(diary, each) }, words),
            isChosen: each.id === fertilizer?.id,
            choose: () => choose(each),
          }))}
        addLabel={t("farm.fertilizers.add")}
        onAdd={(name) => navigation.navigate("Fertilizer", { id: newId(), name, isLime })}
      />
      <DoseBoxes
        entry={entry}
        of="application"
        units={isLime ? ["tPerHa"] : fertilizer ? doseUnitsOf(fertilizer) : []}
      />
      <TextBox
        control={control}
        name="application.nContent"
        label={t("labels.nContent")}
        unit={fertilizer?.nUnit ?? "percent"}
        hint={
          isIndicative
            ? t("entry.indicative")
            : fertilizer?.density &&
              `${t("labels.density")}: ${words.amount(fertilizer.density, "kgPerL")}`
        }
      />
    </>
  );
}
