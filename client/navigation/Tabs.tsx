import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import JournalScreen from "@/screens/journal/JournalScreen";
import type { TabParams } from "@/types/navigation";

import * as screens from "./screens";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Speed" component={screens.Speed} />
      <Tab.Screen name="Reports" component={screens.Reports} />
      <Tab.Screen name="Farm" component={screens.Farm} />
    </Tab.Navigator>
  );
}
