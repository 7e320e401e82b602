export function CleanupSection(): null {
  return null;
}
