import { useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/Notice";
import { MenuRow } from "@/components/Row";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useWording } from "@/contexts/AppearanceContext";
import { findById } from "@/lib/collections";
import { formatDay } from "@/lib/diary/days";
import { excessText } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import type { Query } from "@/lib/reports/checks";
import type { Navigation } from "@/types/navigation";

import { FirstFew } from "./FirstFew";

function subjectOf(query: Query) {
  if (query.kind === "noAuthorisation") return query.product.name;
  if (query.kind === "noParcel") return query.field.name;
  return `${formatDay(query.treatment.date)} · ${query.field.name}`;
}

export function Checklist({ diary, queries }: { diary: Diary; queries: Query[] }) {
  const words = useWording();
  const { t } = words;
  const navigation = useNavigation<Navigation>();

  function settle(query: Query) {
    const { kind, field, treatment } = query;
    if (kind === "noParcel") {
      navigation.navigate("Field", { id: field.id });
    } else if (kind === "noAuthorisation" && findById(diary.products, query.product.id)) {
      navigation.navigate("Product", { id: query.product.id });
    } else {
      const intent = kind === "noPloughingIn" ? "ploughIn" : "edit";
      navigation.navigate("Entry", { intent, id: treatment.id, fieldId: field.id });
    }
  }

  return (
    <Section caption={t("reports.checkTitle")}>
      {queries.length === 0 && <Notice tone="accent" text={t("reports.allClear")} />}
      <FirstFew
        items={queries}
        render={(query, index) => (
          <MenuRow
            key={index}
            icon="alert-outline"
            tone="notice"
            title={
              query.kind === "excess"
                ? excessText(query.excess, words)
                : t(`reports.notices.${query.kind}`)
            }
            detail={subjectOf(query)}
            onPress={() => settle(query)}
          />
        )}
      />
      {queries.some((query) => query.kind === "excess" && query.excess.kind !== "steepDose") && (
        <Text type="note" tone="secondary">
          {t("reports.limitReading")}
        </Text>
      )}
    </Section>
  );
}
