import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";

import JournalScreen from "@/screens/journal/JournalScreen";
import type { TabParams } from "@/types/navigation";

import * as screens from "./screens";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

/** Long enough for the Journal to have been drawn. */
const SETTLED_MS = 200;

export function Tabs() {
  // The flow is what the farmer most likely opens next.
  useEffect(() => {
    const timer = setTimeout(screens.Entry.preload, SETTLED_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Speed" component={screens.Speed} />
      <Tab.Screen name="Reports" component={screens.Reports} />
      <Tab.Screen name="Farm" component={screens.Farm} />
    </Tab.Navigator>
  );
}
