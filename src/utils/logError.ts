/** Writes a failure to the device's log. `message` must not contain entry data or credentials. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
