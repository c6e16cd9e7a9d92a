import "./workbench.css";

import { dayOf } from "@/lib/diary/days";
import { runtimeFor } from "@/store/runtime";
import type { LocationAccess, Services } from "@/types/services";
import type { PropsWithChildren } from "react";

import { playDrive } from "./drive";
import { emptyDocuments } from "../standIns/documents";
import { usePhone } from "../standIns/phone";

const NUMBERS = { speedKmh: "Simulated speed (km/h)", accuracyM: "Simulated accuracy (m)" };
const SWITCHES = {
  hasSignal: "Fixes arrive",
  allowsBackground: "Background tracking allowed",
  usesDeviceGps: "Use this device's GPS",
  hasMailAccount: "Mail account set up",
};
const ACCESS: LocationAccess[] = ["unasked", "granted", "denied", "approximate", "off"];

const keysOf = <T extends object>(labels: T) => Object.keys(labels) as (keyof T & string)[];

/** As if the farmer had changed something in the phone's settings and come back to the app. */
function changeSettings(changes: Partial<ReturnType<typeof usePhone.getState>>) {
  usePhone.setState(changes);
  document.dispatchEvent(new Event("visibilitychange"));
}

async function clearEverything() {
  localStorage.clear();
  await emptyDocuments();
}

function Panel({ services }: { services: Services }) {
  const phone = usePhone();
  const { diaryStore, cruiseStore } = runtimeFor(services);

  async function loadSampleFarm() {
    const { sampleFarm } = await import("../sample/generate");
    await diaryStore.replace(sampleFarm(dayOf(new Date())));
  }

  return (
    <aside aria-label="Dev panel">
      <strong>Dev panel</strong>
      {keysOf(NUMBERS).map((key) => (
        <label key={key}>
          {NUMBERS[key]}
          <input
            type="number"
            min={0}
            step={0.5}
            value={phone[key]}
            onChange={({ target }) => usePhone.setState({ [key]: Number(target.value) })}
          />
        </label>
      ))}
      <label>
        Location access
        <select
          value={phone.access}
          onChange={({ target }) => changeSettings({ access: target.value as LocationAccess })}
        >
          {ACCESS.map((access) => (
            <option key={access}>{access}</option>
          ))}
        </select>
      </label>
      {keysOf(SWITCHES).map((key) => (
        <label key={key}>
          {SWITCHES[key]}
          <input
            type="checkbox"
            checked={phone[key]}
            onChange={({ target }) => changeSettings({ [key]: target.checked })}
          />
        </label>
      ))}
      <button onClick={playDrive}>Play a scripted drive</button>
      <button onClick={loadSampleFarm}>Load the sample farm</button>
      <button onClick={() => cruiseStore.stop().then(clearEverything).then(diaryStore.open)}>
        Clear all data
      </button>
      <span>Notification: {phone.notification ?? "none"}</span>
      <span>Last opened: {phone.lastOpened ?? "nothing"}</span>
    </aside>
  );
}

export function Workbench({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <div className="workbench">
      <main>{children}</main>
      <Panel services={services} />
    </div>
  );
}
