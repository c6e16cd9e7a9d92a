/** Every colour, size and typeface of the app. */

const light = {
  page: "#FFFFFF",
  slab: "#F5F4EE",
  chip: "#E9E7DC",
  text: "#1B1D16",
  secondary: "#565A4B",
  border: "#7C7F6E",
  accent: "#3A4A1C",
  onAccent: "#FFFFFF",
  error: "#B3261E",
  notice: "#7A4E00",
  /** The natural share of a nitrogen bar, beside the accent's mineral share. */
  natural: "#B7791F",
  backdrop: "#11130C99",
};

export type Palette = typeof light;

const dark: Palette = {
  page: "#11130C",
  slab: "#1C2014",
  chip: "#292F1D",
  text: "#EEEFE6",
  secondary: "#B2B7A3",
  border: "#7F866B",
  accent: "#CBDB84",
  onAccent: "#1B2408",
  error: "#FFB4AB",
  notice: "#F2C063",
  natural: "#B7791F",
  backdrop: "#000000B3",
};

export const PALETTES = { light, dark };

export const BAND = {
  inBand: "#14662E",
  fast: "#B3140F",
  slow: "#1049B0",
  neutral: "#4A4D44",
  text: "#FFFFFF",
};

export const PAPER = { sheet: "#FFFFFF", ink: "#000000", shade: "#ECECEC", desk: "#7C7F6E" };

/** Android picks a custom font's weight by its family name alone. */
export const FAMILY = {
  regular: "Montserrat_400Regular",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
};

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  speed: face(FAMILY.bold, 120, 128),
  figure: face(FAMILY.bold, 32, 40),
  title: face(FAMILY.bold, 24, 32),
  heading: face(FAMILY.semibold, 18, 24),
  strong: face(FAMILY.semibold, 16, 22),
  body: face(FAMILY.regular, 16, 22),
  label: face(FAMILY.semibold, 14, 20),
  note: face(FAMILY.regular, 14, 20),
  unit: face(FAMILY.semibold, 12, 16),
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { input: 12, row: 16, tile: 20, card: 28, round: 999 };

export const SIZE = { touch: 48, button: 52, menuRow: 56, cab: 64, disc: 40, content: 720 };
