export function HealthWriter(): null {
  return null;
}
