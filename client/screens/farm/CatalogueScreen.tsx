import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { MenuRow } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { List } from "@/components/Scroll";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useDiary } from "@/hooks/useDiary";
import { byName } from "@/lib/names";
import type { ScreenProps } from "@/types/navigation";

import { CATALOGUES } from "./catalogues";

export default function CatalogueScreen({ route, navigation }: ScreenProps<"Catalogue">) {
  const words = useWording();
  const { t } = words;
  const { services } = useRuntime();
  const { catalogue } = route.params;
  const { icon, form, entries } = CATALOGUES[catalogue];
  const sorted = entries(useDiary(), words).sort(byName);
  const open = (id: string) => navigation.navigate(form, { id });

  return (
    <Screen
      title={t(`farm.${catalogue}.title`)}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          label={t(`farm.${catalogue}.add`)}
          onPress={() => open(services.newId())}
        />
      }
    >
      <List
        data={[
          ...sorted.filter(({ archived }) => !archived),
          ...sorted.filter(({ archived }) => archived),
        ]}
        renderItem={({ item }) => (
          <MenuRow
            icon={item.archived ? "archive-outline" : undefined}
            title={item.name}
            detail={item.detail}
            onPress={() => open(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={icon}
            title={t(`farm.${catalogue}.emptyTitle`)}
            message={t(`farm.${catalogue}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
