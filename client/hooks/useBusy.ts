import { useRef, useState } from "react";

/** Runs one job at a time. A tap that comes while one is running is dropped, not queued. */
export function useBusy() {
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(job: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await job();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [isBusy, run] as const;
}
