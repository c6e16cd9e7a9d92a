import type { LinkingOptions } from "@react-navigation/native";

import type { StackParams } from "@/types/navigation";

export const linking: LinkingOptions<StackParams> = {
  prefixes: ["miedza://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Journal: "", Speed: "speed", Reports: "reports", Farm: "farm" } },
      Treatment: "treatment/:id",
    },
  },
};
