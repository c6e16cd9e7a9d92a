import { foregroundLocation } from "@/services/location";
import type { LocationService } from "@/types/services";

import { usePhone } from "./phone";

const simulated: typeof foregroundLocation = {
  check: async () => usePhone.getState().access,

  async mend(obstacle) {
    usePhone.setState(obstacle === "unasked" ? { access: "granted" } : { lastOpened: "Settings" });
  },

  async watch(listener) {
    const timer = setInterval(() => {
      const { speedKmh, accuracyM, hasSignal, access } = usePhone.getState();
      if (!hasSignal || access !== "granted") return;
      listener([{ time: Date.now(), ageMs: 0, speedMps: speedKmh / 3.6, accuracyM }]);
    }, 1000);
    return () => clearInterval(timer);
  },
};

const source = () => (usePhone.getState().usesDeviceGps ? foregroundLocation : simulated);

export const location: LocationService = {
  check: () => source().check(),
  mend: (obstacle) => source().mend(obstacle),

  async watch(listener) {
    let watching = source().watch(listener);
    const stop = async () => (await watching)();
    const unsubscribe = usePhone.subscribe((now, before) => {
      if (now.usesDeviceGps === before.usesDeviceGps) return;
      watching = stop().then(() => source().watch(listener));
    });
    return () => {
      unsubscribe();
      return stop();
    };
  },

  async track(listener, notice) {
    if (!usePhone.getState().allowsBackground) throw new Error("Background tracking is refused");
    const stop = await location.watch(listener);
    usePhone.setState({ notification: notice.title });
    return () => {
      usePhone.setState({ notification: undefined });
      return stop();
    };
  },
};
