import type { FileService, PrinterService, Services } from "@/types/services";
import { getDocumentAsync } from "expo-document-picker";

import { usePhone } from "./phone";

/** `npm run dev` runs the service on a port of its own; an exported build has it beside the page. */
const PDF_SERVICE = process.env.EXPO_PUBLIC_PDF_SERVICE ?? "/pdf";

/** The Cache API stands in for the documents folder, as it outlives a cleared local storage. */
const FOLDER = "documents";
const SAFETY_COPY = "/safety-copy.json";

export const emptyDocuments = () => caches.delete(FOLDER);

export const files: FileService = {
  create: async (file, text) => ({
    ...file,
    uri: URL.createObjectURL(new Blob([text], { type: file.mimeType })),
  }),
  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file,
  readSafetyCopy: async () => (await caches.match(SAFETY_COPY))?.text(),
  writeSafetyCopy: async (text) => (await caches.open(FOLDER)).put(SAFETY_COPY, new Response(text)),
};

export const printer: PrinterService = {
  async toPdf(html, name) {
    const response = await fetch(PDF_SERVICE, { method: "POST", body: html });
    if (!response.ok) {
      const reason = await response.text();
      usePhone.setState({ lastOpened: `No PDF. ${reason}` });
      throw new Error(reason);
    }
    return { uri: URL.createObjectURL(await response.blob()), name, mimeType: "application/pdf" };
  },

  async print({ uri, name }) {
    window.open(uri);
    usePhone.setState({ lastOpened: `Print dialog: ${name}` });
    return "handedOver";
  },
};

export const share: Services["share"] = async ({ uri, name }) => {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  usePhone.setState({ lastOpened: `Share sheet: ${name}` });
  return "handedOver";
};

export const mail: Services["mail"] = async ({ subject, recipient = "…", attachment }) => {
  if (!usePhone.getState().hasMailAccount) throw new Error("No mail account is set up");
  if (attachment) await share(attachment);
  usePhone.setState({ lastOpened: `Mail to ${recipient}: ${subject}` });
  return "handedOver";
};
