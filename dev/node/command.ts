/** Runs a command, and reports a failure as one line and an exit code. */
export function command(main: () => Promise<unknown>) {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

export function wholeNumber(option: string, typed: string) {
  if (!/^\d+$/.test(typed.trim()))
    throw new Error(`--${option} takes a whole number, not "${typed}".`);
  return Number(typed);
}
