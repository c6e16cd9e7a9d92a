import { spawn } from "node:child_process";
import { once } from "node:events";

import { expect, Farmer, test } from "./farmer";
import { listenOnLoopback } from "../../dev/node/servers";

test("npm run dev opens as a fresh install and makes a PDF", async ({ page, request }) => {
  test.slow();
  const { server } = await listenOnLoopback(() => undefined);
  const { port } = server.address();
  await once(server.close(), "close");

  const dev = spawn("npm", ["run", "dev", "--", "--port", port], {
    detached: true,
    stdio: "ignore",
  });
  try {
    const url = `http://localhost:${port}`;
    await expect(() => request.get(url)).toPass();
    await page.goto(url, { timeout: 200_000 });
    const farmer = new Farmer(page);
    await farmer.sees("Farm field log");
    await farmer.presses("Load the sample farm");
    expect((await farmer.exports()).text).toContain("Razem kg N");
  } finally {
    process.kill(-dev.pid);
  }
});
