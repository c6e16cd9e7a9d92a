/** Everything the app needs from the device. An entry point hands one set of these to `App`. */
import type { ComponentType } from "react";

import type { Cue, Fix } from "./cruise";

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Gives back whatever the call that returned it took. */
export type Release = () => void | Promise<void>;

export type LocationAccess = "unasked" | "denied" | "approximate" | "off" | "granted";
export type FixListener = (fixes: Fix[]) => void;

export interface SessionNotice {
  title: string;
  body: string;
}

export interface LocationService {
  check(): Promise<LocationAccess>;
  /** Asks for the permission, or opens the settings page on which the obstacle can be removed. */
  mend(obstacle: LocationAccess): Promise<void>;
  /** Fixes while the app is on screen. */
  watch(listener: FixListener): Promise<Release>;
  /** Fixes behind other apps too. Rejects when the system refuses. */
  track(listener: FixListener, notice: SessionNotice): Promise<Release>;
}

export interface SoundService {
  open(): Promise<Release>;
  play(cue: Cue): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: "application/pdf" | "application/json" | "text/csv";
}

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export interface FileService {
  create(file: Omit<LocalFile, "uri">, text: string): Promise<LocalFile>;
  pick(): Promise<PickedFile | undefined>;
  readSafetyCopy(): Promise<string | undefined>;
  writeSafetyCopy(text: string): Promise<void>;
}

/** "handedOver" claims no more than that: most share sheets do not tell what became of the file. */
export type Handover = "handedOver" | "cancelled";

export interface PrinterService {
  toPdf(html: string, name: string): Promise<LocalFile>;
  print(file: LocalFile): Promise<Handover>;
}

interface Letter {
  subject: string;
  recipient?: string;
  attachment?: LocalFile;
}

export interface PagesProps {
  html: string;
  title: string;
}

export interface Services {
  storage: KeyValueStorage;
  location: LocationService;
  sound: SoundService;
  files: FileService;
  printer: PrinterService;
  share(file: LocalFile): Promise<Handover>;
  /** Rejects when the phone cannot compose mail. */
  mail(letter: Letter): Promise<Handover>;
  /** Shows a journal's sheets fitted to the screen, and lets the farmer zoom. */
  Pages: ComponentType<PagesProps>;
  keepAwake(): Promise<Release>;
  confirmByTouch(): void;
  newId(): string;
  languageCode(): string | null;
  hideSplash(): void;
}
