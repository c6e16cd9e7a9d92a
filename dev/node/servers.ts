import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import sirv from "sirv";

import { htmlToPdf } from "./chromium";

export async function listenOnLoopback(listener: RequestListener, port = 0) {
  const server = createServer(listener).listen(port, "127.0.0.1");
  await once(server, "listening");
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

/** Turns posted HTML into a PDF, for the page on that loopback port and for nobody else. */
export const pdfService =
  (pagePort: number | undefined): RequestListener =>
  async (request, response) => {
    const { origin = "" } = request.headers;
    const pages = ["localhost", "127.0.0.1", "[::1]"].map((host) => `http://${host}:${pagePort}`);
    if (request.method !== "POST" || !pages.includes(origin)) {
      response.writeHead(403).end("This service answers only the Miedza dev page.");
      return;
    }
    response.setHeader("Access-Control-Allow-Origin", origin);
    try {
      const pdf = await htmlToPdf(await text(request));
      response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
    } catch (error) {
      console.error((error as Error).message);
      response.writeHead(500, { "Content-Type": "text/plain" }).end((error as Error).message);
    }
  };

/** Serves an exported build, with the PDF service beside it. */
export function serveBuild(folder: string) {
  const files = sirv(folder, { single: true });
  return listenOnLoopback((request, response) => {
    const handle = request.url === "/pdf" ? pdfService(request.socket.localPort) : files;
    handle(request, response);
  });
}
