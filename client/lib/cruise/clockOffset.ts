/**
 * Android may stamp fixes with satellite time, so on a phone whose clock is off, every fix would
 * look stale. Fixes that arrive in step with their stamps are live, and their lag is the offset.
 */
const IN_STEP_MS = 500;
const PROOF = 3;

interface Delivery {
  /** The newest fix's stamp. */
  time: number;
  /** The phone's clock on arrival. */
  arrival: number;
  /** A clock that nobody can set, on arrival. */
  uptime: number;
}

interface ClockOffset {
  deliveries: Delivery[];
  offsetMs?: number;
}

export const UNKNOWN_OFFSET: ClockOffset = { deliveries: [] };

export function learnOffset(known: ClockOffset, delivery: Delivery): ClockOffset {
  const last = known.deliveries.at(-1);
  if (!last) return { deliveries: [delivery] };
  const clockJump = delivery.arrival - last.arrival - (delivery.uptime - last.uptime);
  if (Math.abs(clockJump) > IN_STEP_MS) return { deliveries: [delivery] };
  if (delivery.time <= last.time) return known;

  const deliveries = [...known.deliveries, delivery].slice(-PROOF);
  const lags = deliveries.map(({ time, arrival }) => arrival - time);
  const inStep = lags.length === PROOF && Math.max(...lags) - Math.min(...lags) <= IN_STEP_MS;
  // The offset never grows: on an untouched clock, a longer lag is a late delivery.
  const offsetMs = inStep ? Math.min(...lags, known.offsetMs ?? Infinity) : known.offsetMs;
  return { deliveries, offsetMs };
}
