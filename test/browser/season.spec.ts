import { expect, Farmer, test } from "./farmer";

test.use({
  locale: "pl-PL",
  viewport: { width: 360, height: 640 },
  now: "2027-08-05T18:00:00+02:00",
});

const FIELDS = {
  Górka: "3,2",
  "Za stodołą": "5",
  Łąka: "2,75",
  "Pod lasem": "4.4",
  Klin: "1,15",
  Długie: "3,5",
  "Przy drodze": "2",
  "Za torami": "3",
};

test("a season on a mixed farm, in Polish, from manure to a new phone", async ({
  farmer,
  browser,
}) => {
  test.slow();
  async function logs(date, type, fields, chips, boxes = {}) {
    await farmer.presses("Dodaj zabieg");
    for (const name of fields) await farmer.ticks(name);
    await farmer.presses("Dalej");
    await farmer.presses(type);
    await farmer.types({ Data: date });
    for (const chip of chips) await (typeof chip === "function" ? chip() : farmer.presses(chip));
    await farmer.types(boxes);
    await farmer.presses("Zapisz");
  }
  async function addsProduct() {
    await farmer.presses(/Wybierz środek/);
    await farmer.presses("Dodaj środek");
    await farmer.types({ Nazwa: "Chwastex", "Numer zezwolenia": "R-901/2022" });
    await farmer.presses("Zapisz");
  }

  await farmer.opens();
  await farmer.types({
    "Nazwa gospodarstwa": "Pod Lipami",
    "Użytki rolne": "25",
    "Obsada zwierząt": "14,5",
  });
  await farmer.presses("Zapisz");
  await farmer.goesTo("Gospodarstwo");
  await farmer.presses("Pola");
  for (const [name, area] of Object.entries(FIELDS)) {
    await farmer.presses("Dodaj pole");
    await farmer.types({ Nazwa: name, Powierzchnia: area });
    if (name === "Górka") await farmer.presses(/^Duże nachylenie/, "switch");
    if (name === "Łąka") await farmer.presses("Łąka");
    await farmer.presses("Zapisz");
  }
  await farmer.sees("Za torami");
  await farmer.presses("Wstecz");
  await farmer.goesTo("Dziennik");

  const wheat = ["Za stodołą", "Długie"];
  await logs("10.8.2026", "Nawożenie", ["Górka"], ["Rzepak ozimy", "Obornik bydlęcy"], {
    Dawka: "30",
  });
  await logs("11.8.2026", "Przyoranie nawozu", ["Górka"], []);
  await logs("14.8.2026", "Wapnowanie", wheat, ["Wapno węglanowe"], { Dawka: "2,5" });
  await logs("20.8.2026", "Uprawa gleby", ["Górka"], []);
  await logs("22.8.2026", "Siew", ["Górka"], [], { Odmiana: "Kuga", "Norma wysiewu": "3" });
  await logs("10.9.2026", "Orka", wheat, [], { Głębokość: "25" });
  await logs("25.9.2026", "Siew", wheat, ["Pszenica ozima"]);
  await logs("18.10.2026", "Ochrona roślin", wheat, [addsProduct], {
    Dawka: "0,25",
    "Zwalczany agrofag": "miotła",
    "Faza BBCH": "12",
  });
  await logs("4.3.2027", "Nawożenie", [...wheat, "Górka"], ["Saletra amonowa 34"], {
    Dawka: "1500",
  });
  await logs("20.3.2027", "Bronowanie", ["Łąka"], []);
  await logs("9.4.2027", "Nawożenie", wheat, ["RSM 32"], { Dawka: "200" });
  await logs("12.4.2027", "Inne", ["Klin"], [], { Notatki: "Zbieranie kamieni" });
  await logs("22.5.2027", "Koszenie", ["Łąka"], []);
  await logs("30.7.2027", "Zbiór", wheat, [], { Plon: "7,4" });

  await farmer.presses(/N 510 kg\/ha/);
  await farmer.presses("Edytuj");
  await farmer.types({ Dawka: "150" });
  await farmer.presses("Zapisz");

  async function journals(owner) {
    const texts = {};
    await owner.goesTo("Raporty");
    await owner.presses(/^Okres/);
    await owner.presses("Zakres dat");
    await owner.types({ Do: "05.08.2027" });
    await owner.presses("Gotowe");
    for (const name of ["Azot", "Ochrona", "Zabiegi"]) {
      await owner.picks(name);
      await owner.presses("Podgląd PDF");
      texts[name] = (await owner.getsPdf("Udostępnij")).text;
      await owner.presses("Wstecz");
    }
    return texts;
  }
  const before = await journals(farmer);
  expect(before.Azot).toContain("30 t/ha 93,00 297,60 11.08.2026");
  expect(before.Azot).toContain("Razem kg N 1612,38");
  expect(before.Azot).toContain("135,48 30.07.2027 Pszenica ozima 25.09.2026 Pszenica ozima");
  expect(before.Ochrona).toContain(
    "Pszenica ozima EPPO TRZAW 3,50 Chwastex zezw. R-901/2022 0,25 l/ha miotła 12",
  );
  expect(before.Zabiegi).toMatch(/Głębokość: 25 cm.*Zbieranie kamieni.*Plon: 7,4 t\/ha/);

  await farmer.goesTo("Gospodarstwo");
  const backup = await farmer.downloads(/^Zapisz kopię/);
  expect(backup.name).toBe("miedza-kopia-2027-08-05.json");
  await farmer.sees("Ostatni plik utworzono 05.08.2027");

  const moved = new Farmer(await browser.newPage());
  await moved.page.clock.setSystemTime("2027-08-05T19:00:00+02:00");
  await moved.opens();
  await moved.offersFile(backup.bytes, "Przywróć z kopii");
  await moved.sees("Pod Lipami, 8 pól, 14 zabiegów");
  await moved.presses("Przywróć");
  expect(await journals(moved)).toEqual(before);
  await moved.page.close();
});
