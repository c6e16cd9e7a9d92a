import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type FieldValues, useFormState } from "react-hook-form";

import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";

import type { RecordForm } from "./useRecordForm";

/** Asks before a changed form is left. With `stepBack`, the phone's Back button does that instead. */
export function useLeaveGuard<Typed extends FieldValues>(
  { form, isDone }: RecordForm<Typed>,
  stepBack?: () => void,
) {
  const navigation = useNavigation();
  const { messages } = useRuntime();
  const { t } = useWording();
  const { isDirty } = useFormState({ control: form.control });

  const mayDiscard = () =>
    messages.ask({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirm: t("common.discard"),
      cancel: t("common.keepEditing"),
      destructive: true,
    });

  usePreventRemove(isDirty || Boolean(stepBack), async ({ data: { action } }) => {
    if (stepBack && action.type === "GO_BACK" && !isDone()) stepBack();
    else if (isDone() || !isDirty || (await mayDiscard())) navigation.dispatch(action);
  });
}
