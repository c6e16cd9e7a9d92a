import type { ButtonProps } from "@/components/Button";
import { useWording } from "@/contexts/AppearanceContext";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useBackup } from "@/hooks/useBackup";
import { useBusy } from "@/hooks/useBusy";
import { useDiaryState } from "@/hooks/useDiary";
import { dayOf, formatDay } from "@/lib/diary/days";
import { contentsOf } from "@/lib/diary/describe";
import type { Diary } from "@/lib/diary/diary";
import { mendFrom } from "@/store/slots";

interface Recovery {
  title: string;
  sentences: (string | false | undefined)[];
  /** The best way out comes first. */
  actions: (ButtonProps | undefined)[];
}

/** What happened to the stored diary, and the ways out. */
export function useRecovery(): Recovery {
  const words = useWording();
  const { t } = words;
  const { diaryStore, messages } = useRuntime();
  const state = useDiaryState((all) => all);
  const backup = useBackup();
  const [isBusy, run] = useBusy();
  const { status, spare, damaged } = state;

  const leave = () => diaryStore.setRecovering(false);
  const goOnWith = (diary: Diary, label: string = t("backup.useCopy")) => ({
    label,
    busy: isBusy,
    onPress: () =>
      run(() => diaryStore.replace(diary).catch(() => messages.toast(t("common.writeFailed")))),
  });
  const fromFile = { label: t("backup.fromFile"), busy: backup.isBusy, onPress: backup.restore };
  const copyHolds =
    spare &&
    t("backup.copyHolds", {
      date: formatDay(dayOf(spare.savedAt)),
      contents: contentsOf(spare.diary, words),
    });

  async function startAfresh() {
    const title = t("backup.startAfresh");
    const question = {
      title,
      message: t("backup.afreshMessage"),
      confirm: title,
      destructive: true,
    };
    if (await messages.ask(question)) leave();
  }

  if (status === "newer") {
    return { title: t("backup.newerTitle"), sentences: [t("backup.newerMessage")], actions: [] };
  }
  if (status === "unreadable") {
    return {
      title: t("backup.unreadableTitle"),
      sentences: [t("backup.unreadableMessage"), copyHolds],
      actions: [
        { label: t("common.retry"), onPress: diaryStore.open },
        spare && goOnWith(spare.diary),
        fromFile,
      ],
    };
  }
  if (damaged.length === 0) {
    return {
      title: t("backup.copyTitle"),
      sentences: [t("backup.emptyWithCopy"), copyHolds],
      actions: [
        spare && goOnWith(spare.diary),
        fromFile,
        { label: t("backup.startAfresh"), onPress: startAfresh },
      ],
    };
  }
  const mended = spare && mendFrom(spare.diary, state);
  const missing = mended?.damaged.length ?? 0;
  return {
    title: t(spare ? "backup.copyTitle" : "backup.damagedTitle"),
    sentences: [
      t("backup.damaged", { count: damaged.length }),
      copyHolds,
      mended && t("backup.mends"),
      missing > 0 && t("backup.notInCopy", { total: missing }),
    ],
    actions: [
      mended ? goOnWith(mended.diary) : goOnWith(state.diary, t("backup.carryOn")),
      fromFile,
      { label: t("backup.notNow"), onPress: leave },
    ],
  };
}
