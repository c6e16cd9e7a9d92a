import { readFile, stat } from "node:fs/promises";

import { expo, ROOT } from "./expo";

const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";

const readJson = async (file: string) => JSON.parse(await readFile(`${ROOT}/dist/${file}`, "utf8"));

/** Exports the release entry for both phones, checks what went in, and prints the sizes. */
export async function exportPhoneBundles() {
  await expo([
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
    "--source-maps",
  ]);
  const { fileMetadata } = await readJson("metadata.json");
  for (const [platform, { bundle }] of Object.entries<{ bundle: string }>(fileMetadata)) {
    const sources: string[] = (await readJson(`${bundle}.map`)).sources;
    if (!sources.includes("/client/index.ts"))
      throw new Error(`${bundle} lacks the release entry.`);
    const stray = sources.find((source) => /^\/(dev|test)\//.test(source));
    if (stray) throw new Error(`The ${platform} bundle holds ${stray}.`);
    const { size } = await stat(`${ROOT}/dist/${bundle}`);
    console.log(
      `${platform} ${hasHermesCompiler ? "bytecode" : "script"}: ${(size / 1e6).toFixed(2)} MB`,
    );
  }
}
