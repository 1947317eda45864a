/** Returns one message per failure. */
export type Check = () => string[];

function collectFailures(check: Check): string[] {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

/** Runs every check, prints the results and sets the exit code. */
export function runChecks(checksByTitle: Record<string, Check>): void {
  for (const [title, check] of Object.entries(checksByTitle)) {
    const failures = collectFailures(check);
    console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
    for (const failure of failures) {
      console.log(`     ${failure}`);
      process.exitCode = 1;
    }
  }
}
