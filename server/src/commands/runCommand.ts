/** Runs an entry point, and reports its failure in one line with exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    // Drizzle wraps the driver's error, and a refused connection can have a code but no message.
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    console.error(message || code);
    process.exit(1);
  });
}
