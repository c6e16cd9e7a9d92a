import { waitFor } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

import { location, system } from "./nativeModules";

jest.mock("expo-location", () => jest.requireActual("./nativeModules").location);
jest.mock("expo-task-manager", () => jest.requireActual("./nativeModules").taskManager);
jest.mock("expo-audio", () => jest.requireActual("./nativeModules").audio);
jest.mock("react-native-webview", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () => ({}));

test("the release entry ends a task left by a killed app, and asks for no permission", async () => {
  system.isRegistered = true;
  await import("@/index");
  await waitFor(() => expect(system.isRegistered).toBe(false));
  expect(AppRegistry.getAppKeys()).toContain("main");
  expect(location.getForegroundPermissionsAsync).not.toHaveBeenCalled();
});
