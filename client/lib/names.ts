let collator: Intl.Collator | undefined;

/** Sorts by the Polish alphabet, with "Pole 2" before "Pole 10". */
export function byName(a: { name: string }, b: { name: string }) {
  collator ??= new Intl.Collator("pl", { numeric: true });
  return collator.compare(a.name, b.name);
}

/** Pasted text may bring line breaks and invisible characters with it. */
export const tidy = (text: string) => text.replace(/[\s\0-\x1f\u200b]+/g, " ").trim();

/** Equal for names that differ only in letter case or spacing. */
export const nameKey = (name: string) => tidy(name).normalize().toLowerCase();

export const sameName = (a = "", b = "") => a === b || nameKey(a) === nameKey(b);

/** Like `nameKey`, and blind to Polish marks too. */
const searchKey = (text: string) =>
  nameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ł/g, "l");

/** A search key without its words' endings, so that "ziemniaki" is "Ziemniak". */
export const stemsOf = (text: string) => searchKey(text).replace(/(\w{3})[aeiouy]+\b/g, "$1");

/** Keeps the items whose text holds every word of the query: "laka" finds "Łąka". */
export function search<T>(items: readonly T[], query: string, textOf: (item: T) => string) {
  if (!query.trim()) return items;
  const words = stemsOf(query).split(" ");
  return items.filter((item) => {
    const text = searchKey(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
