/** Builds the dev entry for production and serves it. The browser tests run against this. */
import { command } from "../node/command";
import { exportWeb } from "../node/expo";
import { serveBuild } from "../node/servers";

command(async () => {
  const { url } = await serveBuild(await exportWeb("dev"));
  console.log(`Miedza: ${url}`);
});
