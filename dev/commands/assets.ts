/** Draws the icons and synthesises the cues in assets/. Run it after changing them here. */
import { writeFile } from "node:fs/promises";

import { PALETTES } from "@/constants/theme";
import type { Cue } from "@/types/cruise";
import { WaveFile } from "wavefile";

import { launchChromium } from "../node/chromium";
import { command } from "../node/command";
import { ROOT } from "../node/expo";

const RATE = 22_050;
const FADE_SAMPLES = RATE * 0.006;

/** A note of 0 Hz is a pause. Phone speakers give little below 400 Hz. */
const TUNES: Record<Cue, [hertz: number, seconds: number][]> = {
  fast: [
    [2093, 0.11],
    [0, 0.08],
    [2093, 0.11],
  ],
  slow: [[494, 0.42]],
  back: [
    [784, 0.06],
    [988, 0.06],
    [1319, 0.12],
  ],
};

/** The third harmonic carries over an engine better than a pure tone. */
function note([hertz, seconds]: [number, number]) {
  const length = Math.round(seconds * RATE);
  return Array.from({ length }, (_, index) => {
    const phase = (2 * Math.PI * hertz * index) / RATE;
    const fade = Math.min(1, index / FADE_SAMPLES, (length - index) / FADE_SAMPLES);
    return Math.round(32_767 * fade * (Math.sin(phase) + Math.sin(3 * phase) / 3));
  });
}

/** A ploughed field and a green one, with the strip between them that gives the app its name. */
const mark = (left: string, right: string, zoom: number, ground = "none") => `
<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; background: ${ground}">
  <mask id="cuts">
    <circle r="40" fill="white" />
    <path d="M-22 44C-20 10 14 -2 9 -42h3C24 2 -2 14 -6 44z" />
    <path d="M-34 36C-30 6 1 -6 -2 -42M-44 26C-38 0 -12 -10 -13 -42M-48 8C-42 -8 -24 -16 -24 -40"
      fill="none" stroke="black" stroke-width="2.5" />
  </mask>
  <g transform="scale(${zoom})" mask="url(#cuts)">
    <circle r="41" fill="${right}" />
    <path d="M-14 44C-11 12 19 0 10.5 -42H-50V44z" fill="${left}" />
  </g>
</svg>`;

const { light, dark } = PALETTES;
const IMAGES: Record<string, [size: number, svg: string]> = {
  icon: [1024, mark(dark.notice, dark.accent, 0.9, light.accent)],
  mark: [1024, mark(dark.notice, dark.accent, 0.66)],
  notification: [96, mark(light.page, light.page, 1.1)],
};

command(async () => {
  for (const [cue, tune] of Object.entries(TUNES)) {
    const wave = new WaveFile();
    wave.fromScratch(1, RATE, "16", tune.flatMap(note));
    await writeFile(`${ROOT}/assets/sounds/${cue}.wav`, wave.toBuffer());
  }
  const browser = await launchChromium();
  for (const [name, [size, svg]] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(svg);
    await page.screenshot({ path: `${ROOT}/assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
