import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";

import { useWording } from "@/contexts/AppearanceContext";
import { addDays, type Day, dayOf, formatDay, readDay } from "@/lib/diary/days";

import { Chip } from "../Chip";
import { deferred } from "../deferred";
import { IconButton } from "../IconButton";
import { layout } from "../layout";
import { Input } from "./Input";
import { Labeled } from "./Labeled";
import type { BoxProps } from "./TextBox";

const CalendarSheet = deferred(() => import("./CalendarSheet"));

const WHOLE_DATE_WIDTH = 124;

interface Props {
  /** Called whenever the box comes to hold a whole date. */
  onDay?(day: Day): void;
  offersYesterday?: boolean;
}

export function DateBox<Typed extends FieldValues>(props: BoxProps<Typed> & Props) {
  const { control, name, onDay, offersYesterday, ...labels } = props;
  const { t } = useWording();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [showsCalendar, setShowsCalendar] = useState(false);
  const minWidth = WHOLE_DATE_WIDTH * useWindowDimensions().fontScale;
  const today = dayOf(new Date());
  const shown = readDay(value).value;

  function enter(text: string) {
    onChange(text);
    const day = readDay(text).value;
    if (day) onDay?.(day);
  }

  return (
    <Labeled {...labels} problem={error?.message}>
      <View style={[layout.row, layout.wrap]}>
        <View style={[layout.fill, { minWidth }]}>
          <Input
            ref={ref}
            label={labels.label}
            keyboardType="decimal-pad"
            invalid={Boolean(error)}
            value={value}
            onChangeText={enter}
          />
        </View>
        {offersYesterday && (
          <Chip
            label={t(shown === today ? "common.yesterday" : "common.today")}
            onPress={() => enter(formatDay(shown === today ? addDays(today, -1) : today))}
          />
        )}
        <IconButton
          icon="calendar-month-outline"
          label={t("common.calendar")}
          ground="chip"
          onPress={() => setShowsCalendar(true)}
        />
      </View>
      {showsCalendar && (
        <CalendarSheet
          title={labels.label}
          day={shown ?? today}
          onChoose={(day) => enter(formatDay(day))}
          onClose={() => setShowsCalendar(false)}
        />
      )}
    </Labeled>
  );
}
