test("Polish plurals are right on an engine without Intl.PluralRules", async () => {
  delete Intl.PluralRules;
  const { t } = (await import("@/lib/wording")).WORDING.pl;
  expect([1, 2, 5, 12, 22].map((count) => t("counts.fields", { count }))).toEqual([
    "1 pole",
    "2 pola",
    "5 pól",
    "12 pól",
    "22 pola",
  ]);
});

test("a typed name is not read as a template", async () => {
  const { t } = (await import("@/lib/wording")).WORDING.en;
  const name = "<b>$& {{name}} $t(common.save)";
  expect(t("farm.deleteTitle", { name })).toBe(`Delete “${name}”?`);
});
