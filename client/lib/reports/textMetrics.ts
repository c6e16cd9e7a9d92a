/**
 * Cautious text measurement. Each width, in ems, is at least that of the character in Helvetica,
 * Arial and Roboto, so a printer may need fewer lines than are counted here but never more.
 */
const widthTable = (groups: Record<number, string>) =>
  new Map(
    Object.entries(groups).flatMap(([em, chars]) => [...chars].map((char) => [char, Number(em)])),
  );

const REGULAR = widthTable({
  0.25: "'ijl",
  0.29: "ł· !,.:;I[]|",
  0.36: '„”"()-`frt{}',
  0.45: "³¹*/\\",
  0.53: "ćśźż^cksvxyz",
  0.57: "0123456789",
  0.58: "ąęńóŁ$?JL_abdeghnopqu",
  0.63: "ŹŻ#+<=>FTZ",
  0.69: "ĄĘŚ–&ABEKPSVXY~",
  0.79: "ĆŃCDHNRUÓGOQw",
  0.9: "%Mm",
  1.02: "@W",
});

const WIDER_IN_BOLD = widthTable({
  0.29: "ijl",
  0.36: "ł·!.:;I[]",
  0.45: "-r{}",
  0.53: '„”"*',
  0.58: "ćścksvxy",
  0.63: "ńóŁ?L^bdghnopqu",
  0.74: "Ą&ABK",
});

const BOLD = new Map([...REGULAR, ...WIDER_IN_BOLD]);

/** Room for an emoji or an ideograph from a fallback font. */
const UNKNOWN_EM = 1.4;

export interface Font {
  size: number;
  lineHeight: number;
  bold?: boolean;
}

function textWidth(text: string, { size, bold }: Font) {
  const table = bold ? BOLD : REGULAR;
  let ems = 0;
  for (const char of text) ems += table.get(char) ?? UNKNOWN_EM;
  return ems * size;
}

/** Wraps at spaces, and inside a word only when it is longer than a whole line. */
function lineCount(paragraph: string, room: number, font: Font) {
  const space = textWidth(" ", font);
  let lines = 1;
  let used = 0;
  const put = (width: number) => {
    if (used > 0 && used + width > room) [lines, used] = [lines + 1, 0];
    used += width;
  };
  for (const word of paragraph.split(" ")) {
    const width = textWidth(word, font);
    if (width <= room) {
      put(width);
    } else {
      if (used > 0) used = room;
      for (const char of word) put(textWidth(char, font));
    }
    used += space;
  }
  return lines;
}

export function textHeight(text: string | undefined, room: number, font: Font) {
  if (!text) return 0;
  if (!text.includes("\n") && textWidth(text, font) <= room) return font.lineHeight;
  const lines = text.split("\n").reduce((count, part) => count + lineCount(part, room, font), 0);
  return lines * font.lineHeight;
}
