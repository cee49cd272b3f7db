/** Returns one message for each error. */
export type Check = () => string[] | Promise<string[]>;

async function collectErrors(check: Check): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  }
}

/** Prints one result line, then any errors. Returns whether `check` passed; an exception is a failure. */
export async function runCheck(
  title: string,
  check: Check,
  printLine: (line: string) => void = console.log,
): Promise<boolean> {
  const errors = await collectErrors(check);
  printLine(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const line of errors.flatMap((error) => error.split('\n'))) printLine(`     ${line}`);
  return errors.length === 0;
}
