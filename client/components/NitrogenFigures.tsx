import { useWording } from "@/contexts/AppearanceContext";
import { nitrogenPerHa, nitrogenTotal } from "@/lib/diary/nitrogen";
import type { Spreading } from "@/lib/diary/treatment";

import { Figures } from "./Figures";

/** Shows dashes until there is a whole treatment to work from. */
export function NitrogenFigures({ spread, compact }: { spread?: Spreading; compact?: boolean }) {
  const { t, nitrogen } = useWording();
  const perHa = spread && nitrogenPerHa(spread.application);
  const total = perHa && nitrogen(nitrogenTotal(spread.lines, perHa), { isAboveZero: perHa.gt(0) });
  return (
    <Figures
      compact={compact}
      figures={[
        {
          label: t("labels.nitrogenPerHa"),
          value: perHa ? nitrogen(perHa) : "–",
          unit: t("units.kgNPerHa"),
        },
        { label: t("labels.nitrogenTotal"), value: total ?? "–", unit: t("units.kgN") },
      ]}
    />
  );
}
