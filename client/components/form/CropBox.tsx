import { useState } from "react";

import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { cropsByUse } from "@/lib/diary/catalogue";
import { type Crop, cropSchema, isCalled, presetCrops } from "@/lib/diary/crop";
import { judge } from "@/lib/entry/verdict";

import { Button } from "../Button";
import { Card } from "../Card";
import { ChoiceSheet } from "../ChoiceSheet";
import { Notice } from "../Notice";
import { Text } from "../Text";
import { ChoiceBox } from "./ChoiceBox";
import { Input } from "./Input";
import { Labeled, type LabelProps } from "./Labeled";

function OwnCrop({ name, onChoose }: { name: string; onChoose(crop: Crop): void }) {
  const { t } = useWording();
  const [eppo, setEppo] = useState("");
  const { record, problems } = judge(cropSchema, { name, eppo });
  return (
    <Card>
      <Text type="strong">{name}</Text>
      {problems.name && <Notice tone="error" text={t(`problems.${problems.name}`)} />}
      <Labeled label={t("labels.eppo")} optional problem={problems.eppo}>
        <Input
          label={t("labels.eppo")}
          value={eppo}
          onChangeText={setEppo}
          autoCapitalize="characters"
        />
      </Labeled>
      <Button
        label={t("entry.useCrop")}
        disabled={!record}
        onPress={() => record && onChoose(record)}
      />
    </Card>
  );
}

interface Props extends LabelProps {
  /** The different crops that the box stands for. */
  crops: Crop[];
  /** Names to leave out of the one-tap choices. They stay in the full list. */
  unlikely?: string[];
  onChange(crop: Crop | undefined): void;
}

export function CropBox({ crops, unlikely = [], onChange, ...labels }: Props) {
  const words = useWording();
  const { t } = words;
  const diary = useDiary();
  const choices = () =>
    cropsByUse(diary).map((crop) => ({
      key: crop.name,
      title: words.crop(crop),
      alias: crop.name,
      isChosen: crops.length === 1 && crops[0]?.name === crop.name,
      choose: () => onChange(crop),
    }));

  function renderOther(query: string, close: () => void) {
    const choose = (crop: Crop) => {
      close();
      onChange(crop);
    };
    const isNew = query && !presetCrops.some((crop) => isCalled(crop, query));
    return isNew ? <OwnCrop name={query} onChoose={choose} /> : null;
  }

  return (
    <ChoiceBox
      {...labels}
      value={crops.map(words.crop).join(", ") || undefined}
      placeholder={t("entry.chooseCrop")}
      shortcuts={
        crops.length === 0 ? choices().filter(({ key }) => !unlikely.includes(key)) : undefined
      }
      renderSheet={(close) => (
        <ChoiceSheet
          title={t("entry.chooseCrop")}
          choices={choices()}
          onClose={close}
          action={{ label: t("entry.noCrop"), run: () => onChange(undefined) }}
          renderOther={(query) => renderOther(query, close)}
        />
      )}
    />
  );
}
