import { MenuRow } from "@/components/Row";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useDiaryState } from "@/hooks/useDiary";

export function DamageNotice() {
  const { t } = useWording();
  const { diaryStore } = useRuntime();
  const count = useDiaryState(({ damaged }) => damaged.length);
  if (count === 0) return null;
  return (
    <MenuRow
      icon="alert-outline"
      tone="notice"
      title={t("backup.damaged", { count })}
      onPress={() => diaryStore.setRecovering(true)}
    />
  );
}
