import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/Button";
import { Chip, ChipStrip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { FieldChecklist } from "@/components/FieldChecklist";
import { TYPE_ICONS } from "@/components/Icon";
import { Scroll } from "@/components/Scroll";
import { Section } from "@/components/Section";
import { useWording } from "@/contexts/AppearanceContext";
import { useDiary } from "@/hooks/useDiary";
import { useNewRecord } from "@/hooks/useNewRecord";
import { findById } from "@/lib/collections";
import { sortedFields } from "@/lib/diary/field";
import { covers, type Treatment } from "@/lib/diary/treatment";
import { chooseFields } from "@/lib/entry/autofill";
import { doAgain } from "@/lib/entry/materials";
import { jobLabel, recentJobs } from "@/lib/entry/recentJobs";
import type { Navigation } from "@/types/navigation";

import { StepFooter, StepTitle } from "./StepFrame";
import type { StepProps } from "./useEntry";

function RecentJobs({ onChoose }: { onChoose(job: Treatment): void }) {
  const words = useWording();
  const jobs = recentJobs(useDiary().treatments, words);
  if (jobs.length === 0) return null;
  return (
    <Section caption={words.t("entry.recentJobs")}>
      <ChipStrip>
        {jobs.map((job) => (
          <Chip
            key={job.id}
            {...jobLabel(job, words)}
            icon={TYPE_ICONS[job.type]}
            onPress={() => onChoose(job)}
          />
        ))}
      </ChipStrip>
    </Section>
  );
}

export function FieldsStep({
  entry,
  onNext,
  onJob,
}: StepProps & { onNext(): void; onJob(): void }) {
  const { t } = useWording();
  const navigation = useNavigation<Navigation>();
  const diary = useDiary();
  const chosenIds = useWatch({ control: entry.control, name: "lines" }).map((line) => line.fieldId);
  const choose = (ids: string[]) => entry.apply(chooseFields(ids));
  const newId = useNewRecord("fields", ({ id }) => choose([...chosenIds, id]));
  const addField = {
    icon: "plus" as const,
    label: t("farm.fields.add"),
    onPress: () => navigation.navigate("Field", { id: newId() }),
  };

  const saved = findById(diary.treatments, entry.form.getValues("id"));
  const fields = useMemo(
    () =>
      sortedFields(diary.fields).filter(
        ({ id, archived }) => !archived || (saved && covers(saved, id)),
      ),
    [diary.fields, saved],
  );
  if (fields.length === 0) {
    return (
      <Scroll>
        <EmptyState
          icon="texture-box"
          title={t("entry.noFieldsTitle")}
          message={t("entry.noFieldsMessage")}
        >
          <Button {...addField} />
        </EmptyState>
      </Scroll>
    );
  }

  return (
    <>
      <FieldChecklist
        diary={diary}
        fields={fields}
        chosenIds={chosenIds}
        onChange={choose}
        header={<StepTitle>{t("entry.whichFields")}</StepTitle>}
        footer={<Button {...addField} kind="quiet" />}
      />
      <StepFooter label={t("common.next")} disabled={chosenIds.length === 0} onPress={onNext}>
        {chosenIds.length > 0 && !entry.form.formState.defaultValues?.type && (
          <RecentJobs
            onChoose={(job) => {
              entry.apply(doAgain(job));
              onJob();
            }}
          />
        )}
      </StepFooter>
    </>
  );
}
