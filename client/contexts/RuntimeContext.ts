import { createContext, use } from "react";

import type { Runtime } from "@/store/runtime";

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime() {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime needs the App around it");
  return runtime;
}
