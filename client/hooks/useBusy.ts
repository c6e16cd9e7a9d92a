import { useRef, useState } from "react";

/** A job that is over sooner shows no spinner, which would only flash. */
const NOTICEABLE_MS = 150;

/** Runs one job at a time. A tap that comes while one is running is dropped, not queued. */
export function useBusy() {
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(job: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    const timer = setTimeout(() => setBusy(true), NOTICEABLE_MS);
    try {
      await job();
    } finally {
      clearTimeout(timer);
      running.current = false;
      setBusy(false);
    }
  }
  return [isBusy, run] as const;
}
