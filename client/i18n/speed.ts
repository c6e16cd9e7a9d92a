import type { Polish } from "./languages";

export const en = {
  zones: {
    searching: "Finding GPS…",
    weak: "Weak GPS",
    stopped: "Stopped",
    slow: "Too slow",
    inBand: "On target",
    fast: "Too fast",
  },
  accuracy: "GPS ±{{metres}} m",
  noFix: "No GPS fix",
  targetKmh: "Target speed",
  toleranceKmh: "Tolerance",
  raise: "Increase: {{what}}",
  lower: "Decrease: {{what}}",
  sound: "Sound",
  soundFailed: "Sound is not working. Watch the colour.",
  start: "Start",
  stop: "Stop",
  logWork: "Log this work",
  running: "Cruise control is on",
  notificationBody: "Miedza beeps when you leave the set speed.",
  screenOnly: "Background use was refused: works only while on screen.",
  readout: "Current speed",
  settingsNotSaved: "The setting applies now, but could not be saved.",
  cuesHint:
    "Two high beeps mean too fast, one low beep too slow, and a rising chime that you are back on target.",
  access: {
    unasked: {
      title: "Speed comes from GPS",
      message: "Miedza needs your location to measure speed. It never stores or sends a position.",
      action: "Allow location",
    },
    denied: {
      title: "Location is not allowed",
      message: "Speed is measured by GPS, so allow Miedza to use location in the phone's settings.",
      action: "Open settings",
    },
    approximate: {
      title: "Precise location is needed",
      message: "An approximate location gives no speed. Turn on precise location for Miedza.",
      action: "Open settings",
    },
    off: {
      title: "Location is switched off",
      message: "The phone's GPS is off for every app. Switch it on to see your speed.",
      action: "Switch location on",
    },
  },
};

export const pl: Polish<typeof en> = {
  zones: {
    searching: "Szukam GPS…",
    weak: "Słaby GPS",
    stopped: "Postój",
    slow: "Za wolno",
    inBand: "Tak trzymaj",
    fast: "Za szybko",
  },
  accuracy: "GPS ±{{metres}} m",
  noFix: "Brak odczytu GPS",
  targetKmh: "Prędkość zadana",
  toleranceKmh: "Tolerancja",
  raise: "Zwiększ: {{what}}",
  lower: "Zmniejsz: {{what}}",
  sound: "Dźwięk",
  soundFailed: "Dźwięk nie działa. Patrz na kolor.",
  start: "Start",
  stop: "Stop",
  logWork: "Zapisz tę pracę",
  running: "Tempomat włączony",
  notificationBody: "Miedza da sygnał, gdy prędkość odbiegnie od zadanej.",
  screenOnly: "Brak zgody na pracę w tle: działa tylko na ekranie.",
  readout: "Aktualna prędkość",
  settingsNotSaved: "Ustawienie działa, ale nie udało się go zapisać.",
  cuesHint:
    "Dwa wysokie sygnały: za szybko. Jeden niski: za wolno. Wznoszący się dzwonek: prędkość znów jest dobra.",
  access: {
    unasked: {
      title: "Pomiar prędkości z GPS",
      message: "Do pomiaru potrzebna jest lokalizacja. Miedza nie zapisuje ani nie wysyła pozycji.",
      action: "Zezwól na lokalizację",
    },
    denied: {
      title: "Brak zgody na lokalizację",
      message:
        "Prędkość pochodzi z GPS, więc zezwól Miedzy na lokalizację w ustawieniach telefonu.",
      action: "Otwórz ustawienia",
    },
    approximate: {
      title: "Potrzebna dokładna lokalizacja",
      message: "Przybliżona lokalizacja nie podaje prędkości. Włącz dokładną dla Miedzy.",
      action: "Otwórz ustawienia",
    },
    off: {
      title: "Lokalizacja jest wyłączona",
      message: "GPS jest wyłączony w całym telefonie. Włącz go, aby widzieć prędkość.",
      action: "Włącz lokalizację",
    },
  },
};
