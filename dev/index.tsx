/** The dev entry: the app in a browser, with stand-ins for what only a phone has. */

import { App } from "@/App";
import { device } from "@/services/device";
import { sound } from "@/services/sound";
import type { Services } from "@/types/services";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { Workbench } from "./panel/Workbench";
import { files, mail, printer, share } from "./standIns/documents";
import { location } from "./standIns/location";
import { Pages } from "./standIns/Pages";

const services: Services = {
  ...device,
  storage: AsyncStorage,
  location,
  sound,
  files,
  printer,
  share,
  mail,
  Pages,
};

registerRootComponent(() => (
  <Workbench services={services}>
    <App services={services} />
  </Workbench>
));
