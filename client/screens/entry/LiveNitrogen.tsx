import { useWatch } from "react-hook-form";

import { NitrogenFigures } from "@/components/NitrogenFigures";
import { Notice } from "@/components/Notice";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { excessText, fieldNames } from "@/lib/diary/describe";
import { workOf } from "@/lib/diary/diary";
import { nitrogenSpreadings } from "@/lib/diary/nitrogen";
import { excessOf } from "@/lib/diary/nitrogenLimits";
import { previewDraft } from "@/lib/entry/rules";

import type { StepProps } from "./useEntry";

/** The N figures of what is typed so far, and the limit that they break. */
export function LiveNitrogen({ entry: { control, form, day } }: StepProps) {
  const words = useWording();
  const diary = useDiary();
  const [application, lines] = useWatch({ control, name: ["application", "lines"] });
  const draft = { ...form.getValues(), application, lines };
  const preview = previewDraft(draft, day);
  const spreads = nitrogenSpreadings(preview ? [preview] : []);
  const excesses = workOf(spreads).flatMap((work) => excessOf(diary, work) ?? []);
  if (spreads.length === 0 && (preview || draft.type === "liming")) return null;

  const where = fieldNames(
    diary,
    excesses.map(({ field }) => ({ fieldId: field.id })),
    1,
  );
  return (
    <>
      {excesses[0] && (
        <Notice numberOfLines={3} text={`${excessText(excesses[0], words)} (${where})`} />
      )}
      <NitrogenFigures spread={spreads[0]} compact />
    </>
  );
}
