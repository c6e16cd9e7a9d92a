import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { CropBox } from "@/components/form/CropBox";
import { TextBox } from "@/components/form/TextBox";
import { Icon } from "@/components/Icon";
import { layout } from "@/components/layout";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { NAMES_THE_CROP } from "@/lib/diary/cropHistory";
import { readDecimal, sum } from "@/lib/diary/decimal";
import { fieldNames, joinParts } from "@/lib/diary/describe";
import { fieldOf } from "@/lib/diary/field";
import { cropsOf, type TreatmentType } from "@/lib/diary/treatment";
import { chooseCrop } from "@/lib/entry/autofill";

import { SharedCrop } from "./SharedCrop";
import type { StepProps } from "./useEntry";

/** Each field's crop and areas, folded into one summary until the farmer needs them. */
export function Lines({ entry, type }: StepProps & { type: TreatmentType }) {
  const words = useWording();
  const { t } = words;
  const { control } = entry;
  const diary = useDiary();
  const lines = useWatch({ control, name: "lines" });
  const { errors } = useFormState({ control });
  const [wasOpened, setOpened] = useState(false);

  const lineErrors = lines.map((_, index) => errors.lines?.[index]);
  const cropProblem = lineErrors.find((error) => error?.crop)?.crop?.message;
  const isOpen = wasOpened || lineErrors.some((error) => error?.cropAreaHa ?? error?.treatedAreaHa);
  if (isOpen && !wasOpened) setOpened(true);

  const asksForCrop = !isOpen && (NAMES_THE_CROP.includes(type) || Boolean(cropProblem));
  const treated = sum(lines.map((line) => readDecimal(line.treatedAreaHa).value ?? "0")).toFixed();
  const cropsShownBelow =
    asksForCrop && cropsOf(lines).length === 1 && lines.every(({ crop }) => crop);

  return (
    <>
      <Row
        icon="texture-box"
        title={fieldNames(diary, lines)}
        detail={joinParts([
          words.amount(treated, "ha"),
          !cropsShownBelow && cropsOf(lines).map(words.crop).join(", "),
        ])}
        expanded={isOpen}
        trailing={<Icon name={isOpen ? "chevron-up" : "pencil-outline"} tone="secondary" />}
        onPress={() => setOpened(!isOpen)}
      />
      {asksForCrop && <SharedCrop entry={entry} type={type} lines={lines} problem={cropProblem} />}
      {isOpen &&
        lines.map((line, index) => {
          const { name } = fieldOf(diary, line);
          return (
            <Card key={line.fieldId} role="group" aria-label={name}>
              <Text type="strong">{name}</Text>
              <CropBox
                label={t("labels.crop")}
                crops={cropsOf([line])}
                problem={lineErrors[index]?.crop?.message}
                onChange={(crop) => entry.apply(chooseCrop(crop, [line]))}
              />
              <View style={layout.pair}>
                {(["cropArea", "treatedArea"] as const).map((area) => (
                  <TextBox
                    key={area}
                    control={control}
                    name={`lines.${index}.${area}Ha`}
                    label={t(`labels.${area}`)}
                    unit="ha"
                    style={layout.fill}
                  />
                ))}
              </View>
            </Card>
          );
        })}
    </>
  );
}
