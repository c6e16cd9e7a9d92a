/** Every screen but the Journal loads when it is first opened. */
import { deferred } from "@/components/deferred";

export const Speed = deferred(() => import("@/screens/speed/SpeedScreen"));
export const Reports = deferred(() => import("@/screens/reports/ReportsScreen"));
export const Preview = deferred(() => import("@/screens/reports/PreviewScreen"));
export const Farm = deferred(() => import("@/screens/farm/FarmScreen"));
export const Setup = deferred(() => import("@/screens/farm/SetupScreen"));
export const Recovery = deferred(() => import("@/screens/farm/RecoveryScreen"));
export const Profile = deferred(() => import("@/screens/farm/ProfileScreen"));
export const Catalogue = deferred(() => import("@/screens/farm/CatalogueScreen"));
export const Field = deferred(() => import("@/screens/farm/FieldScreen"));
export const Fertilizer = deferred(() => import("@/screens/farm/FertilizerScreen"));
export const Product = deferred(() => import("@/screens/farm/ProductScreen"));
export const CruiseDefaults = deferred(() => import("@/screens/farm/CruiseDefaultsScreen"));
export const Entry = deferred(() => import("@/screens/entry/EntryScreen"));
export const Treatment = deferred(() => import("@/screens/journal/TreatmentScreen"));
