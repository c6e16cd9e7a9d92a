import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { dayOf, formatDay } from "@/lib/diary/days";
import { contentsOf, joinParts } from "@/lib/diary/describe";
import { type Backup, backupName, openBackup, type Refusal, writeBackup } from "@/store/backupFile";

import { useBusy } from "./useBusy";

export function useBackup() {
  const { services, diaryStore, messages } = useRuntime();
  const words = useWording();
  const { t } = words;
  const [isBusy, run] = useBusy();

  async function save() {
    const savedAt = new Date().toISOString();
    const { diary } = diaryStore.getState();
    const settings = { ...diary.settings, lastBackupAt: savedAt };
    const backup = { savedAt, diary: { ...diary, settings } };
    const file = await services.files.create(
      { name: backupName(backup), mimeType: "application/json" },
      writeBackup(backup),
    );
    await services.share(file);
    await diaryStore
      .saveSettings({ lastBackupAt: savedAt })
      .catch(() => messages.toast(t("common.notNoted")));
  }

  const refuse = ({ reason, place = "" }: Refusal) =>
    messages.ask({
      title: t("backup.refusedTitle"),
      message: `${t(`backup.refusals.${reason}`, { place })} ${t("backup.unchanged")}`,
    });

  function confirm({ savedAt, diary }: Backup) {
    const { status, diary: present } = diaryStore.getState();
    const paragraphs = [
      t("backup.holds", { date: formatDay(dayOf(savedAt)), contents: contentsOf(diary, words) }),
      status === "unreadable" && t("backup.replacesUnread"),
      (present.farm ?? present.fields[0]) &&
        t("backup.replaces", { contents: contentsOf(present, words) }),
    ];
    return messages.ask({
      title: t("backup.confirmTitle"),
      message: joinParts(paragraphs, "\n\n"),
      confirm: t("backup.confirm"),
      destructive: present.treatments.length > 0,
    });
  }

  async function restore() {
    const opened = await services.files
      .pick()
      .then((file) => file && openBackup(file))
      .catch((): Refusal => ({ reason: "unreadable" }));
    if (!opened) return;
    if ("reason" in opened) {
      await refuse(opened);
    } else if (await confirm(opened)) {
      await diaryStore.replace(opened.diary);
      messages.toast(t("backup.restored"));
    }
  }

  return {
    isBusy,
    save: () => run(() => save().catch(() => messages.toast(t("backup.saveFailed")))),
    restore: () => run(() => restore().catch(() => messages.toast(t("common.writeFailed")))),
  };
}
