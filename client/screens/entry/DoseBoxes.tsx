import { View } from "react-native";

import { SelectBox } from "@/components/form/SelectBox";
import { TextBox } from "@/components/form/TextBox";
import { layout } from "@/components/layout";
import { useWording } from "@/contexts/AppearanceContext";
import type { Unit } from "@/lib/wording";

import type { StepProps } from "./useEntry";

interface Props extends StepProps {
  of: "application" | `products.${number}`;
  units: readonly Unit[];
}

/** A dose, with a select beside it when there is more than one unit to choose from. */
export function DoseBoxes({ entry: { control }, of, units }: Props) {
  const { t } = useWording();
  const hasChoice = units.length > 1;
  return (
    <View style={layout.pair}>
      <TextBox
        control={control}
        name={`${of}.dose`}
        label={t("labels.dose")}
        keyboardType="decimal-pad"
        unit={hasChoice ? undefined : units[0]}
        style={layout.fill}
      />
      {hasChoice && (
        <SelectBox
          control={control}
          name={`${of}.doseUnit`}
          label={t("labels.unit")}
          options={units}
          labelOf={(unit) => t(`units.${unit}`)}
          style={layout.fill}
        />
      )}
    </View>
  );
}
