import { StyleSheet, View } from "react-native";
import { Calendar, en, pl, registerTranslation } from "react-native-paper-dates";

import { useWording } from "@/contexts/AppearanceContext";
import { dateOf, type Day, dayOf } from "@/lib/diary/days";

import { Sheet } from "../Sheet";

registerTranslation("en", en);
registerTranslation("pl", pl);

interface Props {
  title: string;
  day: Day;
  onChoose(day: Day): void;
  onClose(): void;
}

export default function CalendarSheet({ title, day, onChoose, onClose }: Props) {
  const { language } = useWording();
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          locale={language}
          mode="single"
          startWeekOnMonday
          date={dateOf(day)}
          onChange={({ date }) => {
            onClose();
            if (date) onChoose(dayOf(date));
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { flex: 1, width: "100%", maxWidth: 420, alignSelf: "center" },
});
