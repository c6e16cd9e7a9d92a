import { useNavigation } from "@react-navigation/native";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { TextBox } from "@/components/form/TextBox";
import { IconButton } from "@/components/IconButton";
import { layout } from "@/components/layout";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { useNewRecord } from "@/hooks/useNewRecord";
import { findById } from "@/lib/collections";
import { productsByUse } from "@/lib/diary/catalogue";
import { PRODUCT_UNITS } from "@/lib/diary/product";
import { addProduct, dropProduct } from "@/lib/entry/materials";
import type { Navigation } from "@/types/navigation";

import { DoseBoxes } from "./DoseBoxes";
import { MaterialBox } from "./MaterialBox";
import type { StepProps } from "./useEntry";

function ProductCard({ entry, name, index }: StepProps & { name: string; index: number }) {
  const { t } = useWording();
  return (
    <Card role="group" aria-label={name}>
      <View style={layout.row}>
        <Text type="heading" style={layout.fill}>
          {name}
        </Text>
        <IconButton
          icon="close"
          label={t("entry.removeProduct", { name })}
          onPress={() => entry.apply(dropProduct(index))}
        />
      </View>
      <DoseBoxes entry={entry} of={`products.${index}`} units={PRODUCT_UNITS} />
      {(["target", "activeSubstance", "authorisationNo"] as const).map((box) => (
        <TextBox
          key={box}
          control={entry.control}
          name={`products.${index}.${box}`}
          label={t(`labels.${box}`)}
          optional={box !== "target"}
        />
      ))}
    </Card>
  );
}

export function ProtectionInputs({ entry }: StepProps) {
  const { t } = useWording();
  const navigation = useNavigation<Navigation>();
  const diary = useDiary();
  const { control } = entry;
  const inTank = useWatch({
    control,
    name: "products",
    compute: (products) => products.map(({ id, name }) => ({ id, name })),
  });
  const { errors } = useFormState({ control });
  const newId = useNewRecord("products", (product) => entry.apply(addProduct(product)));

  return (
    <>
      {inTank.map(({ id, name }, index) => (
        <ProductCard key={`${index} ${id}`} entry={entry} name={name} index={index} />
      ))}
      <MaterialBox
        label={t(inTank.length > 0 ? "entry.anotherProduct" : "labels.product")}
        prompt={t("entry.chooseProduct")}
        problem={(errors.products?.root ?? errors.products)?.message}
        choices={productsByUse(diary)
          .filter(({ id }) => !findById(inTank, id))
          .map((product) => ({
            key: product.id,
            title: product.name,
            detail: product.activeSubstance,
            choose: () => entry.apply(addProduct(product)),
          }))}
        addLabel={t("farm.products.add")}
        onAdd={(name) => navigation.navigate("Product", { id: newId(), name })}
      />
      <TextBox
        control={control}
        name="bbch"
        label={t("labels.bbch")}
        keyboardType="numeric"
        optional
      />
      <TextBox
        control={control}
        name="waterLPerHa"
        label={t("labels.water")}
        unit="lPerHa"
        optional
      />
      <TextBox
        control={control}
        name="startTime"
        label={t("labels.startTime")}
        keyboardType="decimal-pad"
        optional
      />
      <TextBox control={control} name="reason" label={t("labels.reason")} optional />
      <TextBox
        control={control}
        name="operator"
        label={t("labels.operator")}
        hint={t("entry.operatorHint")}
        optional
      />
    </>
  );
}
