import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/** For a button that gives its place to another: a jolt that doubles the tap must not press both. */
export function useCooldown() {
  const [isCooling, setCooling] = useState(false);
  useEffect(() => {
    if (!isCooling) return;
    const timer = setTimeout(() => setCooling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isCooling]);
  return [isCooling, () => setCooling(true)] as const;
}
