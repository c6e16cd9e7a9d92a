import { EmptyState } from "@/components/EmptyState";
import { NitrogenFigures } from "@/components/NitrogenFigures";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { findById } from "@/lib/collections";
import { factsOf, lineFacts } from "@/lib/diary/facts";
import { isSpreading } from "@/lib/diary/treatment";
import type { ScreenProps } from "@/types/navigation";

import { FactList } from "./FactList";
import { TreatmentActions } from "./TreatmentActions";

export default function TreatmentScreen({ route, navigation }: ScreenProps<"Treatment">) {
  const words = useWording();
  const { t } = words;
  const diary = useDiary();
  const treatment = findById(diary.treatments, route.params.id);

  if (!treatment) {
    return (
      <Screen title={t("detail.title")} onBack={navigation.goBack}>
        <EmptyState
          icon="notebook-outline"
          title={t("detail.deleted")}
          message={t("detail.gone")}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t(`types.${treatment.type}`)} onBack={navigation.goBack}>
      <Scroll>
        <Text role="heading" type="title">
          {words.longDay(treatment.date)}
        </Text>
        {isSpreading(treatment) && <NitrogenFigures spread={treatment} />}
        <FactList facts={factsOf(diary, treatment, words, { withOperator: true })} />
        <Section caption={t("counts.fields", { count: treatment.lines.length })}>
          <FactList facts={lineFacts(diary, treatment, words)} />
        </Section>
        {treatment.notes ? (
          <Section caption={t("labels.notes")}>
            <Text selectable>{treatment.notes}</Text>
          </Section>
        ) : null}
        <TreatmentActions diary={diary} treatment={treatment} />
      </Scroll>
    </Screen>
  );
}
