import { type Control, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { TextBox } from "@/components/form/TextBox";
import { layout } from "@/components/layout";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { readDecimal } from "@/lib/diary/decimal";
import { type Farm, needsExtendedRecords } from "@/lib/diary/farm";

export function FarmInputs({ control }: { control: Control<Farm> }) {
  const { t } = useWording();
  const [areaHa, livestockUnits] = useWatch({ control, name: ["areaHa", "livestockUnits"] }).map(
    (typed) => readDecimal(typed).value,
  );
  const status = needsExtendedRecords({ areaHa, livestockUnits }) ? "extended" : "basic";

  return (
    <>
      <TextBox control={control} name="name" label={t("farm.name")} optional />
      <View style={layout.pair}>
        <TextBox
          control={control}
          name="areaHa"
          label={t("farm.area")}
          unit="ha"
          style={layout.fill}
        />
        <TextBox
          control={control}
          name="livestockUnits"
          label={t("farm.livestock")}
          unit="livestock"
          placeholder="0"
          style={layout.fill}
        />
      </View>
      {areaHa || status === "extended" ? (
        <Card role="status" aria-live="polite" style={layout.rows}>
          <Text type="strong" tone="accent">
            {t(`farm.${status}`)}
          </Text>
          <Text type="note" tone="secondary">
            {t(`farm.${status}Why`)}
          </Text>
        </Card>
      ) : null}
    </>
  );
}
