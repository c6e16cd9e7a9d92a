import { mendFrom } from "@/store/slots";

import { failingStorage, fakePhone } from "../support/fakes";
import { diaryOf, field, product, spread, work } from "../support/records";

const barn = field("Za stodołą", "5");
const spare = field("Klin", "1");
const nitrate = spread("2026-10-05", [barn]);
const mowing = work("mowing", "2026-08-01", [barn]);
const diary = diaryOf([barn, spare], [nitrate]);
const other = diaryOf([barn], [mowing, spread("2026-03-01", [barn]), spread("2026-04-01", [barn])]);

const stateAfterRestart = async (phone) => (await phone.launch()).getState();

const ACTIONS = {
  setup: [undefined, (store) => store.saveFarm(diary.farm)],
  "restore at first run": [undefined, (store) => store.replace(other)],
  restore: [diary, (store) => store.replace(other)],
  "new treatment": [diary, (store) => store.save("treatments", mowing)],
  "edit treatment": [
    diary,
    (store) => store.save("treatments", { ...nitrate, date: "2020-01-01" }),
  ],
  "delete treatment": [diary, (store) => store.remove("treatments", nitrate.id)],
  "archive field": [diary, (store) => store.save("fields", { ...barn, archived: true })],
  "delete field": [diary, (store) => store.remove("fields", spare.id)],
  "new product": [diary, (store) => store.save("products", { ...product("Alfa"), id: "alfa" })],
  settings: [diary, (store) => store.saveSettings({ language: "pl" })],
};

describe.each([
  ["fails once", (at) => (change) => change === at],
  ["dies", (at) => (change) => change >= at],
])("when storage %s at each write in turn", (_, failing) => {
  test.each(Object.entries(ACTIONS))(
    "%s leaves the diary before or after",
    async (_, [start, act]) => {
      const reference = await (await fakePhone(start)).launch();
      const before = reference.getState().diary;
      await act(reference);
      const after = reference.getState().diary;
      expect(after).not.toEqual(before);

      for (let at = 0, wasReached = true; wasReached; at++) {
        wasReached = false;
        const phone = await fakePhone(start);
        const store = await phone.launch(
          failingStorage(phone.values, (change) => failing(at)(change) && (wasReached = true)),
        );
        const told = await act(store).then(
          () => after,
          () => before,
        );
        expect(store.getState().diary).toEqual(told);
        const { diary, damaged } = await stateAfterRestart(phone);
        expect({ diary, damaged }).toEqual({ diary: told, damaged: [] });

        await act(await phone.launch());
        expect((await stateAfterRestart(phone)).diary).toEqual(after);
      }
    },
  );
});

test("a switch that is reported as failed but did happen loses no later entry", async () => {
  const phone = await fakePhone(diary);
  const setItem = jest.fn(phone.storage.setItem).mockImplementationOnce(async (key, value) => {
    phone.values.set(key, value);
    throw new Error("The manifest could not be flushed");
  });
  const store = await phone.launch({ ...phone.storage, setItem });
  await expect(store.replace(other)).rejects.toThrow();
  await store.save("treatments", mowing);
  expect((await stateAfterRestart(phone)).diary.treatments).toEqual([nitrate, mowing]);
});

test("a save writes one key, and a restore leaves none of the old ones", async () => {
  const phone = await fakePhone(diary);
  const changes = jest.fn();
  const store = await phone.launch(failingStorage(phone.values, changes));
  await store.save("treatments", mowing);
  expect(changes).toHaveBeenCalledTimes(1);
  await store.replace(other);
  expect(phone.values.size).toBe((await fakePhone(other)).values.size);
});

test("a failed read is no empty diary, and nothing is written after it", async () => {
  const phone = await fakePhone(diary);
  const multiGet = jest.fn(phone.storage.multiGet).mockRejectedValueOnce(new Error("Locked"));
  const store = await phone.launch({ ...phone.storage, multiGet });
  expect(store.getState()).toMatchObject({ status: "unreadable", recovering: true });
  await expect(store.saveFarm(other.farm)).rejects.toThrow();
  await store.open();
  expect(store.getState().diary).toEqual(diary);
});

test("a diary in a newer format is left alone", async () => {
  const phone = await fakePhone(diary);
  phone.values.set("miedza:head", '{"format":2}');
  const store = await phone.launch();
  expect(store.getState().status).toBe("newer");
  await expect(store.saveFarm(other.farm)).rejects.toThrow();
});

test("a damaged head key loses nothing", async () => {
  const phone = await fakePhone(diary);
  phone.values.set("miedza:head", "{");
  expect((await stateAfterRestart(phone)).diary).toEqual(diary);
});

test.each(['{"id":', '{"id":"x"}', null])(
  "the damaged value %j is reported and kept",
  async (value) => {
    const phone = await fakePhone(diary);
    const key = phone.keyOf(nitrate.id);
    phone.values.set(key, value);
    await (await phone.launch()).save("treatments", mowing);
    const state = await stateAfterRestart(phone);
    expect([state.diary.treatments, state.damaged]).toEqual([
      [mowing],
      [`treatments:${nitrate.id}`],
    ]);
    expect(phone.values.get(key)).toBe(value);
  },
);

test("the treatments of a damaged field stay, and its value survives a new name", async () => {
  const phone = await fakePhone(diary);
  phone.values.set(phone.keyOf(barn.id), "{barn");
  const store = await phone.launch();
  expect(store.getState().diary.treatments).toEqual([nitrate]);
  await store.save("fields", barn);
  expect([...phone.values.values()]).toContain("{barn");
  expect((await stateAfterRestart(phone)).damaged).toEqual([]);
});

describe("the safety copy", () => {
  async function phoneWithCopy() {
    const phone = await fakePhone(diary);
    const store = await phone.launch();
    await store.refreshSafetyCopy();
    expect(phone.safetyCopy).toBeUndefined();
    await store.save("treatments", mowing);
    await store.refreshSafetyCopy();
    return phone;
  }

  test("is offered when storage comes up empty", async () => {
    const phone = await phoneWithCopy();
    phone.values.clear();
    const { recovering, spare } = await stateAfterRestart(phone);
    expect([recovering, spare.diary.treatments]).toEqual([true, [nitrate, mowing]]);
  });

  test("is not replaced from a damaged diary, and mends it without reviving what was deleted", async () => {
    const phone = await phoneWithCopy();
    const copy = phone.safetyCopy;
    phone.values.set(phone.keyOf(nitrate.id), "");
    phone.values.delete(phone.keyOf("farm"));
    const store = await phone.launch();
    await store.remove("treatments", mowing.id);
    await store.refreshSafetyCopy();
    expect(phone.safetyCopy).toBe(copy);
    expect(mendFrom(store.getState().spare.diary, store.getState())).toEqual({
      diary,
      damaged: [],
    });
  });
});
