/** A problem that the developer can fix. Its message is one line that includes the fix. */
export class SetupError extends Error {}

export function reportFailure(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
