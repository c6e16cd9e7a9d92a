import { useController } from "react-hook-form";

import { ChoiceSheet } from "@/components/ChoiceSheet";
import { ChoiceBox } from "@/components/form/ChoiceBox";
import { SwitchBox } from "@/components/form/SwitchBox";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { fieldNames, spreadingLabel } from "@/lib/diary/describe";
import { linkCandidates } from "@/lib/diary/ploughingIn";
import { settle } from "@/lib/entry/autofill";

import type { StepProps } from "./useEntry";

export function PloughingInInputs({ entry: { apply, control, form, day } }: StepProps) {
  const words = useWording();
  const { t } = words;
  const diary = useDiary();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: "fertilizationId" });
  const candidates = linkCandidates(diary, { date: day, lines: form.getValues("lines") });
  const choices = [
    ...candidates.map((spread) => ({
      key: spread.id,
      title: spreadingLabel(spread, words),
      detail: fieldNames(diary, spread.lines),
    })),
    { key: "", title: t("entry.noLink") },
  ].map((choice) => ({
    ...choice,
    isChosen: choice.key === value,
    choose() {
      onChange(choice.key);
      apply(settle("fertilizationId"));
    },
  }));

  return (
    <>
      <ChoiceBox
        label={t("labels.link")}
        value={choices.find(({ isChosen }) => isChosen)?.title ?? t("entry.noLink")}
        problem={error?.message}
        hint={candidates.length === 0 ? t("entry.nothingToLink") : undefined}
        renderSheet={(close) => (
          <ChoiceSheet title={t("labels.link")} choices={choices} onClose={close} />
        )}
      />
      <SwitchBox
        control={control}
        name="steepSlope"
        onChosen={() => apply(settle("steepSlope"))}
        label={t("labels.steepSlope")}
        hint={t("farm.steepHint")}
      />
    </>
  );
}
