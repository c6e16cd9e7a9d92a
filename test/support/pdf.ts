import { extractText, getDocumentProxy } from "unpdf";

/** A PDF's text, with every run of white space as one space. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\s+/g, " "));
  const first = await pdf.getPage(1);
  const { items } = await first.getTextContent();
  return {
    pages,
    text: pages.join(" "),
    size: first.view.slice(2),
    smallestPt: Math.min(...items.filter(({ str }) => str.trim()).map(({ height }) => height)),
  };
}
