import { distinctBy } from "@/lib/collections";
import { materialOf, settingOf } from "@/lib/diary/describe";
import type { Treatment } from "@/lib/diary/treatment";
import type { Wording } from "@/lib/wording";

const OFFERED = 4;

export function jobLabel(treatment: Treatment, words: Wording) {
  const typeName = words.t(`types.${treatment.type}`);
  const material = materialOf(treatment, words);
  return {
    label: material ?? typeName,
    detail: settingOf(treatment, words),
  };
}

/** The last few jobs that read differently. */
export const recentJobs = (treatments: Treatment[], words: Wording) =>
  distinctBy(treatments, (treatment) => JSON.stringify(jobLabel(treatment, words)), OFFERED);
