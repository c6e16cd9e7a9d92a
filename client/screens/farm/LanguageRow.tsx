import { useState } from "react";

import { ChoiceSheet } from "@/components/ChoiceSheet";
import { MenuRow } from "@/components/Row";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { type Language, LANGUAGE_NAMES, LANGUAGES } from "@/i18n/languages";

export function LanguageRow({ chosen }: { chosen?: Language }) {
  const { t, language: inUse } = useWording();
  const { diaryStore, messages } = useRuntime();
  const [isOpen, setOpen] = useState(false);
  const choices = [undefined, ...LANGUAGES].map((language) => ({
    key: language ?? "phone",
    title: language ? LANGUAGE_NAMES[language] : t("farm.phoneLanguage"),
    isChosen: language === chosen,
    choose: () =>
      diaryStore.saveSettings({ language }).catch(() => messages.toast(t("common.writeFailed"))),
  }));

  return (
    <>
      <MenuRow
        icon="translate"
        title={t("farm.language")}
        detail={LANGUAGE_NAMES[inUse]}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet title={t("farm.language")} choices={choices} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
