import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { files } from "@/services/files";
import { mail } from "@/services/mail";
import { printer } from "@/services/printer";
import { share } from "@/services/sharing";

jest.mock("expo-print", () => ({
  Orientation: {},
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock("expo-mail-composer", () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const pdf = { uri: "file:///a.pdf", name: "a.pdf", mimeType: "application/pdf" };

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "4f1c.pdf");
    file.write(html);
    return { uri: file.uri };
  });
});

test("a PDF is A4 landscape and replaces the last one of its name", async () => {
  const [, { uri }] = await Promise.all(
    ["old", "new"].map((html) => printer.toPdf(html, "azot.pdf")),
  );
  expect(uri).toMatch(/\/azot\.pdf$/);
  expect(await new File(uri).text()).toBe("new");
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "new",
    width: 842,
    height: 595,
    textZoom: 100,
  });
});

test("a print job that never answers fails, and does not block the next", async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));
  const jobs = Promise.allSettled([printer.toPdf("", "a.pdf"), printer.toPdf("", "b.pdf")]);
  await jest.advanceTimersByTimeAsync(120_000);
  expect((await jobs).map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  jest.useRealTimers();
});

test("closing the print dialog is no error", async () => {
  printAsync
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce(new Error("Jam"));
  await expect(printer.print(pdf)).resolves.toBe("cancelled");
  await expect(printer.print(pdf)).rejects.toThrow("Jam");
});

test("mail attaches the file, and rejects without an account", async () => {
  isAvailableAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  composeAsync.mockResolvedValue({ status: "cancelled" });
  await expect(mail({ subject: "Azot", attachment: pdf })).resolves.toBe("cancelled");
  expect(composeAsync).toHaveBeenCalledWith({ subject: "Azot", attachments: [pdf.uri] });
  await expect(mail({ subject: "Azot" })).rejects.toThrow();
});

test("a created file can be shared and picked again", async () => {
  const file = await files.create({ name: "kopia.json", mimeType: "application/json" }, "{}");
  await share(file);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: "application/json",
    dialogTitle: "kopia.json",
  });

  getDocumentAsync
    .mockResolvedValueOnce({ assets: [file] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  const picked = await files.pick();
  expect([picked.size, await picked.text()]).toEqual([2, "{}"]);
  expect(await files.pick()).toBeUndefined();
});

test("the safety copy is replaced whole, and found after a kill in mid-move", async () => {
  expect(await files.readSafetyCopy()).toBeUndefined();
  await files.writeSafetyCopy("first");
  await files.writeSafetyCopy("second");
  const next = new File(Paths.document, "safety-copy.next.json");
  next.write("third");
  expect(await files.readSafetyCopy()).toBe("second");
  new File(Paths.document, "safety-copy.json").delete();
  expect(await files.readSafetyCopy()).toBe("third");
});
