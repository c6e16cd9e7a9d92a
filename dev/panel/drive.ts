import { usePhone } from "../standIns/phone";

const LEG_MS = 7000;

/** One pass of a field: pulling away, work, a downhill, a belt of trees and the headland. */
const LEGS = [
  { speedKmh: 4, accuracyM: 5 },
  { speedKmh: 8, accuracyM: 5 },
  { speedKmh: 10.5, accuracyM: 5 },
  { speedKmh: 8.2, accuracyM: 5 },
  { speedKmh: 8, accuracyM: 45 },
  { speedKmh: 5, accuracyM: 6 },
  { speedKmh: 0, accuracyM: 5 },
];

let timers: ReturnType<typeof setTimeout>[] = [];

export function playDrive() {
  timers.forEach(clearTimeout);
  timers = LEGS.map((leg, index) => setTimeout(() => usePhone.setState(leg), index * LEG_MS));
}
