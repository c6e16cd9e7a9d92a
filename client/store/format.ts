/** The version of the stored records and of the backup file. See docs/records.md before raising it. */
export const FORMAT = 1;

/** Text that is not JSON gives `undefined`, which every schema then refuses. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}
