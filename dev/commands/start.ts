import { once } from "node:events";
import { parseArgs } from "node:util";

import { findChromium } from "../node/chromium";
import { command, wholeNumber } from "../node/command";
import { expo } from "../node/expo";
import { listenOnLoopback, pdfService } from "../node/servers";

async function assertFree(port: number) {
  const { server } = await listenOnLoopback(() => undefined, port).catch(() => {
    throw new Error(`Port ${port} cannot be used. Choose another: npm run dev -- --port N`);
  });
  await once(server.close(), "close");
}

command(async () => {
  const { values } = parseArgs({
    options: { port: { type: "string", default: "8081" }, lan: { type: "boolean" } },
  });
  const port = wholeNumber("port", values.port);
  await assertFree(port);

  // A phone has every real service, so it gets the release entry and no PDF service runs.
  if (values.lan) return expo(["start", "--lan", "--port", String(port)]);

  try {
    findChromium();
  } catch (error) {
    console.warn(`${(error as Error).message} The app will run, but it cannot make PDFs.`);
  }
  const { server, url } = await listenOnLoopback(pdfService(port));
  console.log(`Miedza: http://localhost:${port}`);
  await expo(["start", "dev", "--localhost", "--port", String(port)], {
    EXPO_PUBLIC_PDF_SERVICE: url,
    // Otherwise the CLI downloads its debugger and announces itself on the network.
    EXPO_UNSTABLE_HEADLESS: "1",
    // Metro cannot serve a lazy chunk from outside dev/, which is where every screen lives.
    EXPO_NO_METRO_LAZY: "1",
  });
  server.close();
});
