import { useState } from "react";

import { Chip, ChipStrip } from "@/components/Chip";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { useWording } from "@/contexts/AppearanceContext";
import { findById } from "@/lib/collections";
import type { Diary } from "@/lib/diary/diary";
import { sortedFields } from "@/lib/diary/field";
import type { JournalFilter } from "@/lib/diary/journalList";
import { formatPeriod, seasonName, seasonOf, seasonPeriod } from "@/lib/diary/periods";
import { TREATMENT_TYPES } from "@/lib/diary/treatment";

interface FilterProps<Value> {
  label: string;
  value?: Value;
  options(): Value[];
  describe(value: Value): { title: string; detail?: string };
  onChange(value?: Value): void;
}

function Filter<Value>({ label, value, options, describe, onChange }: FilterProps<Value>) {
  const { t } = useWording();
  const [isOpen, setOpen] = useState(false);
  const choiceOf = (option?: Value) => ({
    ...(option ? describe(option) : { title: t("journal.all") }),
    key: String(option),
    isChosen: option === value,
    choose: () => onChange(option),
  });
  return (
    <>
      <Chip
        kind="menu"
        label={value ? describe(value).title : label}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={[undefined, ...options()].map(choiceOf)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface Props {
  diary: Diary;
  filter: JournalFilter;
  onChange(filter: JournalFilter): void;
}

export function Filters({ diary, filter, onChange }: Props) {
  const { t } = useWording();
  return (
    <ChipStrip>
      <Filter
        label={t("journal.field")}
        value={filter.fieldId}
        options={() => sortedFields(diary.fields).map(({ id }) => id)}
        describe={(id) => {
          const { name = t("farm.deleted"), archived } = findById(diary.fields, id) ?? {};
          return { title: name, detail: archived ? t("farm.archived") : undefined };
        }}
        onChange={(fieldId) => onChange({ ...filter, fieldId })}
      />
      <Filter
        label={t("journal.type")}
        value={filter.type}
        options={() => TREATMENT_TYPES}
        describe={(type) => ({ title: t(`types.${type}`) })}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <Filter
        label={t("journal.season")}
        value={filter.season}
        options={() => [...new Set(diary.treatments.map(({ date }) => seasonOf(date)))]}
        describe={(season) => ({
          title: seasonName(season),
          detail: formatPeriod(seasonPeriod(season)),
        })}
        onChange={(season) => onChange({ ...filter, season })}
      />
    </ChipStrip>
  );
}
