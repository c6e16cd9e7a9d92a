import { useState } from "react";

import { Button } from "@/components/Button";
import { ChoiceBox } from "@/components/form/ChoiceBox";
import { DateBox } from "@/components/form/DateBox";
import { MenuRow, RadioRow } from "@/components/Row";
import { Scroll } from "@/components/Scroll";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { useWording } from "@/contexts/AppearanceContext";
import { useJudgedForm } from "@/hooks/useJudgedForm";
import { dayOf, formatDay, yearOf } from "@/lib/diary/days";
import type { Diary } from "@/lib/diary/diary";
import {
  formatPeriod,
  type Period,
  periodName,
  periodSchema,
  seasonOf,
  seasonPeriod,
  yearPeriod,
} from "@/lib/diary/periods";
import { judge } from "@/lib/entry/verdict";
import type { Wording } from "@/lib/wording";

interface Props {
  diary: Diary;
  period: Period;
  onChange(period: Period): void;
}

function titleOf(period: Period, { t }: Wording) {
  const named = periodName(period);
  return named ? t(`reports.${named.kind}`, { name: named.name }) : t("reports.range");
}

function RangeForm({ period, onChange }: Props) {
  const { t } = useWording();
  const { form, whenSound } = useJudgedForm({
    initial: () => ({ from: formatDay(period.from), to: formatDay(period.to) }),
    judge: (typed) => judge(periodSchema, typed),
  });
  return (
    <Scroll>
      <DateBox control={form.control} name="from" label={t("reports.from")} />
      <DateBox control={form.control} name="to" label={t("reports.to")} />
      <Button label={t("reports.done")} onPress={() => whenSound(onChange)} />
    </Scroll>
  );
}

function PeriodChoices(props: Props) {
  const words = useWording();
  const [wantsRange, setWantsRange] = useState(false);
  if (wantsRange) return <RangeForm {...props} />;

  const days = [dayOf(new Date()), ...props.diary.treatments.map(({ date }) => date)];
  const row = (period: Period) => (
    <RadioRow
      key={period.from}
      title={titleOf(period, words)}
      detail={formatPeriod(period)}
      checked={formatPeriod(period) === formatPeriod(props.period)}
      onPress={() => props.onChange(period)}
    />
  );
  return (
    <Scroll>
      <MenuRow
        icon="calendar-range-outline"
        title={words.t("reports.range")}
        onPress={() => setWantsRange(true)}
      />
      <Section caption={words.t("reports.seasons")}>
        {[...new Set(days.map(seasonOf))].map(seasonPeriod).map(row)}
      </Section>
      <Section caption={words.t("reports.years")}>
        {[...new Set(days.map(yearOf))].map(yearPeriod).map(row)}
      </Section>
    </Scroll>
  );
}

export function PeriodBox({ onChange, ...props }: Props) {
  const words = useWording();
  const label = words.t("reports.period");
  return (
    <ChoiceBox
      label={label}
      value={titleOf(props.period, words)}
      hint={formatPeriod(props.period)}
      renderSheet={(close) => (
        <Sheet title={label} onClose={close}>
          <PeriodChoices
            {...props}
            onChange={(period) => {
              close();
              onChange(period);
            }}
          />
        </Sheet>
      )}
    />
  );
}
