/** Mocks of Expo's modules that refuse, throw and batch as their Kotlin and Swift sources do. */
export const system = { task: undefined };

export const resetSystem = () =>
  Object.assign(system, {
    isRegistered: false,
    isOnScreen: true,
    servicesEnabled: true,
    permission: { status: "granted" },
    refusesTracking: false,
    playersThrow: false,
    keepAwakeThrows: false,
    audioIsActive: true,
    watchers: new Set(),
    players: new Set(),
    locks: new Set(),
    heard: [],
  });
resetSystem();

export const location = {
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { OtherNavigation: 4 },
  hasServicesEnabledAsync: async () => system.servicesEnabled,
  getForegroundPermissionsAsync: jest.fn(async () => system.permission),
  requestForegroundPermissionsAsync: async () => (system.permission = { status: "granted" }),
  hasStartedLocationUpdatesAsync: async () => system.isRegistered,
  startLocationUpdatesAsync: jest.fn(async () => {
    if (system.refusesTracking || !system.isOnScreen) throw new Error("Not allowed to start");
    system.isRegistered = true;
  }),
  async stopLocationUpdatesAsync() {
    if (!system.isRegistered) throw new Error("Task not found");
    system.isRegistered = false;
  },
  async watchPositionAsync(_, callback) {
    system.watchers.add(callback);
    return { remove: () => system.watchers.delete(callback) };
  },
};

export const taskManager = { defineTask: (_, task) => (system.task = task) };

export const audio = {
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: async (isActive) => void (system.audioIsActive = isActive),
  createAudioPlayer(file) {
    let isAtEnd = false;
    const player = {
      seekTo: async () => void (isAtEnd = false),
      play() {
        if (system.playersThrow || !system.players.has(player)) throw new Error("Cannot play");
        if (system.audioIsActive && !isAtEnd) system.heard.push(file);
        isAtEnd = true;
      },
      remove: () => undefined,
      release: () => system.players.delete(player),
    };
    system.players.add(player);
    return player;
  },
};

export const keepAwake = {
  async activateKeepAwakeAsync(tag) {
    if (system.keepAwakeThrows) throw new Error("No activity");
    system.locks.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!system.locks.delete(tag)) throw new Error("No such lock");
  },
};

export const locationAt = (kmh, timestamp = Date.now()) => ({
  timestamp,
  coords: { latitude: 52.1, longitude: 19.4, speed: kmh / 3.6, accuracy: 5 },
});

/** A watch gets fixes only on screen; the task gets them wherever the app is. */
export async function deliver(...locations) {
  if (system.isOnScreen)
    system.watchers.forEach((watcher) => locations.forEach((each) => watcher(each)));
  if (system.isRegistered) await system.task({ data: { locations }, error: null });
}
