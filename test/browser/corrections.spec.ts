import { expect, test } from "./farmer";
import { crop, diaryOf, field, manure, on, product, spray, spread, work } from "../support/records";

const barn = field("Za stodołą", "5", { grows: "Pszenica ozima" });
const hill = field("Górka", "3", { grows: "Rzepak ozimy", steepSlope: true });

test("a ploughing-in comes filled in, and breaking its link is announced", async ({ farmer }) => {
  await farmer.opens(
    diaryOf([hill], [manure("2026-08-10", [hill]), work("ploughing", "2026-08-12", [hill])]),
  );
  await farmer.presses(/^Fertilization/);
  await farmer.presses("Record ploughing-in");
  await expect(farmer.box("Date")).toHaveValue("12.08.2026");
  await farmer.saves();

  await farmer.presses(/^Fertilization/);
  await farmer.sees("ploughed in 12.08.2026");
  await farmer.presses("Delete");
  await farmer.sees("The ploughing-in of 12.08.2026 will lose its link.");
  await farmer.presses("Cancel");
  await farmer.presses("Edit");
  await farmer.types({ Date: "20.08.2026" });
  await farmer.presses("Save");
  await farmer.sees("A ploughing-in will lose its link");
  await farmer.saves();
  expect((await farmer.exports()).text).toContain("93,00 279,00 Razem kg N");
});

test("taking a field or a product out of a record leaves the others' values alone", async ({
  farmer,
}) => {
  const lines = [
    on(barn, { treatedAreaHa: "4" }),
    on(hill, { treatedAreaHa: "2", crop: crop("Konopie") }),
  ];
  const tank = [
    product("Alfa", { activeSubstance: "alfa" }),
    product("Beta", { dose: "0.004", doseUnit: "kgPerHa" }),
  ];
  await farmer.opens(diaryOf([barn, hill], [spray("2026-10-05", lines, tank)]));
  await farmer.rows().click();
  await farmer.presses("Edit");
  await farmer.presses(/^Za stodołą, Górka/);
  await farmer.presses("Remove Alfa");
  await farmer.presses("Back");
  await farmer.presses("Back");
  await farmer.ticks("Za stodołą");
  await farmer.presses("Next");
  await farmer.presses("Next");
  await farmer.saves();
  const saved = JSON.parse(
    Object.values(await farmer.stored()).find((value) => value.includes("Beta")),
  );
  expect(saved.lines).toEqual([lines[1]]);
  expect(saved.products).toEqual([{ ...tank[1], target: "chwasty" }]);
});

test("correcting the crop asked for one field leaves the other's alone", async ({ farmer }) => {
  await farmer.opens(diaryOf([barn, field("Klin", "1")]));
  await farmer.begins("Fertilization", "Za stodołą", "Klin");
  await farmer.sees("For which crop? (Klin)");
  await farmer.presses("Winter wheat");
  await farmer.presses("Crop (Klin): Winter wheat");
  await farmer.picks("Grain maize");
  await farmer.sees("6 ha · Winter wheat, Grain maize");
});

test("a repeat is neither saved by a doubled Next nor hidden by a filter", async ({ farmer }) => {
  await farmer.opens(diaryOf([barn, hill], [spread("2026-10-05", [barn])]));
  await farmer.presses("Field");
  await farmer.picks("Za stodołą");
  await farmer.rows().click();
  await farmer.presses("Repeat");
  await farmer.ticks("Górka");
  await farmer.control("Next").dblclick({ delay: 50 });
  await farmer.saves();
  await expect(farmer.rows()).toHaveText([/Górka/, /Za stodołą/]);
});
