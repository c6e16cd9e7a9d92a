import { useState } from "react";

import { Button } from "@/components/Button";
import { FieldChecklist } from "@/components/FieldChecklist";
import { ChoiceBox } from "@/components/form/ChoiceBox";
import { CheckRow } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { useWording } from "@/contexts/AppearanceContext";
import type { Diary } from "@/lib/diary/diary";
import { sortedFields } from "@/lib/diary/field";

interface Props {
  diary: Diary;
  /** Unset means every field. */
  fieldIds?: string[];
  onChange(fieldIds?: string[]): void;
}

function FieldsSheet({ diary, fieldIds = [], onChange, close }: Props & { close(): void }) {
  const { t } = useWording();
  const [ticked, setTicked] = useState(fieldIds);

  function finish() {
    close();
    onChange(ticked.length > 0 ? ticked : undefined);
  }

  return (
    <Sheet
      title={t("farm.fields.title")}
      onClose={close}
      footer={<Button label={t("reports.done")} onPress={finish} />}
    >
      <FieldChecklist
        diary={diary}
        fields={sortedFields(diary.fields)}
        chosenIds={ticked}
        onChange={setTicked}
        header={
          <CheckRow
            title={t("reports.allFields")}
            checked={ticked.length === 0}
            onPress={() => setTicked([])}
          />
        }
      />
    </Sheet>
  );
}

export function FieldsBox(props: Props) {
  const { t } = useWording();
  const { diary, fieldIds } = props;
  const chosen = fieldIds && diary.fields.filter(({ id }) => fieldIds.includes(id));
  const onlyName = chosen?.length === 1 ? chosen[0]?.name : undefined;
  return (
    <ChoiceBox
      label={t("farm.fields.title")}
      value={
        chosen ? (onlyName ?? t("counts.fields", { count: chosen.length })) : t("reports.allFields")
      }
      renderSheet={(close) => <FieldsSheet {...props} close={close} />}
    />
  );
}
