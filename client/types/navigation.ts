import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ReportRequest } from "./reports";

export type TabParams = Record<"Journal" | "Speed" | "Reports" | "Farm", undefined>;

/** The lists that the farmer keeps on the Farm tab. */
export type Catalogue = "fields" | "fertilizers" | "products";

/** An id that the diary does not hold yet opens an empty form. */
type RecordParams = { id: string; name?: string };

/** What the treatment form starts from, when not from nothing. */
export interface EntryOrigin {
  intent: "edit" | "repeat" | "ploughIn";
  id: string;
  fieldId?: string;
}

export type StackParams = {
  Setup: undefined;
  Recovery: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Entry: EntryOrigin | undefined;
  Treatment: { id: string };
  Preview: ReportRequest;
  Profile: undefined;
  Catalogue: { catalogue: Catalogue };
  Field: RecordParams;
  Fertilizer: RecordParams & { isLime?: boolean };
  Product: RecordParams;
  CruiseDefaults: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type Navigation = ScreenProps<keyof StackParams>["navigation"];
