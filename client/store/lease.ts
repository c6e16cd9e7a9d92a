import type { Release } from "@/types/services";

/**
 * Something borrowed from the phone. Call it with whether it is wanted now; it tells whether it is
 * held. What was refused, or could not be given back, is tried again on the next call.
 */
export function createLease(acquire: () => Promise<Release>) {
  let release: Release | undefined;
  return async (wanted: boolean): Promise<boolean> => {
    try {
      if (wanted) {
        release ??= await acquire();
      } else {
        await release?.();
        release = undefined;
      }
      return wanted;
    } catch {
      return false;
    }
  };
}
