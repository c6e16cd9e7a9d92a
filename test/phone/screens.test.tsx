/** The app in React Native's own components, for what a browser cannot bring about. */
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { App } from "@/App";
import * as appearance from "@/contexts/AppearanceContext";

import { fakePhone } from "../support/fakes";
import { diaryOf, field, spread } from "../support/records";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const barn = field("Za stodołą", "5", { grows: "Pszenica ozima" });

beforeEach(() => jest.useFakeTimers());

async function launch(overrides = {}) {
  const phone = await fakePhone(diaryOf([barn], [spread("2026-10-05", [barn])]));
  let serial = 0;
  const services = {
    ...phone,
    printer: { toPdf: jest.fn(async (_, name) => ({ name })), print: jest.fn() },
    share: jest.fn(),
    Pages: () => null,
    newId: () => `new-${serial++}`,
    languageCode: () => "de",
    hideSplash: jest.fn(),
    confirmByTouch: jest.fn(),
    ...overrides,
  };
  render(<App services={services} />);
  await screen.findByText("N 51 kg/ha");
  return services;
}

async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

const stored = (services, part) => [...services.values.keys()].filter((key) => key.includes(part));

test("two taps on Save during a slow write make one record", async () => {
  const services = await launch();
  const { setItem } = services.storage;
  services.storage.setItem = jest.fn(async (...pair) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    return setItem(...pair);
  });
  await press("Add treatment");
  await press(/Za stodołą/, "checkbox");
  await press(/Ammonium nitrate 34/);
  await press("Save");
  await act(() => jest.advanceTimersByTimeAsync(100));
  await press("Save");
  await act(() => jest.advanceTimersByTimeAsync(1500));

  expect(screen.getAllByText("N 51 kg/ha")).toHaveLength(2);
  expect(services.storage.setItem).toHaveBeenCalledTimes(1);
  expect(services.confirmByTouch).toHaveBeenCalledTimes(1);
  expect(services.hideSplash).toHaveBeenCalled();
});

test("a cancelled export is silent, a failed one is told, and neither is logged", async () => {
  const services = await launch();
  await press(/Reports/, "tab");
  await press("Preview PDF");
  services.printer.print.mockResolvedValueOnce("cancelled").mockRejectedValueOnce(new Error("Jam"));
  await press("Print");
  expect(screen.queryByText(/Could not/)).toBeNull();
  await press("Print");
  await screen.findByText(/Could not print/);
  services.share.mockRejectedValueOnce(new Error("Busy"));
  await press("Share");
  await screen.findByText(/Could not share/);
  services.printer.toPdf.mockRejectedValueOnce(new Error("Full"));
  await press("Share");
  await screen.findByText(/Could not create the file/);
  expect(stored(services, "exports")).toEqual([]);
});

test("a crash offers a restart, which brings the Journal back", async () => {
  const log = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await launch({
    Pages() {
      throw new Error("The web view is gone");
    },
  });
  await press(/Reports/, "tab");
  await press("Preview PDF");
  await press("Restart");
  expect(await screen.findByText("N 51 kg/ha")).toBeOnTheScreen();
  log.mockRestore();
});

test("a fix draws only the readout again, and the Journal never asks for location", async () => {
  let receive;
  const check = jest.fn(async () => "granted");
  const watch = async (listener) => {
    receive = listener;
    return jest.fn();
  };
  await launch({ location: { check, watch } });
  expect(check).not.toHaveBeenCalled();
  await press(/Speed/, "tab");
  await waitFor(() => expect(receive).toBeDefined());

  // Every part of the app that shows a word calls this hook once a render.
  const renders = jest.spyOn(appearance, "useWording");
  act(() => receive([{ time: 1, ageMs: 0, speedMps: 2.5, accuracyM: 5 }]));
  expect(screen.getByText("9.0")).toBeOnTheScreen();
  expect(renders).toHaveBeenCalledTimes(1);
});

test("the dose's unit is changed with the platform's own control", async () => {
  await launch();
  await press(/N 51 kg/);
  await press(/Edit/);
  fireEvent.changeText(await screen.findByLabelText("Dose"), "0,2");
  if (Platform.OS === "ios") {
    await press("Unit: kg/ha");
    await press("t/ha", "radio");
  } else {
    fireEvent(screen.getByLabelText("Unit"), "valueChange", "tPerHa");
  }
  expect(await screen.findByText("68 kg N/ha")).toBeOnTheScreen();
});

test("swiping the app away ends its session", async () => {
  const stopTracking = jest.fn();
  const lend = async () => jest.fn();
  await launch({
    location: { check: async () => "granted", watch: lend, track: async () => stopTracking },
    sound: { open: lend, play: lend },
    keepAwake: lend,
  });
  await press(/Speed/, "tab");
  await press("Start");
  expect(stopTracking).not.toHaveBeenCalled();
  await screen.unmountAsync();
  await jest.advanceTimersByTimeAsync(0);
  expect(stopTracking).toHaveBeenCalled();
});
