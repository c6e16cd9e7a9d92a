import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import type { FieldValues } from "react-hook-form";

import { Button } from "@/components/Button";
import { SaveFailure } from "@/components/form/SaveFailure";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { useWording } from "@/contexts/AppearanceContext";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { RecordForm } from "@/hooks/useRecordForm";

interface Props<Typed extends FieldValues> {
  editor: RecordForm<Typed>;
}

export function SaveButton<Typed extends FieldValues>({ editor }: Props<Typed>) {
  const { t } = useWording();
  return (
    <>
      <SaveFailure editor={editor} />
      <Button label={t("common.save")} busy={editor.isBusy} onPress={editor.submit} />
    </>
  );
}

export function FormScreen<Typed extends FieldValues>({
  title,
  editor,
  children,
}: PropsWithChildren<Props<Typed> & { title: string }>) {
  const navigation = useNavigation();
  useLeaveGuard(editor);
  return (
    <Screen title={title} onBack={navigation.goBack} footer={<SaveButton editor={editor} />}>
      <Scroll>{children}</Scroll>
    </Screen>
  );
}
