/** Logs where something failed. An error's other properties can hold users' data, so they are left out, as are email addresses. */
export function logFault(what: string, error: unknown): void {
  const text =
    error instanceof Error ? (error.stack ?? error.message) : String(error);
  console.error(
    `${what} failed: ${text.replace(/[^\s<>"']+@[\w-]+(\.[\w-]+)+/g, '[email]')}`,
  );
}
