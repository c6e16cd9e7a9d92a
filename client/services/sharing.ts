import { shareAsync } from "expo-sharing";

import type { Services } from "@/types/services";

export const share: Services["share"] = async ({ uri, name, mimeType }) => {
  await shareAsync(uri, { mimeType, dialogTitle: name });
  return "handedOver";
};
