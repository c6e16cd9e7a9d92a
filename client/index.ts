import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { device } from "./services/device";
import { files } from "./services/files";
import { foregroundLocation } from "./services/location";
import { mail } from "./services/mail";
import { Pages } from "./services/Pages";
import { printer } from "./services/printer";
import { share } from "./services/sharing";
import { sound } from "./services/sound";
import { track } from "./services/tracking";
import type { Services } from "./types/services";

const services: Services = {
  ...device,
  storage: AsyncStorage,
  location: { ...foregroundLocation, track },
  sound,
  files,
  printer,
  share,
  mail,
  Pages,
};

registerRootComponent(() => createElement(App, { services }));
