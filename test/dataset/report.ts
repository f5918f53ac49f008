const MAX_EXAMPLE_COUNT = 5;

export interface Report {
  /** Prints one line. */
  check(description: string, hasPassed: boolean): void;
  /** Passes if `violations` is empty, and prints the first few otherwise. */
  checkNone(description: string, violations: readonly string[]): void;
  hasFailures(): boolean;
}

export function createReport(): Report {
  let hasFailures = false;

  function printCheck(description: string, hasPassed: boolean): void {
    hasFailures ||= !hasPassed;
    console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  }

  return {
    check: printCheck,
    checkNone(description, violations) {
      const examples = violations.slice(0, MAX_EXAMPLE_COUNT).join('; ');
      printCheck(
        violations.length === 0
          ? description
          : `${description}: ${violations.length} violations (${examples})`,
        violations.length === 0,
      );
    },
    hasFailures: () => hasFailures,
  };
}
