import Big from "big.js";

import { type Decimal, sum } from "./decimal";
import type { Application } from "./fertilizer";
import { isSpreading, type Line, type Spreading, type Treatment } from "./treatment";

/** Exact kg N per hectare. */
export function nitrogenPerHa({ fertilizer, nContent, dose, doseUnit }: Application): Big {
  const product = Big(dose).times(nContent);
  if (fertilizer.nUnit !== "percent") return product;
  const kgPerUnit = doseUnit === "tPerHa" ? 1000 : doseUnit === "lPerHa" ? fertilizer.density : 1;
  if (!kgPerUnit) throw new Error(`${fertilizer.name} is dosed in litres but has no density`);
  return product.times(kgPerUnit).times("0.01");
}

export const roundNitrogen = (kg: Big) => kg.round(2, Big.roundHalfUp);

type Treated = Pick<Line, "treatedAreaHa">;

/** A field's kg N. This is the only rounding, so that every total is a sum of printed figures. */
export const nitrogenOn = (line: Treated, perHa: Big) =>
  roundNitrogen(perHa.times(line.treatedAreaHa));

export const nitrogenTotal = (lines: readonly Treated[], perHa: Big) =>
  sum(lines.map((line) => nitrogenOn(line, perHa)));

/** The dose as if it had been spread evenly over a wider area. */
export const averagedOver = (areaHa: Decimal, line: Treated, perHa: Big) =>
  areaHa === line.treatedAreaHa ? perHa : perHa.times(line.treatedAreaHa).div(areaHa);

export const averagedOverField = (line: Line, perHa: Big) =>
  averagedOver(
    Number(line.fieldAreaHa) > Number(line.treatedAreaHa) ? line.fieldAreaHa : line.treatedAreaHa,
    line,
    perHa,
  );

export const nitrogenSpreadings = (treatments: readonly Treatment[]): Spreading[] =>
  treatments.filter(isSpreading).filter(({ application }) => application.nContent !== "0");
