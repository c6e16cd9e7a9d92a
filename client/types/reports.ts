export const JOURNALS = ["field", "nitrogen", "protection"] as const;

export type Journal = (typeof JOURNALS)[number];

export interface Scope {
  /** The first and the last day, as YYYY-MM-DD. */
  from: string;
  to: string;
  /** Unset means every field, archived ones included. */
  fieldIds?: string[];
}

export interface ReportRequest extends Scope {
  journal: Journal;
  /** The farmer's own copy also names the operator. */
  ownCopy?: boolean;
}
