import { application, diaryOf, field, on, product, spray, work } from "./records";

const TEXTS = ["W", "Żółć wąż m ", "WWWWWW WW-", "i", "田", "🚜"];

const filled = (text, length = 120) => [...text.repeat(length)].slice(0, length).join("");

/** Every text at its longest, in wide, narrow and foreign letters, on a 10,000 ha field. */
export function worstCase() {
  const vast = field(filled("W"), "10000.1234", { parcelNo: filled("W"), steepSlope: true });
  const treatments = TEXTS.flatMap((letters, index) => {
    const name = filled(letters);
    const date = `2026-09-0${index + 1}`;
    const lines = [on(vast, { crop: { name, eppo: "WWWWWW" } })];
    const liquid = application("rsm-32", "1999.125");
    const tank = Array.from({ length: 5 }, () =>
      product(name, {
        activeSubstance: name,
        authorisationNo: name,
        target: name,
        dose: "0.00004",
      }),
    );
    return [
      work("fertilization", date, lines, {
        application: { ...liquid, fertilizer: { ...liquid.fertilizer, name } },
        notes: filled(`${letters}\n`, 2000),
      }),
      spray(date, lines, tank, {
        reason: name,
        operator: name,
        bbch: "30-32",
        notes: filled(letters, 2000),
      }),
      ...Array.from({ length: 7 }, () => work("harvest", date, lines)),
      work("sowing", date, lines, { variety: name, autumnSowing: true }),
    ];
  });
  return diaryOf([vast, field("Inne", "1")], treatments, { farm: { name: filled("W") } });
}
