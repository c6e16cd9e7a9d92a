import { DateBox } from "@/components/form/DateBox";
import { SaveFailure } from "@/components/form/SaveFailure";
import { TextBox } from "@/components/form/TextBox";
import { Scroll } from "@/components/Scroll";
import { useWording } from "@/contexts/AppearanceContext";

import { Lines } from "./Lines";
import { LiveNitrogen } from "./LiveNitrogen";
import { StepFooter, StepTitle } from "./StepFrame";
import { TYPE_INPUTS } from "./typeInputs";
import type { StepProps } from "./useEntry";

interface Props extends StepProps {
  onBack(): void;
  holdsSave: boolean;
}

export function DetailsStep({ entry, onBack, holdsSave }: Props) {
  const { t } = useWording();
  const { control } = entry;
  const type = entry.form.getValues("type") ?? "other";
  const TypeInputs = TYPE_INPUTS[type];

  return (
    <>
      <Scroll>
        <StepTitle>{t(`types.${type}`)}</StepTitle>
        <DateBox
          control={control}
          name="date"
          label={t("labels.date")}
          onDay={entry.changeDay}
          offersYesterday
        />
        <Lines entry={entry} type={type} />
        {TypeInputs && <TypeInputs entry={entry} />}
        <TextBox control={control} name="notes" label={t("labels.notes")} optional multiline />
      </Scroll>
      <StepFooter
        label={t("common.save")}
        disabled={holdsSave}
        busy={entry.isBusy}
        onPress={entry.submit}
        onBack={onBack}
      >
        {(type === "fertilization" || type === "liming") && <LiveNitrogen entry={entry} />}
        <SaveFailure editor={entry} />
      </StepFooter>
    </>
  );
}
