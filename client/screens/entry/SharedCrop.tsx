import { useState } from "react";

import { CropBox } from "@/components/form/CropBox";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { lastHarvested } from "@/lib/diary/cropHistory";
import { fieldNames } from "@/lib/diary/describe";
import { covers, cropsOf, type Line, type TreatmentType } from "@/lib/diary/treatment";
import { chooseCrop } from "@/lib/entry/autofill";

import type { StepProps } from "./useEntry";

interface Props extends StepProps {
  type: TreatmentType;
  lines: Line[];
  problem?: string;
}

/**
 * One crop box for the folded lines. A sowing has one crop on all its fields. Otherwise the box is
 * for the fields that had none, or for all of them if they grow the same.
 */
export function SharedCrop({ entry, type, lines, problem }: Props) {
  const { t } = useWording();
  const diary = useDiary();
  const [answered, setAnswered] = useState<Line[]>([]);
  const bare = lines.filter(({ crop }) => !crop);
  const unknown = lines.filter((line) => !line.crop || covers({ lines: answered }, line.fieldId));
  const asked = type === "sowing" || unknown.length === 0 ? lines : unknown;
  const crops = bare.length > 0 ? [] : cropsOf(asked);
  if (crops.length > 1 && type !== "sowing") return null;

  const label = t(
    type === "fertilization" && bare.length > 0 ? "entry.forWhichCrop" : "labels.crop",
  );
  const justHarvested = bare.flatMap(
    ({ fieldId }) => lastHarvested(diary, fieldId, entry.day)?.name ?? [],
  );
  return (
    <CropBox
      label={asked.length < lines.length ? `${label} (${fieldNames(diary, asked)})` : label}
      crops={crops}
      unlikely={type === "harvest" ? [] : justHarvested}
      problem={problem}
      onChange={(crop) => {
        setAnswered(asked);
        entry.apply(chooseCrop(crop, asked));
      }}
    />
  );
}
