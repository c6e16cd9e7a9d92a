import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import type { FileService } from "@/types/services";

const safetyCopy = () => new File(Paths.document, "safety-copy.json");
const nextSafetyCopy = () => new File(Paths.document, "safety-copy.next.json");

export const files: FileService = {
  async create(description, text) {
    const file = new File(Paths.cache, description.name);
    file.write(text);
    return { ...description, uri: file.uri };
  },

  async pick() {
    // Mail programs and cloud drives label JSON in many ways, so any type may be picked.
    const { assets } = await getDocumentAsync({ type: "*/*" });
    return assets?.[0] && new File(assets[0].uri);
  },

  async readSafetyCopy() {
    // A move removes its target first, so a kill in between leaves only the next copy.
    return [safetyCopy(), nextSafetyCopy()].find((file) => file.exists)?.text();
  },

  /** Synchronous throughout: the app is leaving the screen and may be suspended at any await. */
  async writeSafetyCopy(text) {
    const next = nextSafetyCopy();
    next.write(text);
    next.moveSync(safetyCopy(), { overwrite: true });
  },
};
