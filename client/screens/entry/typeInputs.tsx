import type { ComponentType } from "react";

import { SwitchBox } from "@/components/form/SwitchBox";
import { TextBox } from "@/components/form/TextBox";
import { useWording } from "@/contexts/AppearanceContext";
import type { TreatmentType } from "@/lib/diary/treatment";
import { settle } from "@/lib/entry/autofill";

import { PloughingInInputs } from "./PloughingInInputs";
import { ProtectionInputs } from "./ProtectionInputs";
import { SpreadingInputs } from "./SpreadingInputs";
import type { StepProps } from "./useEntry";

function PloughingInputs({ entry: { control } }: StepProps) {
  const { t } = useWording();
  return <TextBox control={control} name="depthCm" label={t("labels.depth")} unit="cm" optional />;
}

function SowingInputs({ entry: { apply, control } }: StepProps) {
  const { t } = useWording();
  return (
    <>
      <TextBox control={control} name="variety" label={t("labels.variety")} optional />
      <TextBox
        control={control}
        name="rateKgPerHa"
        label={t("labels.rate")}
        unit="kgPerHa"
        optional
      />
      <SwitchBox
        control={control}
        name="autumnSowing"
        onChosen={() => apply(settle("autumnSowing"))}
        label={t("labels.autumnSowing")}
      />
    </>
  );
}

function HarvestInputs({ entry: { control } }: StepProps) {
  const { t } = useWording();
  return (
    <TextBox
      control={control}
      name="yieldTPerHa"
      label={t("labels.yield")}
      unit="tPerHa"
      optional
    />
  );
}

/** What each type asks for besides its date, fields and notes. */
export const TYPE_INPUTS: Record<TreatmentType, ComponentType<StepProps> | null> = {
  ploughing: PloughingInputs,
  cultivation: null,
  harrowing: null,
  sowing: SowingInputs,
  fertilization: SpreadingInputs,
  protection: ProtectionInputs,
  liming: SpreadingInputs,
  harvest: HarvestInputs,
  ploughingIn: PloughingInInputs,
  mowing: null,
  other: null,
};
