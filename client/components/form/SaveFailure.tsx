import { type FieldValues, useFormState } from "react-hook-form";

import { useWording } from "@/contexts/AppearanceContext";
import type { RecordForm } from "@/hooks/useRecordForm";

import { Notice } from "../Notice";

/** Says beside the Save button why nothing was saved, as the box at fault may be out of view. */
export function SaveFailure<Typed extends FieldValues>({ editor }: { editor: RecordForm<Typed> }) {
  const { t } = useWording();
  const { errors } = useFormState({ control: editor.form.control });
  if (Object.keys(errors).length > 0) return <Notice tone="error" text={t("common.fixMarked")} />;
  return editor.writeFailed && <Notice tone="error" text={t("common.writeFailed")} />;
}
