import type { LocationAccess } from "@/types/services";
import { create } from "zustand";

/** The make-believe phone that the dev panel controls and the stand-ins obey. */
interface Phone {
  speedKmh: number;
  accuracyM: number;
  hasSignal: boolean;
  access: LocationAccess;
  allowsBackground: boolean;
  usesDeviceGps: boolean;
  hasMailAccount: boolean;
  notification?: string;
  /** What the app last asked the system to open. */
  lastOpened?: string;
}

export const usePhone = create<Phone>(() => ({
  speedKmh: 8,
  accuracyM: 5,
  hasSignal: true,
  access: "unasked",
  allowsBackground: true,
  usesDeviceGps: false,
  hasMailAccount: true,
}));
