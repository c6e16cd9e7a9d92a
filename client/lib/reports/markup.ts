import { FONTS } from "./sheetStyle";
import type { Heading } from "./table";
import { type Font, textHeight } from "./textMetrics";

/** A piece of a sheet, with the most height that it can take. */
export interface Block {
  html: string;
  height: number;
}

export const NOTHING: Block = { html: "", height: 0 };

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

/** For element content. No typed text is ever put into an attribute. */
export const escapeHtml = (text: string) => text.replace(/[&<>]/g, (char) => ENTITIES[char] ?? "");

export const stack = (...blocks: Block[]): Block => ({
  html: blocks.map(({ html }) => html).join(""),
  height: blocks.reduce((total, { height }) => total + height, 0),
});

export const wrap = (open: string, { html, height }: Block, close: string, padding = 0): Block => ({
  html: open + html + close,
  height: height + padding,
});

export const textBlock = (text: string, room: number, font: Font): Block => ({
  html: escapeHtml(text),
  height: textHeight(text, room, font),
});

export const headingBlock = (heading: Heading, room: number, font: Font, inEnglish: boolean) =>
  stack(
    textBlock(heading[0], room, font),
    inEnglish ? wrap('<i lang="en">', textBlock(heading[1], room, FONTS.body), "</i>") : NOTHING,
  );
