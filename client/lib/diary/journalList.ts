import { seasonOf } from "./periods";
import { covers, type Treatment, type TreatmentType } from "./treatment";

export interface JournalFilter {
  fieldId?: string;
  type?: TreatmentType;
  season?: number;
}

export const matching = (treatments: Treatment[], { fieldId, type, season }: JournalFilter) =>
  treatments.filter(
    (treatment) =>
      (!fieldId || covers(treatment, fieldId)) &&
      (!type || treatment.type === type) &&
      (!season || seasonOf(treatment.date) === season),
  );

export const opensMonth = (treatment: Treatment, previous?: Treatment) =>
  treatment.date.slice(0, 7) !== previous?.date.slice(0, 7);
