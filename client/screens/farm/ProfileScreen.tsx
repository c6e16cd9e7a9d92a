import { useWording } from "@/contexts/AppearanceContext";
import type { ScreenProps } from "@/types/navigation";

import { FarmInputs } from "./FarmInputs";
import { FormScreen } from "./FormScreen";
import { useFarmForm } from "./useFarmForm";

export default function ProfileScreen({ navigation }: ScreenProps<"Profile">) {
  const { t } = useWording();
  const editor = useFarmForm(navigation.goBack);
  return (
    <FormScreen title={t("farm.profile")} editor={editor}>
      <FarmInputs control={editor.form.control} />
    </FormScreen>
  );
}
