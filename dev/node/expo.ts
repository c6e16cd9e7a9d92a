import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT = path.resolve(__dirname, "../..");

/** Runs Expo's CLI with no network and no telemetry, and ends it when this process is ended. */
export async function expo(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: ROOT,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
  const end = () => child.kill();
  process.on("SIGINT", end).on("SIGTERM", end);
  const [code] = await once(child, "exit");
  process.off("SIGINT", end).off("SIGTERM", end);
  if (code) throw new Error(`expo ${args[0]} failed.`);
}

/** A production build of a web project, such as "dev". Returns its folder. */
export async function exportWeb(project: string) {
  await expo(["export", "-p", "web", project]);
  return path.join(ROOT, project, "dist");
}
