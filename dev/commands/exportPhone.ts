import { command } from "../node/command";
import { exportPhoneBundles } from "../node/phoneBundles";

command(exportPhoneBundles);
